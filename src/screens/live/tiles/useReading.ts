import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MetricId } from '../../../domain/layouts';
import { useFormat } from '../../../i18n/format';
import { useSettings } from '../../../stores/StoresContext';
import { useLiveSelector } from '../useLiveSelector';
import { METRIC_CATALOGUE } from './metricCatalogue';
import { createQuantities, type Quantity, type QuantityId, type ValueText } from './quantities';

interface DisplayedReading {
  label: string;
  shortLabel: string;
  labelUnit?: string;
  value: ValueText;
  widestValue: ValueText;
  /** Set for the metrics that take the colour of the heart-rate zone. */
  zoneIndex: number | null;
  /** The whole reading, for screen readers. */
  description: string;
}

const ZONE_METRICS: MetricId[] = ['heartRate', 'timeInZone'];

export function useQuantities(): Record<QuantityId, Quantity> {
  const { t } = useTranslation();
  const format = useFormat();
  const machineType = useLiveSelector(state => state.machineType);
  const hrMode = useSettings(settings => settings.hrMode);
  const maxHr = useSettings(settings => settings.maxHr);
  const paceUnit = useSettings(settings => settings.paceUnit);
  return useMemo(
    () => createQuantities({ t, format, machineType, hrMode, maxHr, paceUnit }),
    [t, format, machineType, hrMode, maxHr, paceUnit],
  );
}

/** Renders again only when the displayed text or the zone of `metric` changes. */
export function useReading(metric: MetricId): DisplayedReading {
  const { t } = useTranslation();
  const quantities = useQuantities();
  const { labelKey, shortLabelKey, quantity, zoneIndex, text, unit } = useLiveSelector(state => {
    const { value, ...reading } = METRIC_CATALOGUE[metric](state);
    return {
      ...reading,
      ...quantities[reading.quantity].formatValue(value),
      zoneIndex: ZONE_METRICS.includes(metric) ? state.metrics.zoneIndex : null,
    };
  });
  const { formatValue, widestValue, labelUnit } = quantities[quantity];
  const label = t(labelKey);
  const zoneName = zoneIndex === null ? null : t('common.zone', { number: zoneIndex + 1 });
  const valueWithUnit = `${text} ${labelUnit ?? unit}`.trim();
  return {
    label,
    shortLabel: t(shortLabelKey ?? labelKey),
    labelUnit,
    value: { text, unit },
    widestValue: formatValue(widestValue),
    zoneIndex,
    description: [label, valueWithUnit, zoneName].filter(part => part !== null).join(', '),
  };
}
