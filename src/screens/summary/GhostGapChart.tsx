import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components';
import { getMaxSampleGapTenths } from '../../domain/samples';
import type { GhostTarget, Sample, Workout } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';
import { selectGhostGapPoints } from './sampleSeries';
import { PLOT_HEIGHT } from './WorkoutCharts';

interface GhostGapChartProps {
  samples: readonly Sample[];
  workout: Workout;
  ghost: GhostTarget;
}

export function GhostGapChart({
  samples,
  workout,
  ghost,
}: GhostGapChartProps): ReactElement | null {
  const { source, distanceM } = workout;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatSignedNumber } = useFormat();
  const points = useMemo(
    () => selectGhostGapPoints(samples, ghost, getMaxSampleGapTenths(source)),
    [samples, ghost, source],
  );
  const xRange = useMemo(() => ({ start: 0, end: distanceM }), [distanceM]);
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
      color={colors.success}
      belowBaselineColor={colors.danger}
      baselineY={0}
      minSpanY={10}
      formatX={formatDistance}
      formatY={formatSignedNumber}
      height={PLOT_HEIGHT}
    />
  );
}
