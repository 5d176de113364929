import { useTranslation } from 'react-i18next';
import { METRIC_IDS, type MetricId } from '../../../domain/layouts';
import { METRIC_CATALOGUE } from '../tiles/metricCatalogue';
import { useLiveSelector } from '../useLiveSelector';

/** Returns a function that names a metric as its tile does on the connected machine. */
export function useMetricLabels(): (metric: MetricId) => string {
  const { t } = useTranslation();
  const labelKeys = useLiveSelector(state =>
    METRIC_IDS.map(metric => METRIC_CATALOGUE[metric](state).labelKey),
  );
  return metric =>
    t(metric === 'projection' ? 'live.metrics.projection' : labelKeys[METRIC_IDS.indexOf(metric)]);
}
