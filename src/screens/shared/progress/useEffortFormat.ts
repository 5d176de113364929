import { useTranslation } from 'react-i18next';
import { EFFORT_LENGTHS, type Effort, type EffortLengthId } from '../../../domain/efforts';
import { useFormat } from '../../../i18n/format';

interface EffortFormatter {
  formatLength(lengthId: EffortLengthId): string;
  /** The time of a distance, or the distance of a time. */
  formatResult(effort: Effort): string;
}

export function useEffortFormat(): EffortFormatter {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatGoal } = useFormat();
  return {
    formatLength: lengthId =>
      lengthId === 'halfMarathon' || lengthId === 'marathon'
        ? t(`progress.lengths.${lengthId}`)
        : formatGoal(EFFORT_LENGTHS[lengthId]),
    formatResult: ({ lengthId, timeTenths, distanceM }) =>
      EFFORT_LENGTHS[lengthId].type === 'distance'
        ? formatDuration(timeTenths)
        : formatDistance(distanceM),
  };
}
