import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components';
import { getMaxSampleGapTenths } from '../../domain/samples';
import type { Sample, WorkoutSource } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';
import { selectGhostGapPoints } from './sampleSeries';
import { PLOT_HEIGHT } from './WorkoutCharts';

interface GhostGapChartProps {
  samples: readonly Sample[];
  source: WorkoutSource;
}

export function GhostGapChart({ samples, source }: GhostGapChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatSignedNumber } = useFormat();
  const points = useMemo(
    () => selectGhostGapPoints(samples, getMaxSampleGapTenths(source)),
    [samples, source],
  );
  const xRange = useMemo(() => ({ start: 0, end: points[points.length - 1]?.x ?? 0 }), [points]);
  if (points.length < 2) {
    return null;
  }

  const lastGapM = points[points.length - 1].y ?? 0;
  return (
    <LineChart
      title={t('summary.ghost.gap')}
      value={formatSignedNumber(lastGapM)}
      valueLabel={t('summary.ghost.lastGap')}
      unit={t('common.units.m')}
      points={points}
      xRange={xRange}
      color={lastGapM >= 0 ? colors.success : colors.danger}
      baselineY={0}
      minSpanY={10}
      formatX={formatDistance}
      formatY={formatSignedNumber}
      height={PLOT_HEIGHT}
    />
  );
}
