import type { ParseKeys } from 'i18next';
import type { MetricId } from '../../../domain/layouts';
import type { LiveState } from '../../../services/recording/LiveState';
import type { QuantityId } from './quantities';

/** What a metric is at one instant. Its quantity defines the unit and the format. */
interface Reading {
  labelKey: ParseKeys;
  /** For the narrow cells of All data. */
  shortLabelKey?: ParseKeys;
  quantity: QuantityId;
  value: number | null;
}

const REMAINDER_QUANTITIES = {
  time: 'countdown',
  distance: 'distance',
  calories: 'energy',
} as const;

function readTime({ metrics }: LiveState): Reading {
  return { labelKey: 'common.metrics.time', quantity: 'clock', value: metrics.elapsedTenths };
}

function readDistance({ metrics }: LiveState): Reading {
  return { labelKey: 'common.metrics.distance', quantity: 'distance', value: metrics.distanceM };
}

/** Returns `total` itself in a continuous workout, where `intervalValue` is undefined. */
function scopeToInterval(total: Reading, labelKey: ParseKeys, intervalValue?: number): Reading {
  return intervalValue === undefined
    ? total
    : { ...total, labelKey, value: total.value === null ? null : intervalValue };
}

function readRemainder({ metrics: { remainder } }: LiveState): Reading {
  return {
    labelKey: 'live.metrics.remaining',
    quantity: remainder === null ? 'count' : REMAINDER_QUANTITIES[remainder.type],
    value: remainder?.value ?? null,
  };
}

/** Without a projection, the goal selects the label, so that a pause does not change it. */
function readProjection({ metrics: { projection }, goal, guidance }: LiveState): Reading {
  const goalType = (guidance?.step.goal ?? goal)?.type;
  const isTime = projection === null ? goalType === 'distance' : projection.type === 'finishTime';
  const isOpen =
    projection === null ? goalType === undefined : projection.type === 'distanceIn30Min';
  const value = projection?.type === 'finishTime' ? projection.timeTenths : projection?.distanceM;
  return {
    labelKey: isOpen ? 'live.metrics.projectedIn30Min' : 'live.metrics.projectedFinish',
    shortLabelKey: isOpen ? undefined : 'live.metrics.projection',
    quantity: isTime ? 'clock' : 'distance',
    value: value ?? null,
  };
}

export const METRIC_CATALOGUE: Record<MetricId, (state: LiveState) => Reading> = {
  pace: ({ metrics }) => ({
    labelKey: 'common.metrics.pace',
    quantity: 'pace',
    value: metrics.pace500Tenths,
  }),
  averagePace: ({ metrics }) => ({
    labelKey: 'live.metrics.averagePace',
    quantity: 'pace',
    value: metrics.avgPace500Tenths,
  }),
  power: ({ metrics }) => ({
    labelKey: 'common.metrics.power',
    quantity: 'power',
    value: metrics.watts,
  }),
  averagePower: ({ metrics }) => ({
    labelKey: 'live.metrics.averagePower',
    quantity: 'power',
    value: metrics.avgWatts,
  }),
  speed: ({ metrics }) => ({
    labelKey: 'live.metrics.speed',
    quantity: 'speed',
    value: metrics.speedMps,
  }),
  caloriesPerHour: ({ metrics }) => ({
    labelKey: 'live.metrics.caloriesPerHour',
    quantity: 'energyRate',
    value: metrics.caloriesPerHour,
  }),
  time: readTime,
  distance: readDistance,
  intervalTime: state =>
    scopeToInterval(readTime(state), 'live.metrics.intervalTime', state.guidance?.stepTimeTenths),
  intervalDistance: state =>
    scopeToInterval(
      readDistance(state),
      'live.metrics.intervalDistance',
      state.guidance?.stepDistanceM,
    ),
  remaining: readRemainder,
  projection: readProjection,
  calories: ({ metrics }) => ({
    labelKey: 'common.metrics.calories',
    quantity: 'energy',
    value: metrics.calories,
  }),
  strokeRate: ({ metrics, machineType }) => ({
    labelKey: machineType === 'bike' ? 'common.metrics.cadence' : 'common.metrics.strokeRate',
    shortLabelKey: machineType === 'bike' ? undefined : 'common.metrics.rate',
    quantity: 'rate',
    value: metrics.spm,
  }),
  strokeCount: ({ metrics }) => ({
    labelKey: 'common.metrics.strokes',
    quantity: 'count',
    value: metrics.strokeCount,
  }),
  dragFactor: ({ metrics }) => ({
    labelKey: 'common.metrics.dragFactor',
    shortLabelKey: 'live.metrics.drag',
    quantity: 'count',
    value: metrics.dragFactor,
  }),
  heartRate: ({ metrics }) => ({
    labelKey: 'common.metrics.heartRate',
    shortLabelKey: 'common.metrics.heartRateShort',
    quantity: 'heartRate',
    value: metrics.hr,
  }),
  timeInZone: ({ metrics: { zoneIndex }, zoneSeconds }) => ({
    labelKey: 'live.metrics.timeInZone',
    quantity: 'clock',
    value: zoneIndex === null ? null : zoneSeconds[zoneIndex] * 10,
  }),
  distancePerStroke: ({ metrics }) => ({
    labelKey: 'live.metrics.distancePerStroke',
    quantity: 'strokeDistance',
    value: metrics.strokeDistanceM,
  }),
  driveLength: ({ metrics }) => ({
    labelKey: 'live.metrics.driveLength',
    quantity: 'driveLength',
    value: metrics.driveLengthM,
  }),
  driveTime: ({ metrics }) => ({
    labelKey: 'live.metrics.driveTime',
    quantity: 'driveTime',
    value: metrics.driveTimeSec,
  }),
  peakForce: ({ metrics }) => ({
    labelKey: 'live.metrics.peakForce',
    quantity: 'force',
    value: metrics.peakForceN,
  }),
  forceCurve: ({ metrics }) => ({
    labelKey: 'live.metrics.forceCurve',
    quantity: 'force',
    value: metrics.peakForceN,
  }),
};
