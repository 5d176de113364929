import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MachineType } from '../../domain/workout';
import { getZoneLowerBounds, type ZoneSettings } from '../../domain/zones';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';
import { LineChart, type LineChartProps } from './LineChart';

export const CHART_METRICS = ['pace', 'power', 'rate', 'heartRate'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

interface MetricChartProps extends Omit<LineChartProps, 'title' | 'color' | 'formatX' | 'formatY'> {
  metric: ChartMetric;
  machineType: MachineType;
  zoneSettings: ZoneSettings;
}

type MetricDisplay = Pick<LineChartProps, 'title' | 'color'> & Partial<LineChartProps>;

const MAX_HEART_RATE_READING = 255;

/** One metric of a workout. In `points`, x is in seconds and a pace is in tenths per 500 m. */
export function MetricChart({
  metric,
  points,
  machineType,
  zoneSettings,
  ...chartProps
}: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { maxHr, zoneThresholdsPct } = zoneSettings;

  // Converting before plotting puts the axis ticks on round values of the displayed unit.
  const factor = metric === 'pace' ? format.getDisplayPaceDistanceM(machineType) / 500 : 1;
  const displayPoints = useMemo(
    () =>
      factor === 1 ? points : points.map(({ x, y }) => ({ x, y: y === null ? null : y * factor })),
    [points, factor],
  );
  const zoneBands = useMemo(() => {
    const bounds = [0, ...getZoneLowerBounds({ maxHr, zoneThresholdsPct }), MAX_HEART_RATE_READING];
    return colors.zones.map((color, index) => ({
      start: bounds[index],
      end: bounds[index + 1],
      color,
    }));
  }, [colors, maxHr, zoneThresholdsPct]);

  const formatSeconds = useCallback(
    (seconds: number) => format.formatClock(Math.round(seconds * 10)),
    [format],
  );

  const displays: Record<ChartMetric, MetricDisplay> = {
    pace: {
      title: t('common.metrics.pace'),
      unit: format.getPaceUnitLabel(machineType),
      color: colors.accent,
      minSpanY: 120,
      isInverted: true,
      formatY: format.formatDuration,
      formatYTick: format.formatClock,
    },
    power: {
      title: t('common.metrics.power'),
      unit: t('common.units.watts'),
      color: colors.zones[1],
      minSpanY: 60,
    },
    rate: {
      title: format.getRateName(machineType),
      unit: format.getRateUnitLabel(machineType),
      color: colors.zones[2],
      minSpanY: 10,
    },
    heartRate: {
      title: t('common.metrics.heartRate'),
      unit: t('common.units.bpm'),
      color: colors.textPrimary,
      minSpanY: 30,
      bands: zoneBands,
    },
  };

  return (
    <LineChart
      points={displayPoints}
      formatX={formatSeconds}
      formatY={format.formatNumber}
      {...displays[metric]}
      {...chartProps}
    />
  );
}
