import { FlashList } from '@shopify/flash-list';
import Ghost from 'lucide-react-native/icons/ghost';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, ListRow, SectionLabel, SegmentedControl } from '../../components';
import type { Plan, PlanType } from '../../domain/plan';
import { spacing, useWindowClass } from '../../theme';
import type { PlanSource } from '../shared/planEditing/PlanLoader';
import type { PaneListProps } from '../shared/TwoPaneScreen';
import { SavedPlanCard } from './SavedPlanCard';
import { StarterPlans } from './StarterPlans';

interface PlanListProps extends PaneListProps {
  plans: Plan[];
  type: PlanType;
  onChangeType(type: PlanType): void;
  /** Without `source`, the editor opens a new plan. */
  onOpenEditor(source?: PlanSource): void;
}

const PLAN_TYPES = ['intervals', 'ghost'] as const;
const PLAN_ICONS = { intervals: Timer, ghost: Ghost };

/** The saved plans of one type, followed by its starter plans. */
export function PlanList({
  plans,
  type,
  onChangeType,
  onOpenEditor,
  header,
  contentContainerStyle,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  return (
    <FlashList
      data={plans.filter(plan => plan.content.type === type)}
      keyExtractor={plan => plan.id}
      // The default would keep a new plan, which is inserted first, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={
        <View style={styles.item}>
          {header}
          <SectionLabel title={t('plans.saved')} />
          <SegmentedControl<PlanType>
            label={t('plans.tabs')}
            options={PLAN_TYPES.map(value => ({ value, label: t(`common.titles.${value}`) }))}
            value={type}
            onChange={onChangeType}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <ListCard>
            <ListRow
              icon={isNarrow ? undefined : PLAN_ICONS[type]}
              title={t(`plans.empty.${type}.title`)}
              subtitle={t(`plans.empty.${type}.message`)}
              trailing={<Icon icon={Plus} color="accent" />}
              onPress={() => onOpenEditor()}
            />
          </ListCard>
        </View>
      }
      ListFooterComponent={
        <StarterPlans type={type} onOpen={template => onOpenEditor({ template })} />
      }
      renderItem={({ item: plan }) => (
        <View style={styles.item}>
          <SavedPlanCard plan={plan} onEdit={() => onOpenEditor({ planId: plan.id })} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
