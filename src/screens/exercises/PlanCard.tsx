import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, Touchable } from '../../components';
import { buildSteps, type PlanContent } from '../../domain/plan';
import { sizes, spacing } from '../../theme';
import { GhostTrack } from '../shared/plans/GhostTrack';
import { PlanProfile } from '../shared/plans/PlanProfile';
import { usePlanText } from '../shared/plans/usePlanText';

interface PlanCardProps {
  plan: PlanContent;
  onOpen(): void;
  onStart(): void;
  onShowMenu?(): void;
}

export function PlanCard({ plan, onOpen, onStart, onShowMenu }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTitle, formatFacts } = usePlanText();
  const name = formatTitle(plan);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={onOpen} style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatFacts(plan)}
          </AppText>
        </Touchable>
        {onShowMenu && (
          <IconButton icon={Ellipsis} label={t('plans.moreNamed', { name })} onPress={onShowMenu} />
        )}
        <IconButton
          icon={Play}
          label={t('plans.startNamed', { name })}
          variant="primary"
          haptic="medium"
          onPress={onStart}
        />
      </View>
      {plan.type === 'intervals' ? (
        <PlanProfile steps={buildSteps(plan)} height={32} />
      ) : (
        <GhostTrack target={plan} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
});
