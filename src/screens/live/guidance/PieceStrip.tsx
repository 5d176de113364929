import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components';
import type { Goal } from '../../../domain/exercise';
import { useFormat } from '../../../i18n/format';
import { useReading } from '../tiles/useReading';
import { useLiveSelector } from '../useLiveSelector';
import { ProgressStrip } from './ProgressStrip';
import { RemainderValue } from './RemainderValue';
import { roundProgress } from './roundProgress';

interface PieceStripProps {
  goal: Goal;
  isWide: boolean;
}

/** The progress of a single distance or time piece. */
export function PieceStrip({ goal, isWide }: PieceStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  const { text, unit } = useReading('projection').value;
  const { progress, hasProjection } = useLiveSelector(({ metrics }) => {
    const completed =
      goal.type === 'distance' ? (metrics.distanceM ?? 0) : (metrics.elapsedTenths ?? 0) / 10;
    return {
      progress: roundProgress(completed / goal.value),
      hasProjection: metrics.projection !== null,
    };
  });
  const subtitle = t('live.guidance.projected', { result: `${text} ${unit}`.trim() });
  return (
    <ProgressStrip
      title={t('live.guidance.progress')}
      subtitle={hasProjection ? subtitle : formatGoal(goal)}
      figure={<RemainderValue />}
      isWide={isWide}
    >
      <ProgressBar progress={progress} label={formatGoal(goal)} height={8} />
    </ProgressStrip>
  );
}
