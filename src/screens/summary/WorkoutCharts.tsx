import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_METRICS, MetricChart, type ChartMetric } from '../../components';
import { getMaxSampleGapTenths } from '../../domain/samples';
import type { Sample, Workout } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { selectMetricPoints, selectRestRanges } from './sampleSeries';

interface WorkoutChartsProps {
  workout: Workout;
  samples: readonly Sample[];
}

export const PLOT_HEIGHT = 112;

/** One chart for each metric that has readings, all on the same time axis. */
export function WorkoutCharts({ workout, samples }: WorkoutChartsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAveragePace, formatNumber } = useFormat();
  const { source, machineType } = workout;

  const charts = useMemo(() => {
    const maxGapTenths = getMaxSampleGapTenths(source);
    const shadedRanges = selectRestRanges(samples);
    const xRange = { start: 0, end: (samples[samples.length - 1]?.offsetTenths ?? 0) / 10 };
    return CHART_METRICS.map(metric => ({
      metric,
      points: selectMetricPoints(samples, metric, maxGapTenths),
      shadedRanges,
      xRange,
    })).filter(chart => chart.points.length > 1);
  }, [samples, source]);

  const averages: Record<ChartMetric, string> = {
    pace: formatAveragePace(workout.totalTimeTenths, workout.distanceM, machineType),
    power: formatNumber(workout.avgWatts),
    rate: formatNumber(workout.avgSpm),
    heartRate: formatNumber(workout.avgHr),
  };

  return (
    <>
      {charts.map(chart => (
        <MetricChart
          key={chart.metric}
          {...chart}
          machineType={machineType}
          zoneSettings={{ maxHr: workout.zoneMaxHr, zoneThresholdsPct: workout.zoneThresholdsPct }}
          value={averages[chart.metric]}
          valueLabel={t('summary.average')}
          height={PLOT_HEIGHT}
        />
      ))}
    </>
  );
}
