import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '../../../components';
import { buildSteps, type PlanContent } from '../../../domain/plan';
import { spacing } from '../../../theme';
import { GhostTrack } from './GhostTrack';
import { PlanProfile } from './PlanProfile';
import { usePlanText } from './usePlanText';

interface PlanHeroProps {
  plan: PlanContent;
  /** An icon button beside the title. */
  action?: ReactNode;
}

export function PlanHero({ plan, action }: PlanHeroProps): ReactElement {
  const { formatTitle, formatFacts } = usePlanText();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="title">{formatTitle(plan)}</AppText>
          <AppText variant="caption">{formatFacts(plan)}</AppText>
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {plan.type === 'intervals' ? (
        <PlanProfile steps={buildSteps(plan)} height={54} />
      ) : (
        <GhostTrack target={plan} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
  action: { marginTop: -spacing.gap, marginEnd: -spacing.gap },
});
