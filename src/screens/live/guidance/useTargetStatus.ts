import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useLiveSelector } from '../useLiveSelector';

export interface TargetStatus {
  label: string;
  /** Undefined until the interval has an average pace. */
  tone?: 'success' | 'danger';
  /** The label and the verdict, for screen readers. */
  description: string;
}

/** Returns null during a rest, and for a step without a target pace. */
export function useTargetStatus(): TargetStatus | null {
  const { t } = useTranslation();
  const { formatPace } = useFormat();
  const { paceTenths, isOnTarget, machineType } = useLiveSelector(state => ({
    paceTenths: state.phase === 'rest' ? null : (state.guidance?.step.targetPace500Tenths ?? null),
    isOnTarget: state.guidance?.isOnTarget ?? null,
    machineType: state.machineType,
  }));
  if (paceTenths === null) {
    return null;
  }
  const label = t('live.guidance.target', { pace: formatPace(paceTenths, machineType) });
  if (isOnTarget === null) {
    return { label, description: label };
  }
  const verdict = t(isOnTarget ? 'live.guidance.onTarget' : 'live.guidance.offTarget');
  return { label, tone: isOnTarget ? 'success' : 'danger', description: `${label}, ${verdict}` };
}
