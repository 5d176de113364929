import { findGoalViolation, findStepsViolation } from '../../domain/monitorLimits';
import { buildSteps, estimatePlanSec } from '../../domain/plan';
import { findPlanViolation } from '../../domain/planLimits';
import {
  buildSessionPlan,
  computeSessionPace500Tenths,
  listWeeks,
  TIME_2000_RANGE_TENTHS,
  type Programme,
} from '../../domain/programme';
import { PROGRAMMES } from '../programmes';
import {
  DEFAULT_GHOST_PLAN,
  DEFAULT_INTERVAL_PLAN,
  STANDARD_PIECES,
  STARTER_PLANS,
} from '../starterPlans';

const SESSIONS = Object.values(PROGRAMMES).flatMap(programme => programme.sessions);
const BUILT_IN_PLANS = [
  DEFAULT_INTERVAL_PLAN,
  DEFAULT_GHOST_PLAN,
  ...STARTER_PLANS,
  ...[null, TIME_2000_RANGE_TENTHS.min, TIME_2000_RANGE_TENTHS.max].flatMap(time2000Tenths =>
    SESSIONS.map(session => buildSessionPlan(session, time2000Tenths)),
  ),
];

function estimateWeeklySec(programme: Programme) {
  return listWeeks(programme).map(week =>
    week.reduce((total, session) => total + estimatePlanSec(buildSessionPlan(session, 4800)), 0),
  );
}

it("every built-in interval plan is within the monitor's limits", () => {
  const intervalPlans = BUILT_IN_PLANS.filter(plan => plan.type === 'intervals');
  expect(intervalPlans.filter(plan => findStepsViolation(buildSteps(plan)))).toEqual([]);
});

it('every built-in plan passes the checks of the editor and the import', () => {
  expect(BUILT_IN_PLANS.filter(findPlanViolation)).toEqual([]);
});

it("every standard piece is within the monitor's limits", () => {
  expect(STANDARD_PIECES.filter(findGoalViolation)).toEqual([]);
});

it.each([
  ['race', 1081],
  ['threshold', 1167],
  ['easy', 1297],
] as const)('a 2000 m in 7:12.4 gives a %s pace of %i tenths', (intensity, expected) => {
  expect(computeSessionPace500Tenths(intensity, 4324)).toBe(expected);
});

it('a session has no target without a 2000 m time', () => {
  const intervals = SESSIONS.flatMap(session => buildSessionPlan(session, null).intervals);
  expect(intervals.filter(interval => interval.targetPace500Tenths !== null)).toEqual([]);
});

describe.each(Object.values(PROGRAMMES))('the $id programme', programme => {
  it('has eight weeks of three or four sessions', () => {
    expect(
      listWeeks(programme)
        .map(week => week.length)
        .join(''),
    ).toMatch(/^[34]{8}$/);
  });

  it('has its lighter week shorter than both of its neighbours', () => {
    const [before, lighter, after] = estimateWeeklySec(programme).slice(
      programme.lighterWeekNumber - 2,
    );
    expect(lighter).toBeLessThan(Math.min(before, after) * 0.85);
  });

  it('never exceeds its longest earlier week by more than a fifth', () => {
    const weeklySec = estimateWeeklySec(programme);
    const ratios = weeklySec
      .slice(1)
      .map((sec, index) => sec / Math.max(...weeklySec.slice(0, index + 1)));
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.2);
  });
});
