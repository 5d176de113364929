import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components';
import { STARTER_PLANS } from '../../data/starterPlans';
import type { PlanContent, PlanType } from '../../domain/plan';
import { spacing } from '../../theme';
import { usePlanActions } from '../shared/plans/usePlanActions';
import { PlanCard } from './PlanCard';

interface StarterPlansProps {
  type: PlanType;
  onOpen(plan: PlanContent): void;
}

export function StarterPlans({ type, onOpen }: StarterPlansProps): ReactElement {
  const { t } = useTranslation();
  const { startPlan } = usePlanActions();
  return (
    <View style={styles.container}>
      <SectionLabel title={t('plans.starters')} />
      {STARTER_PLANS.filter(plan => plan.type === type).map((plan, index) => (
        <PlanCard
          key={index}
          plan={plan}
          onOpen={() => onOpen(plan)}
          onStart={() => startPlan(null, plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
});
