import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricChart, type ChartMetric } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useSettings } from '../../../stores/StoresContext';
import { useWindowClass } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';

interface LiveChartProps {
  metric: ChartMetric;
}

const CHART_FIELDS = {
  pace: 'pace500Tenths',
  power: 'watts',
  rate: 'spm',
  heartRate: 'hr',
} as const;
const TABLET_VALUE_SIZE = 48;

export function LiveChart({ metric }: LiveChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTablet } = useWindowClass();
  const maxHr = useSettings(settings => settings.maxHr);
  const zoneThresholdsPct = useSettings(settings => settings.zoneThresholdsPct);
  const field = CHART_FIELDS[metric];
  // The plot is drawn in a later render, which React can interrupt, so it never delays a value.
  const series = useDeferredValue(useLiveSelector(state => state.charts[field]));
  const rests = useDeferredValue(useLiveSelector(state => state.charts.rests));
  const { machineType, value, zoneIndex, zoneTime } = useLiveSelector(state => {
    const current = state.metrics[field];
    const currentZoneIndex = metric === 'heartRate' ? state.metrics.zoneIndex : null;
    return {
      machineType: state.machineType,
      value:
        metric === 'pace'
          ? format.formatPace(current, state.machineType)
          : format.formatNumber(current),
      zoneIndex: currentZoneIndex,
      zoneTime:
        currentZoneIndex === null
          ? null
          : format.formatClock(state.zoneSeconds[currentZoneIndex] * 10),
    };
  });
  return (
    <MetricChart
      metric={metric}
      points={series}
      shadedRanges={rests}
      machineType={machineType}
      zoneSettings={{ maxHr, zoneThresholdsPct }}
      value={value}
      valueSize={isTablet ? TABLET_VALUE_SIZE : undefined}
      valueLabel={
        zoneIndex === null
          ? undefined
          : t('live.zoneTime', { number: zoneIndex + 1, time: zoneTime })
      }
      isInspectable={false}
      hasXAxis={false}
    />
  );
}
