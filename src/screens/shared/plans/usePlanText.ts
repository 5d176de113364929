import { useTranslation } from 'react-i18next';
import { isSameGoal, type Goal, type Interval } from '../../../domain/exercise';
import { computeWatts } from '../../../domain/pace';
import { estimatePlanSec, isPyramid, sumWork, type PlanContent } from '../../../domain/plan';
import { computeTarget } from '../../../domain/targets';
import { TENTHS_PER_MINUTE } from '../../../domain/units';
import { useFormat } from '../../../i18n/format';
import { joinFacts } from '../joinFacts';
import { usePlanMachineType } from './usePlanMachineType';

/** More unequal intervals than this are too many to spell out in a title. */
const MAX_LISTED_INTERVAL_COUNT = 3;

interface PlanText {
  /** The plan's name, or else a title from its structure. */
  formatTitle(plan: PlanContent): string;
  /** The duration and work of an interval plan, or the pace and power of a ghost. */
  formatFacts(plan: PlanContent): string;
  /** `2:00.0 /500 m`, in the user's pace unit. */
  formatPaceWithUnit(pace500Tenths: number): string;
  /** The time or distance that a pace implies for `goal`. */
  formatTarget(goal: Goal, pace500Tenths: number): string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation();
  const format = useFormat();
  const machineType = usePlanMachineType();
  const paceUnit = format.getPaceUnitLabel(machineType);

  function formatIntervalsTitle(intervals: Interval[]): string {
    if (isPyramid(intervals)) {
      const peak = intervals[(intervals.length - 1) / 2];
      return t('plans.titles.pyramid', { peak: format.formatGoal(peak) });
    }
    const isListed =
      intervals.length <= MAX_LISTED_INTERVAL_COUNT &&
      intervals.some(interval => !isSameGoal(interval, intervals[0]));
    return isListed
      ? intervals.map(format.formatGoal).join(' + ')
      : format.formatIntervalsTitle(intervals);
  }

  function formatTitle(plan: PlanContent): string {
    if (plan.name !== '') {
      return plan.name;
    }
    return plan.type === 'intervals'
      ? formatIntervalsTitle(plan.intervals)
      : format.formatRaceTitle(plan);
  }

  function formatFacts(plan: PlanContent): string {
    const structure = plan.name !== '' && formatTitle({ ...plan, name: '' });
    if (plan.type === 'ghost') {
      const pace = format.formatAveragePace(plan.targetTimeTenths, plan.distanceM, machineType);
      const watts = computeWatts(plan.targetTimeTenths, plan.distanceM, machineType);
      const power = `${format.formatNumber(watts)} ${t('common.units.watts')}`;
      return joinFacts([structure, `${pace} ${paceUnit}`, power]);
    }
    const { distanceM, timeSec } = sumWork(plan.intervals);
    const workGoals: Goal[] = [
      { type: 'distance', value: distanceM },
      { type: 'time', value: timeSec },
    ];
    const amount = workGoals
      .filter(goal => goal.value > 0)
      .map(format.formatGoal)
      .join(' + ');
    const durationMin = Math.max(1, Math.round(estimatePlanSec(plan) / 60));
    return joinFacts([
      structure,
      t('plans.facts.duration', {
        duration: format.formatLongDuration(durationMin * TENTHS_PER_MINUTE),
      }),
      structure === false && t('plans.facts.work', { amount }),
    ]);
  }

  function formatPaceWithUnit(pace500Tenths: number): string {
    return `${format.formatPace(pace500Tenths, machineType)} ${paceUnit}`;
  }

  function formatTarget(goal: Goal, pace500Tenths: number): string {
    const { type, value } = computeTarget(goal, pace500Tenths);
    return type === 'time' ? format.formatDuration(value) : format.formatDistance(value);
  }

  return { formatTitle, formatFacts, formatPaceWithUnit, formatTarget };
}
