import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../components';
import type { Goal } from '../../../domain/exercise';
import { PLAN_LIMITS } from '../../../domain/planLimits';
import { useLimitText } from '../plans/useLimitText';

interface GoalStepperProps {
  goal: Goal;
  /** By default, Distance or Time. */
  label?: string;
  onChange(goal: Goal): void;
}

/** A longer goal changes in larger steps. */
export function getGoalStep({ type, value }: Goal): number {
  if (type === 'distance') {
    return value < 1000 ? 50 : value < 5000 ? 250 : 500;
  }
  return value < 120 ? 10 : value < 600 ? 30 : 60;
}

export function GoalStepper({ goal, label, onChange }: GoalStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimit } = useLimitText();
  const { type } = goal;
  return (
    <Stepper
      {...PLAN_LIMITS[type]}
      label={label ?? t(`common.metrics.${type}`)}
      kind={type === 'time' ? 'seconds' : 'integer'}
      unit={type === 'time' ? undefined : t('common.units.m')}
      hint={type === 'time' ? undefined : t('plans.editor.metres')}
      value={goal.value}
      step={getGoalStep(goal)}
      rangeError={formatLimit(type)}
      onChange={value => onChange({ type, value })}
    />
  );
}
