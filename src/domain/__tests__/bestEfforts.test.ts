import { buildDetail, buildSample, buildSplit, buildWorkout } from '../../../test/builders';
import { createEffortFinder } from '../bestEfforts';
import { EFFORT_LENGTH_IDS } from '../efforts';

function computeEfforts(detail) {
  return EFFORT_LENGTH_IDS.map(createEffortFinder(detail)).filter(effort => effort !== null);
}

function findEffort(detail, lengthId) {
  return computeEfforts(detail).find(effort => effort.lengthId === lengthId);
}

/** Builds a sample a second from phases of `seconds` at `speedDm` decimetres a second. */
function buildPhases(phases, overrides = {}) {
  const samples = [buildSample()];
  for (const { seconds, speedDm, isClockStopped, isOutage } of phases) {
    const start = samples.at(-1);
    for (let second = isOutage ? seconds : 1; second <= seconds; second++) {
      samples.push(
        buildSample({
          offsetTenths: start.offsetTenths + second * 10,
          elapsedTenths: start.elapsedTenths + (isClockStopped ? 0 : second * 10),
          distanceDm: start.distanceDm + second * speedDm,
        }),
      );
    }
  }
  const last = samples.at(-1);
  const totals = { totalTimeTenths: last.elapsedTenths, distanceM: last.distanceDm / 10 };
  return { workout: buildWorkout({ ...totals, ...overrides }), splits: [], samples };
}

describe('computeEfforts', () => {
  it('takes the totals of a piece of exactly that distance', () => {
    expect(findEffort(buildDetail({ totalTimeTenths: 3929 }), '2000m')).toMatchObject({
      timeTenths: 3929,
      isStretch: false,
    });
  });

  it('takes the totals of a timed piece without samples', () => {
    const workout = buildWorkout({ totalTimeTenths: 18_000, distanceM: 7584, structure: 'time' });
    expect(computeEfforts({ workout, splits: [], samples: [] })).toEqual([
      expect.objectContaining({ lengthId: '30min', distanceM: 7584 }),
    ]);
  });

  it('finds the fastest 500 m inside a longer workout', () => {
    const detail = buildPhases([
      { seconds: 200, speedDm: 40 },
      { seconds: 100, speedDm: 50 },
      { seconds: 200, speedDm: 40 },
    ]);
    expect(findEffort(detail, '500m')).toEqual({
      lengthId: '500m',
      startElapsedTenths: 2000,
      timeTenths: 1000,
      distanceM: 500,
      isStretch: true,
    });
  });

  it('finds the longest minute inside a longer workout', () => {
    const detail = buildPhases([
      { seconds: 100, speedDm: 40 },
      { seconds: 30, speedDm: 50 },
    ]);
    expect(findEffort(detail, '1min').distanceM).toBe(270);
  });

  it.each([
    ['a link outage', { seconds: 10, speedDm: 40, isOutage: true }],
    ['a stop that freezes the clock', { seconds: 60, speedDm: 0, isClockStopped: true }],
  ])('finds no stretch across %s', (_, interruption) => {
    const part = { seconds: 100, speedDm: 40 };
    expect(findEffort(buildPhases([part, interruption, part]), '500m')).toBeUndefined();
  });

  it('has no stretch in an interval workout that has samples but no splits', () => {
    const detail = buildPhases([{ seconds: 200, speedDm: 40 }], { structure: 'intervals' });

    expect(computeEfforts(detail)).toEqual([]);
  });

  describe('of 4 x 500 m', () => {
    const detail = {
      workout: buildWorkout({ structure: 'intervals' }),
      splits: [1200, 1180, 1210, 1210].map((timeTenths, index) =>
        buildSplit({ index, timeTenths }),
      ),
      samples: [],
    };

    it('has no 2000 m effort', () => {
      expect(findEffort(detail, '2000m')).toBeUndefined();
    });

    it('has the fastest interval as a stretch', () => {
      expect(findEffort(detail, '500m')).toMatchObject({ timeTenths: 1180, isStretch: true });
    });

    it('ignores an interval whose time was estimated after a link outage', () => {
      const estimate = buildSplit({ index: 4, timeTenths: 1100, avgPace500Tenths: null });
      const splits = [...detail.splits, estimate];

      expect(findEffort({ ...detail, splits }, '500m')).toMatchObject({ timeTenths: 1180 });
    });
  });

  it.each([
    ['is interrupted', { state: 'interrupted' }],
    ['mixes rest into work', { includesRest: true }],
    ['is faster than any athlete', { totalTimeTenths: 1000 }],
  ])('has none for a workout that %s', (_, overrides) => {
    expect(computeEfforts(buildDetail(overrides))).toEqual([]);
  });
});
