import type { TFunction } from 'i18next';
import type { MachineType } from '../../../domain/workout';
import type { Formatter } from '../../../i18n/format';
import type { Guidance, LiveStep } from '../../../services/recording/LiveState';

export interface TextContext {
  t: TFunction;
  format: Formatter;
  machineType: MachineType;
}

export function getStepTitle(step: LiveStep, workStepCount: number | null, t: TFunction): string {
  if (step.workNumber === null) {
    return t(`common.roles.${step.role}`);
  }
  return workStepCount === null
    ? t('live.guidance.interval', { number: step.workNumber })
    : t('live.guidance.intervalOf', { number: step.workNumber, total: workStepCount });
}

/** Returns `500 m at 2:00.0`, the goal alone without a target, or the name of a cool-down. */
export function describeStep(step: LiveStep, { t, format, machineType }: TextContext): string {
  if (step.goal === null || step.role !== 'work') {
    return t(`common.roles.${step.role}`);
  }
  const goal = format.formatGoal(step.goal);
  if (step.targetPace500Tenths === null) {
    return goal;
  }
  const pace = format.formatPace(step.targetPace500Tenths, machineType);
  return t('live.guidance.stepAtPace', { goal, pace });
}

/** Returns what follows the current step or rest; undefined if the monitor does not tell. */
export function describeUpcoming(
  { step, nextStep, workStepCount }: Pick<Guidance, 'step' | 'nextStep' | 'workStepCount'>,
  isResting: boolean,
  context: TextContext,
): string | undefined {
  const { t, format } = context;
  const isLastStep = nextStep === null && workStepCount !== null;
  if (isLastStep) {
    return t('live.guidance.lastStep');
  }
  if (!isResting && step.restSec > 0) {
    return t('live.guidance.thenRest', { time: format.formatClock(step.restSec * 10) });
  }
  return nextStep === null
    ? undefined
    : t('live.guidance.next', { step: describeStep(nextStep, context) });
}
