import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import Ghost from 'lucide-react-native/icons/ghost';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '../../components';
import { listPlans } from '../../db/plans';
import type { PlanType } from '../../domain/plan';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { spacing } from '../../theme';
import { SavedPlanCard } from './SavedPlanCard';
import { SinglePieces } from './SinglePieces';
import { StarterPlans } from './StarterPlans';

const EDITOR_ROUTES = { intervals: 'IntervalEditor', ghost: 'GhostEditor' } as const;
const PLAN_TYPES = ['intervals', 'ghost'] as const;

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const plansQuery = useDatabaseQuery(['plans'], listPlans);
  const [chosenType, setChosenType] = useState<PlanType | null>(null);
  // Until a tab is chosen, and again after an import, the tab of the newest plan is shown.
  const type = chosenType ?? plansQuery.data?.[0]?.content.type ?? 'intervals';
  const editorRoute = EDITOR_ROUTES[type];

  function openImport(): void {
    setChosenType(null);
    navigation.navigate('PlanImport');
  }

  const header = (
    <View style={styles.header}>
      <SectionLabel title={t('plans.piece.title')} />
      <SinglePieces />
      <SectionLabel title={t('plans.saved')} />
      <SegmentedControl<PlanType>
        label={t('plans.tabs')}
        options={PLAN_TYPES.map(value => ({ value, label: t(`common.titles.${value}`) }))}
        value={type}
        onChange={setChosenType}
      />
    </View>
  );
  const actions = (
    <>
      <IconButton icon={Download} label={t('plans.import.title')} onPress={openImport} />
      <IconButton
        icon={Plus}
        label={t('plans.new')}
        variant="primary"
        onPress={() => navigation.navigate(editorRoute)}
      />
    </>
  );

  return (
    <Screen
      title={t('plans.title')}
      onBack={navigation.goBack}
      actions={actions}
      isScrollable={false}
    >
      <QueryState query={plansQuery}>
        {plans => (
          <FlashList
            data={plans.filter(plan => plan.content.type === type)}
            keyExtractor={plan => plan.id}
            // The default would keep a new plan, which is inserted first, out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <View style={styles.item}>
                <EmptyState
                  icon={type === 'intervals' ? Timer : Ghost}
                  title={t(`plans.empty.${type}.title`)}
                  message={t(`plans.empty.${type}.message`)}
                />
              </View>
            }
            ListFooterComponent={
              <StarterPlans
                type={type}
                onOpen={template => navigation.navigate(editorRoute, { template })}
              />
            }
            renderItem={({ item: plan }) => (
              <View style={styles.item}>
                <SavedPlanCard
                  plan={plan}
                  onEdit={() => navigation.navigate(editorRoute, { planId: plan.id })}
                />
              </View>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  item: { paddingBottom: spacing.gap },
});
