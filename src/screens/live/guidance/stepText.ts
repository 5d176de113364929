import type { TFunction } from 'i18next';
import type { MachineType } from '../../../domain/workout';
import type { Formatter } from '../../../i18n/format';
import type { Guidance, LiveStep } from '../../../services/recording/LiveState';

interface TextContext {
  t: TFunction;
  format: Formatter;
  machineType: MachineType;
}

interface StepText {
  title: string;
  subtitle?: string;
  /** The length of the next step, shown instead of the remainder; empty if it is unknown. */
  nextGoal?: string;
}

function getStepTitle(step: LiveStep, workStepCount: number | null, t: TFunction): string {
  if (step.workNumber === null) {
    return t(`common.roles.${step.role}`);
  }
  return workStepCount === null
    ? t('live.guidance.interval', { number: step.workNumber })
    : t('live.guidance.intervalOf', { number: step.workNumber, total: workStepCount });
}

/** Returns `500 m at 2:00.0`, the goal alone without a target, or the name of a cool-down. */
function describeStep(step: LiveStep, { t, format, machineType }: TextContext): string {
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

function describeNextStep({ nextStep }: Guidance, context: TextContext): string | undefined {
  return nextStep === null
    ? undefined
    : context.t('live.guidance.next', { step: describeStep(nextStep, context) });
}

function isLastStep({ nextStep, workStepCount }: Guidance): boolean {
  return nextStep === null && workStepCount !== null;
}

export function getWorkText(guidance: Guidance, context: TextContext): StepText {
  const { t, format } = context;
  const { step, workStepCount } = guidance;
  const title = getStepTitle(step, workStepCount, t);
  if (isLastStep(guidance)) {
    return { title, subtitle: t('live.guidance.lastStep') };
  }
  if (step.restSec > 0) {
    const time = format.formatClock(step.restSec * 10);
    return { title, subtitle: t('live.guidance.thenRest', { time }) };
  }
  return { title, subtitle: describeNextStep(guidance, context) };
}

/** Looks ahead to the next step when a tile shows the countdown, which it would only repeat. */
export function getRestText(
  guidance: Guidance,
  isRestInTile: boolean,
  context: TextContext,
): StepText {
  const { t, format } = context;
  const { stepIndex, nextStep, workStepCount } = guidance;
  if (!isRestInTile || isLastStep(guidance)) {
    return { title: t('common.roles.rest'), subtitle: describeNextStep(guidance, context) };
  }
  return {
    title: t('live.guidance.upNext'),
    subtitle:
      nextStep === null
        ? t('live.guidance.interval', { number: stepIndex + 2 })
        : getStepTitle(nextStep, workStepCount, t),
    nextGoal: nextStep?.goal ? format.formatGoal(nextStep.goal) : '',
  };
}
