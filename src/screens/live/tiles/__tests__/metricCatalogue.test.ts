import { METRIC_IDS, type MetricId } from '../../../../domain/layouts';
import { DEFAULT_SETTINGS, type Settings } from '../../../../domain/settings';
import { createI18n } from '../../../../i18n/createI18n';
import { createFormatter } from '../../../../i18n/format';
import {
  EMPTY_METRICS,
  INITIAL_LIVE_STATE,
  type LiveMetrics,
  type LiveState,
} from '../../../../services/recording/LiveState';
import { METRIC_CATALOGUE } from '../metricCatalogue';
import { createQuantities } from '../quantities';

async function formatMetric(
  metric: MetricId,
  metrics: Partial<LiveMetrics>,
  context: Partial<Settings & LiveState> = {},
) {
  const { t } = await createI18n('en');
  const state = { ...DEFAULT_SETTINGS, ...INITIAL_LIVE_STATE, ...context };
  const format = createFormatter({ locale: 'en', paceUnit: state.paceUnit }, t);
  const reading = METRIC_CATALOGUE[metric]({ ...state, metrics: { ...EMPTY_METRICS, ...metrics } });
  const { formatValue, labelUnit } = createQuantities({ ...state, t, format })[reading.quantity];
  const { text, unit } = formatValue(reading.value);
  return `${t(reading.labelKey)}: ${text} ${labelUnit ?? unit}`.trim();
}

test.each<[MetricId, Partial<LiveMetrics>, string]>([
  ['pace', { pace500Tenths: 1178.9 }, 'Pace: 1:57.8 /500\u00a0m'],
  ['averagePace', { avgPace500Tenths: 1250 }, 'Avg pace: 2:05.0 /500\u00a0m'],
  ['power', { watts: 214 }, 'Power: 214 W'],
  ['averagePower', { avgWatts: 190 }, 'Avg power: 190 W'],
  ['speed', { speedMps: 4.03 }, 'Speed: 14.5 km/h'],
  ['caloriesPerHour', { caloriesPerHour: 1036 }, 'Calorie burn: 1,036 kcal/h'],
  ['time', { elapsedTenths: 11_009 }, 'Time: 18:20'],
  ['distance', { distanceM: 4400 }, 'Distance: 4,400 m'],
  ['remaining', { remainder: { type: 'distance', value: 184 } }, 'Remaining: 184 m'],
  ['remaining', { remainder: { type: 'time', value: 1 } }, 'Remaining: 0:01'],
  ['remaining', { remainder: { type: 'calories', value: 12 } }, 'Remaining: 12 kcal'],
  [
    'projection',
    { projection: { type: 'finishTime', timeTenths: 4756 } },
    'Projected finish: 7:55',
  ],
  [
    'projection',
    { projection: { type: 'finalDistance', distanceM: 5010 } },
    'Projected finish: 5,010 m',
  ],
  [
    'projection',
    { projection: { type: 'distanceIn30Min', distanceM: 7218 } },
    'In 30 min: 7,218 m',
  ],
  ['calories', { calories: 281 }, 'Calories: 281 kcal'],
  ['strokeRate', { spm: 28 }, 'Stroke rate: 28 spm'],
  ['strokeCount', { strokeCount: 402 }, 'Strokes: 402'],
  ['dragFactor', { dragFactor: 124 }, 'Drag factor: 124'],
  ['distancePerStroke', { strokeDistanceM: 9.84 }, 'Per stroke: 9.8 m'],
  ['driveLength', { driveLengthM: 1.4 }, 'Drive length: 1.40 m'],
  ['driveTime', { driveTimeSec: 0.81 }, 'Drive time: 0.81 s'],
  ['peakForce', { peakForceN: 712.4 }, 'Peak force: 712 N'],
])('%s with %j reads "%s"', async (metric, metrics, expected) => {
  expect(await formatMetric(metric, metrics)).toBe(expected);
});

test.each(METRIC_IDS)('%s without a value is a dash', async metric => {
  expect(await formatMetric(metric, {})).toMatch(/: –/);
});

test.each([
  ['bpm', 'Heart rate: 161 bpm'],
  ['pct', 'Heart rate: 81 %'],
  ['both', 'Heart rate: 161 81%'],
] as const)('heart rate in the mode %s reads "%s"', async (hrMode, expected) => {
  expect(await formatMetric('heartRate', { hr: 161 }, { hrMode, maxHr: 200 })).toBe(expected);
});

test('time in zone is that of the current zone', async () => {
  const zoneSeconds = [5, 10, 75, 0, 0, 0, 0];

  expect(await formatMetric('timeInZone', { zoneIndex: 2 }, { zoneSeconds })).toBe(
    'Time in zone: 1:15',
  );
});

test("the bike's pace is per kilometre", async () => {
  const metrics = { avgPace500Tenths: (17_543 * 500) / 12_000 };

  expect(await formatMetric('averagePace', metrics, { machineType: 'bike' })).toMatch(/2:26\.1 \//);
});

test("the bike's rate is a cadence in rpm", async () => {
  expect(await formatMetric('strokeRate', { spm: 85 }, { machineType: 'bike' })).toBe(
    'Cadence: 85 rpm',
  );
});

test('speed is in miles per hour when pace is per mile', async () => {
  expect(await formatMetric('speed', { speedMps: 4.4704 }, { paceUnit: 'perMile' })).toBe(
    'Speed: 10.0 mph',
  );
});
