import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components';
import { PlanProfile } from '../../shared/plans/PlanProfile';
import { useLiveSelector } from '../useLiveSelector';
import { roundProgress } from './roundProgress';

const PROFILE_HEIGHT = 22;

/** The position in the plan; in a workout that was set up on the monitor, in the current step. */
export function IntervalProgress(): ReactElement {
  const { t } = useTranslation();
  const { steps, ...progress } = useLiveSelector(({ exercise, guidance, phase }) => ({
    steps: exercise?.type === 'intervals' ? exercise.steps : null,
    stepIndex: guidance?.stepIndex ?? 0,
    isRest: phase === 'rest',
    fraction: roundProgress(guidance?.progress ?? 0),
  }));
  if (steps !== null) {
    return <PlanProfile steps={steps} progress={progress} height={PROFILE_HEIGHT} />;
  }
  return (
    <ProgressBar
      progress={progress.fraction}
      label={t('live.guidance.progress')}
      tone={progress.isRest ? 'warning' : 'accent'}
      height={8}
    />
  );
}
