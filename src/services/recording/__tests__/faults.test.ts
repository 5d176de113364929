import fc from 'fast-check';
import { PACKET_FAULTS } from '../../../../test/faults/faultyLink';
import { getFaultRunCount, getFaultTimeoutMs } from '../../../../test/faults/runCount';
import { athleteArbitrary, setupArbitrary } from '../../../../test/faults/workoutArbitraries';
import { expectPossibleValues, getMonitorTotals } from '../../../../test/faults/workoutInvariants';
import {
  createRecordingHarness,
  listWorkSplits,
  type RecordingHarness,
} from '../../../../test/harnesses/recordingHarness';

const RUN_COUNT = getFaultRunCount(12);
const RUN_OPTIONS = { seed: 7, numRuns: RUN_COUNT, endOnFailure: true };
const MIN_FAULTY_PACKETS_PER_RUN = 100;
const seedArbitrary = fc.integer({ min: 1, max: 2 ** 30 });

jest.setTimeout(getFaultTimeoutMs(RUN_COUNT));

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

function isFinished({ simulator }: RecordingHarness) {
  return simulator.getErgState().workout.stage === 'finished';
}

/** Rows to the end, and waits until the app has had time to reconnect and to close the workout. */
async function rowToFinish(harness: RecordingHarness) {
  while (!isFinished(harness)) {
    await harness.advanceSeconds(1);
  }
  await harness.advanceSeconds(15);
}

function recordLiveDistances({ live }: RecordingHarness) {
  const distancesM: number[] = [];
  live.subscribe(({ phase, metrics }) => {
    if (phase !== 'idle' && metrics.distanceM !== null) {
      distancesM.push(metrics.distanceM);
    }
  });
  return distancesM;
}

test('with dropped packets and cut links, totals never decrease and end at the summary', async () => {
  // An outage is shorter than an interval: several missed intervals can only be estimated.
  const cutsArbitrary = fc.array(
    fc.record({ delaySec: fc.integer({ min: 1, max: 30 }), sec: fc.integer({ min: 1, max: 5 }) }),
    { maxLength: 3 },
  );
  const dropRateArbitrary = fc.constantFrom(0, 0.1, 0.33);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(setupArbitrary, athleteArbitrary, cutsArbitrary, dropRateArbitrary, seedArbitrary),
      async ([setup, athlete, cuts, dropRate, seed]) => {
        const harness = await createRecordingHarness(athlete, seed);
        const distancesM = recordLiveDistances(harness);
        await harness.startRowing(setup);
        await harness.advanceSeconds(3);
        harness.simulator.update({ dropRate });
        for (const cut of cuts) {
          await harness.advanceSeconds(cut.delaySec);
          await harness.cutLink(cut.sec);
        }
        await rowToFinish(harness);

        const detail = await harness.getOnlyWorkout();
        const { results } = harness.simulator.getErgState().workout;
        expectPossibleValues(detail);
        expect(distancesM.filter((distanceM, index) => distanceM < distancesM[index - 1])).toEqual(
          [],
        );
        expect(detail.workout).toMatchObject({
          state: 'complete',
          ...getMonitorTotals(harness.simulator),
        });
        expect(listWorkSplits(detail).length).toBeLessThanOrEqual(results.length);
        harness.storage.close();
      },
    ),
    RUN_OPTIONS,
  );
});

test('an outage of any length within the retry period counts no interval twice', async () => {
  const intervalsArbitrary = setupArbitrary.filter(setup => setup.type === 'variableIntervals');
  const cutArbitrary = fc.tuple(fc.integer({ min: 3, max: 60 }), fc.integer({ min: 10, max: 170 }));
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(intervalsArbitrary, athleteArbitrary, cutArbitrary, seedArbitrary),
      async ([setup, athlete, [delaySec, cutSec], seed]) => {
        const harness = await createRecordingHarness(athlete, seed);
        await harness.startRowing(setup);
        await harness.advanceSeconds(delaySec);
        await harness.cutLink(cutSec);
        await rowToFinish(harness);

        const detail = await harness.getOnlyWorkout();
        expectPossibleValues(detail);
        expect(detail.workout.state).toBe('complete');
        expect(listWorkSplits(detail)).toHaveLength(
          harness.simulator.getErgState().workout.results.length,
        );
        harness.storage.close();
      },
    ),
    RUN_OPTIONS,
  );
});

