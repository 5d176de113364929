import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MachineType } from '../../domain/workout';
import { getZoneLowerBounds, type ZoneSettings } from '../../domain/zones';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';
import { LineChart, type LineChartProps } from './LineChart';
import {
  selectMetricPoints,
  selectRestRanges,
  type ChartSample,
  type SampleMetric,
} from './sampleSeries';

interface SampleChartProps extends Pick<
  LineChartProps,
  'value' | 'valueLabel' | 'height' | 'isInspectable' | 'hasXAxis' | 'style'
> {
  metric: SampleMetric;
  samples: readonly ChartSample[];
  machineType: MachineType;
  maxGapTenths: number;
  zoneSettings: ZoneSettings;
}

type MetricDisplay = Pick<LineChartProps, 'title' | 'color' | 'minSpanY'> & Partial<LineChartProps>;

const MAX_HEART_RATE_READING = 255;

/** One metric of a workout over time, with rests shaded and link outages as gaps. */
export function SampleChart({
  metric,
  samples,
  machineType,
  maxGapTenths,
  zoneSettings,
  ...chartProps
}: SampleChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const paceDistanceM = format.getDisplayPaceDistanceM(machineType);
  const { maxHr, zoneThresholdsPct } = zoneSettings;

  const series = useMemo(
    () => ({
      points: selectMetricPoints(samples, metric, paceDistanceM),
      shadedRanges: selectRestRanges(samples),
      xRange: {
        start: samples[0]?.offsetTenths ?? 0,
        end: samples[samples.length - 1]?.offsetTenths ?? 0,
      },
    }),
    [samples, metric, paceDistanceM],
  );
  const zoneBands = useMemo(() => {
    const bounds = [0, ...getZoneLowerBounds({ maxHr, zoneThresholdsPct }), MAX_HEART_RATE_READING];
    return colors.zones.map((color, index) => ({
      start: bounds[index],
      end: bounds[index + 1],
      color,
    }));
  }, [colors, maxHr, zoneThresholdsPct]);

  const displays: Record<SampleMetric, MetricDisplay> = {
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
      formatX={format.formatClock}
      formatY={format.formatNumber}
      maxGapX={maxGapTenths}
      {...series}
      {...displays[metric]}
      {...chartProps}
    />
  );
}
