import { useTranslation } from 'react-i18next';
import { PLAN_LIMITS, type PlanLimit, type PlanViolation } from '../../../domain/planLimits';
import { useFormat } from '../../../i18n/format';
import { usePlanText } from './usePlanText';

interface LimitText {
  /** A sentence that names the limit's range. */
  formatLimit(limit: PlanLimit): string;
  /** The same sentence, after the name of the step that violates the limit. */
  formatViolation(violation: PlanViolation): string;
}

export function useLimitText(): LimitText {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatPaceWithUnit } = usePlanText();

  function formatLimit(limit: PlanLimit): string {
    const formatSeconds = (seconds: number): string => format.formatClock(seconds * 10);
    const formatValue: (value: number) => string = {
      distance: format.formatDistance,
      raceDistance: format.formatDistance,
      time: formatSeconds,
      rest: formatSeconds,
      pace: formatPaceWithUnit,
      stepCount: format.formatNumber,
      nameLength: format.formatNumber,
    }[limit];
    const { min, max } = PLAN_LIMITS[limit];
    return t(`plans.limits.${limit}`, { min: formatValue(min), max: formatValue(max) });
  }

  function formatViolation({ limit, step }: PlanViolation): string {
    if (step === null) {
      return formatLimit(limit);
    }
    const stepName =
      typeof step === 'number'
        ? t('plans.editor.interval', { number: step + 1 })
        : t(`common.roles.${step}`);
    return t('plans.limits.inStep', { step: stepName, limit: formatLimit(limit) });
  }

  return { formatLimit, formatViolation };
}