test('truncated, repeated, reordered and random packets store no impossible value', async () => {
  let faultCount = 0;
  await fc.assert(
    fc.asyncProperty(
      setupArbitrary,
      athleteArbitrary,
      seedArbitrary,
      async (setup, athlete, seed) => {
        const harness = await createRecordingHarness(athlete, seed);
        await harness.startRowing(setup);
        await harness.advanceSeconds(3);
        harness.link.injectFaults(PACKET_FAULTS, 0.3);
        await rowToFinish(harness);

        const detail = await harness.getOnlyWorkout();
        expectPossibleValues(detail);
        expect(detail.workout).toMatchObject(getMonitorTotals(harness.simulator));
        faultCount += harness.link.getFaultCount();
        harness.storage.close();
      },
    ),
    RUN_OPTIONS,
  );
  expect(faultCount).toBeGreaterThanOrEqual(RUN_COUNT * MIN_FAULTY_PACKETS_PER_RUN);
});

test('a stop at any point of a recording loses at most 1 s of samples', async () => {
  const stopArbitrary = fc.tuple(fc.integer({ min: 4, max: 60 }), fc.integer({ min: 0, max: 30 }));
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(setupArbitrary, athleteArbitrary, stopArbitrary, seedArbitrary),
      async ([setup, athlete, [delaySec, statementCount], seed]) => {
        const harness = await createRecordingHarness(athlete, seed);
        let recordedUntilSec = 0;
        harness.live.subscribe(({ charts }) => {
          recordedUntilSec = charts.hr.at(-1)?.x ?? recordedUntilSec;
        });
        await harness.startRowing(setup);
        await harness.advanceSeconds(delaySec);
        void harness.database.stopAfter(statementCount).then(harness.forceQuit);
        await harness.advanceSeconds(10);
        harness.forceQuit();
        harness.simulator.update({ isLinkUp: false });
        await harness.launch();

        const detail = await harness.getOnlyWorkout();
        const storedTenths = detail.samples[detail.samples.length - 1].offsetTenths;
        const unstoredTenths = Math.round(recordedUntilSec * 10) - storedTenths;
        expectPossibleValues(detail);
        // The row that was being written is up to a second after the last stored one.
        expect(unstoredTenths).toBeLessThanOrEqual(10);
        expect(await harness.storage.executeQuery('PRAGMA foreign_key_check')).toEqual([]);
        harness.storage.close();
      },
    ),
    RUN_OPTIONS,
  );
});

test('a disk that is full for any part of a workout loses nothing once space returns', async () => {
  const periodArbitrary = fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 200 }));
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(setupArbitrary, athleteArbitrary, periodArbitrary, seedArbitrary),
      async ([setup, athlete, [delaySec, fullSec], seed]) => {
        async function record(isDiskFull: boolean) {
          const harness = await createRecordingHarness(athlete, seed);
          await harness.startRowing(setup);
          await harness.advanceSeconds(delaySec);
          harness.database.setDiskFull(isDiskFull);
          await harness.advanceSeconds(fullSec);
          harness.database.setDiskFull(false);
          await rowToFinish(harness);
          const { workout, splits, samples } = await harness.getOnlyWorkout();
          harness.storage.close();
          return { workout: { ...workout, id: null, updatedAt: null }, splits, samples };
        }

        expect(await record(true)).toEqual(await record(false));
      },
    ),
    { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_COUNT / 4) },
  );
});

test('a change of the clock or the time zone in mid-workout affects no duration', async () => {
  const dayMs = 86_400_000;
  const changeArbitrary = fc.tuple(
    fc.integer({ min: 3, max: 15 }),
    fc.integer({ min: -400 * dayMs, max: 400 * dayMs }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(setupArbitrary, athleteArbitrary, changeArbitrary, seedArbitrary),
      async ([setup, athlete, [delaySec, shiftMs], seed]) => {
        async function record(isClockChanged: boolean) {
          const harness = await createRecordingHarness(athlete, seed);
          await harness.startRowing(setup);
          await harness.advanceSeconds(delaySec);
          if (isClockChanged) {
            harness.clock.setEpochMs(harness.clock.getEpochMs() + shiftMs);
            harness.clock.setTimeZone('Asia/Tokyo', 540);
          }
          await rowToFinish(harness);
          const { workout, splits, samples } = await harness.getOnlyWorkout();
          harness.storage.close();
          return { workout: { ...workout, id: null, updatedAt: null }, splits, samples };
        }

        expect(await record(true)).toEqual(await record(false));
      },
    ),
    { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_COUNT / 4) },
  );
});
