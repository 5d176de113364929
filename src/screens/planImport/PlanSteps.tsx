import Flame from 'lucide-react-native/icons/flame';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components';
import type { IntervalPlanContent } from '../../domain/plan';
import { useFormat } from '../../i18n/format';
import { IntervalRow } from '../shared/plans/IntervalRow';

interface PlanStepsProps {
  plan: IntervalPlanContent;
}

export function PlanSteps({ plan }: PlanStepsProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  return (
    <ListCard>
      {plan.warmup && (
        <ListRow icon={Flame} title={formatGoal(plan.warmup)} subtitle={t('common.roles.warmup')} />
      )}
      {plan.intervals.map((_, index) => (
        <IntervalRow key={index} intervals={plan.intervals} index={index} />
      ))}
      {plan.cooldown && (
        <ListRow
          icon={Wind}
          title={formatGoal(plan.cooldown)}
          subtitle={t('common.roles.cooldown')}
        />
      )}
    </ListCard>
  );
}
