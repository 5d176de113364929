import { buildSample } from '../../../test/builders';
import type { Goal } from '../exercise';
import { addStepSample, createStepSplits, getCurrentStepSplit } from '../stepSplits';
import type { Sample } from '../workout';

function buildSplits(step: Goal, samples: Partial<Sample>[], isAfterGap = false) {
  return samples.reduce(
    (splits, sample) => addStepSample(splits, buildSample(sample), isAfterGap),
    createStepSplits(step, 'rower'),
  );
}

const SAMPLES = [
  { elapsedTenths: 200, distanceDm: 800, hr: 120 },
  { elapsedTenths: 280, distanceDm: 1200, hr: 180 },
];

test('a distance boundary is interpolated between two samples', () => {
  const splits = buildSplits({ type: 'distance', value: 100 }, SAMPLES);

  expect(splits.completed).toMatchObject([{ timeTenths: 240, distanceM: 100, hr: 130 }]);
  expect(getCurrentStepSplit(splits)).toMatchObject({ index: 1, timeTenths: 40, distanceM: 20 });
});

test('a time boundary is interpolated between two samples', () => {
  const { completed } = buildSplits({ type: 'time', value: 25 }, SAMPLES);

  expect(completed).toMatchObject([{ timeTenths: 250, distanceM: 105 }]);
});

test('a gap that spans several boundaries gives each split, without readings', () => {
  const sample = { elapsedTenths: 750, distanceDm: 3000, hr: 150 };
  const splits = buildSplits({ type: 'distance', value: 100 }, [sample], true);

  expect(splits.completed).toMatchObject(
    new Array(3).fill({ timeTenths: 250, hr: null, spm: null }),
  );
  expect(getCurrentStepSplit(splits)).toBeNull();
});
