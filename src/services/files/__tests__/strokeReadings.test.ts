import { range } from 'd3-array';
import { buildLogbookTcx } from '../../../../test/fileBuilders';
import { parseContent, parseWorkout } from '../../../../test/harnesses/FileTestPhone';
import { createEffortFinder } from '../../../domain/bestEfforts';

const START = '2022-02-19T13:42:00.000Z';

/** Builds a TCX file of 500 m in 2:05; 179 W is that pace. */
function buildTcx(strokes) {
  const points = strokes.map(({ seconds, metres = seconds * 4, spm = 24, watts = 179 }) => {
    const time = new Date(Date.parse(START) + Math.floor(seconds) * 1000).toISOString();
    return `<Trackpoint><Time>${time}</Time><DistanceMeters>${metres}</DistanceMeters>
      <Cadence>${spm}</Cadence><Watts>${watts}</Watts></Trackpoint>`;
  });
  const lap = { seconds: 125, metres: 500, hasStrokes: false };
  return buildLogbookTcx(START, [lap]).replace('<Track>', `<Track>${points.join('')}`);
}

describe("the strokes of a Logbook's TCX file", () => {
  it('give no faster 100 m than was rowed, although their times are whole seconds', async () => {
    const strokes = range(1, 50).map(number => ({ seconds: (number * 23) / 10 }));

    const findEffort = createEffortFinder(await parseWorkout(buildTcx(strokes)));

    expect(findEffort('100m')?.timeTenths).toBe(250);
  });

  it('give no faster 100 m than was rowed, although a distance repeats and catches up', async () => {
    const strokes = range(2, 120, 2).map(seconds => ({
      seconds,
      metres: seconds >= 40 && seconds <= 46 ? 160 : seconds * 4,
    }));

    const findEffort = createEffortFinder(await parseWorkout(buildTcx(strokes)));

    expect(findEffort('100m')?.timeTenths).toBe(250);
  });

  it('include the first, which has no rate and no power', async () => {
    const strokes = [{ seconds: 0.5, spm: 0, watts: 0 }, { seconds: 3 }, { seconds: 5.5 }];

    const { workout } = await parseWorkout(buildTcx(strokes));

    expect(workout.strokeCount).toBe(3);
  });

  it('have an average rate of their count over their time', async () => {
    const strokes = [
      { seconds: 4, spm: 15 },
      { seconds: 5, spm: 60 },
    ];

    const { workout } = await parseWorkout(buildTcx(strokes));

    expect(workout.avgSpm).toBe(24);
  });

  it('have no power or pace if most power values are impossible', async () => {
    const strokes = [4592, 52_674, 61_025].map((watts, index) => ({ seconds: index + 1, watts }));

    const { samples } = await parseWorkout(buildTcx(strokes));

    expect(samples[0]).toMatchObject({ watts: null, pace500Tenths: null });
  });
});

test('a CSV file with a time and a distance but no stroke rate is refused', async () => {
  const content = 'Time [seconds],distance [meters],altitude [meters]\n1,3,40\n2,6,41';

  await expect(parseContent(content)).rejects.toMatchObject({ code: 'missingColumn' });
});
