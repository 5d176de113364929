import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { METRIC_IDS, type MetricId } from '../../../domain/layouts';
import { METRIC_CATALOGUE } from '../tiles/metricCatalogue';
import { useLiveSelector } from '../useLiveSelector';

/** The tiles of these metrics change their label with the workout. */
const FIXED_LABEL_KEYS: Partial<Record<MetricId, ParseKeys>> = {
  projection: 'live.metrics.projection',
  intervalTime: 'live.metrics.intervalTime',
  intervalDistance: 'live.metrics.intervalDistance',
};

/** Returns a function that names a metric as its tile does on the connected machine. */
export function useMetricLabels(): (metric: MetricId) => string {
  const { t } = useTranslation();
  const labelKeys = useLiveSelector(state =>
    METRIC_IDS.map(metric => METRIC_CATALOGUE[metric](state).labelKey),
  );
  return metric => t(FIXED_LABEL_KEYS[metric] ?? labelKeys[METRIC_IDS.indexOf(metric)]);
}
