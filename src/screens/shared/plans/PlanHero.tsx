import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText, HeroCard } from '../../../components';
import type { PlanContent } from '../../../domain/plan';
import { spacing, useWindowClass } from '../../../theme';
import { useHasTwoPanes } from '../TwoPaneScreen';
import { PlanDiagram } from './PlanDiagram';
import { usePlanText } from './usePlanText';

interface PlanHeroProps {
  plan: PlanContent;
  /** An icon button beside the title. */
  action?: ReactNode;
}

export function PlanHero({ plan, action }: PlanHeroProps): ReactElement {
  const { formatTitle, formatFacts } = usePlanText();
  const { isTablet } = useWindowClass();
  const hasOwnPane = useHasTwoPanes();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <FittedText variant="title">{formatTitle(plan)}</FittedText>
          <AppText variant="caption">{formatFacts(plan)}</AppText>
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <PlanDiagram plan={plan} profileHeight={isTablet || hasOwnPane ? 96 : 54} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
  action: { marginTop: -spacing.gap, marginEnd: -spacing.gap },
});
