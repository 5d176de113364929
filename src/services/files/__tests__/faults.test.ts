import fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser';
import { createMigratedDatabase } from '../../../../dev/node/nodeDatabase';
import { buildDetail } from '../../../../test/builders';
import { createFaultyDatabase } from '../../../../test/faults/faultyDatabase';
import { getFaultRunCount, getFaultTimeoutMs } from '../../../../test/faults/runCount';
import {
  buildLogbookFit,
  buildLogbookTcx,
  buildSeasonCsv,
  buildStrokeCsv,
} from '../../../../test/fileBuilders';
import {
  exportWorkout,
  FileTestPhone,
  parseWorkout,
} from '../../../../test/harnesses/FileTestPhone';
import type { WorkoutDetail } from '../../../domain/workout';
import { workoutDetailSchema } from '../../../domain/workoutSchema';
import { FileError } from '../FileError';

const MUTATION_RUN_COUNT = getFaultRunCount(150);
const STOP_RUN_COUNT = getFaultRunCount(8);
const SEED = 6;

const START = '2024-04-30T06:00:00.000Z';
const LAPS = [
  { seconds: 15, metres: 60, hr: 140 },
  { seconds: 9, metres: 20, isRest: true },
  { seconds: 15, metres: 62, hr: 150 },
];
const SHORT_WORKOUT = { distanceM: 20, totalTimeTenths: 50, avgHr: 140 };

const TOKENS = [
  '',
  '0',
  '-1',
  '9',
  '99999999999',
  '1e308',
  'NaN',
  '.',
  ',',
  ';',
  '"',
  '\n',
  '<',
  '\0',
];
const mutationsArbitrary = fc.array(
  fc.record({
    position: fc.nat(),
    deleteCount: fc.oneof(fc.nat(2), fc.nat(200)),
    inserted: fc.oneof(
      fc.constantFrom(...TOKENS).map(token => new Uint8Array(Buffer.from(token))),
      fc.uint8Array({ maxLength: 2 }),
    ),
    isOverwrite: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);
type Mutations = typeof mutationsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function mutateContent(content: string | Uint8Array, mutations: Mutations): Buffer {
  return mutations.reduce((bytes, { position, deleteCount, inserted, isOverwrite }) => {
    const start = position % (bytes.length + 1);
    const end = start + (isOverwrite ? inserted.length : deleteCount);
    return Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(end)]);
  }, Buffer.from(content));
}

/** Repairs a FIT file's length and checksums, so that a mutation reaches the message decoder. */
function repairFitChecksums(bytes: Buffer): Buffer {
  if (bytes.toString('latin1', 8, 12) === '.FIT' && bytes.length >= 16) {
    bytes.writeUInt32LE(bytes.length - 16, 4);
    bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, 12)), 12);
    bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
  }
  return bytes;
}

/** A refusal with a named cause is a correct outcome; any other error is a crash. */
async function runUnlessRefused<Result>(task: Promise<Result>): Promise<Result | null> {
  try {
    return await task;
  } catch (error) {
    if (error instanceof FileError) {
      return null;
    }
    throw error;
  }
}

function expectPossibleWorkout(detail: WorkoutDetail) {
  const { workout, samples } = workoutDetailSchema.parse(detail);
  expect(workout.distanceM).toBeGreaterThan(0);
  expect((workout.distanceM * 10) / workout.totalTimeTenths).toBeLessThanOrEqual(25);
  for (const field of ['offsetTenths', 'elapsedTenths', 'distanceDm'] as const) {
    const values = samples.map(sample => sample[field]);
    expect(values).toEqual([...values].sort((first, second) => first - second));
  }
}

async function createClearablePhone() {
  const phone = await FileTestPhone.create();
  return {
    phone,
    clearPhone: () => phone.database.executeBatch([{ sql: 'DELETE FROM workouts' }]),
  };
}

describe('a mutated file is refused with a cause, or stored with possible values', () => {
  const buildTcx = async () => buildLogbookTcx(START, LAPS);

  it.each([
    ['season CSV', async () => buildSeasonCsv([{}, { Type: 'BikeErg' }, { 'Rest Distance': '9' }])],
    ['history CSV', async () => (await FileTestPhone.create([buildDetail()])).exportHistory()],
    ['Logbook stroke CSV', async () => buildStrokeCsv(LAPS)],
    ['own stroke CSV', async () => exportWorkout(await parseWorkout(await buildTcx()), 'csv')],
    ['TCX', buildTcx],
    ['Logbook FIT', async () => buildLogbookFit(START, LAPS)],
    ['own FIT', async () => exportWorkout(await parseWorkout(await buildTcx()), 'fit')],
  ])(
    '%s',
    async (_format, buildContent) => {
      const content = await buildContent();
      const { phone, clearPhone } = await createClearablePhone();
      const property = fc.asyncProperty(mutationsArbitrary, async mutations => {
        const mutated = repairFitChecksums(mutateContent(content, mutations));

        const result = await runUnlessRefused(
          phone.importFile(mutated, { localDate: '2024-04-30' }),
        );

        expect(result?.status ?? 'stored').toBe('stored');
        (await phone.listDetails()).forEach(expectPossibleWorkout);
      });

      await fc.assert(property.beforeEach(clearPhone), { seed: SEED, numRuns: MUTATION_RUN_COUNT });
    },
    getFaultTimeoutMs(MUTATION_RUN_COUNT),
  );

  it(
    'backup',
    async () => {
      const source = await FileTestPhone.create([
        buildDetail(SHORT_WORKOUT),
        buildDetail(SHORT_WORKOUT),
      ]);
      const content = await source.saveBackup();
      const { phone, clearPhone } = await createClearablePhone();
      const property = fc.asyncProperty(mutationsArbitrary, async mutations => {
        const counts = await runUnlessRefused(
          phone.restoreBackup(mutateContent(content, mutations)),
        );

        const details = await phone.listDetails();
        expect(details).toHaveLength(counts === null ? 0 : 2);
        details.forEach(detail => workoutDetailSchema.parse(detail));
      });

      await fc.assert(property.beforeEach(clearPhone), { seed: SEED, numRuns: MUTATION_RUN_COUNT });
    },
    getFaultTimeoutMs(MUTATION_RUN_COUNT),
  );
});

/** Stops the app at a random statement of `operate`, and runs `verify` after the restart. */
async function assertAfterEachStop(
  operate: (phone: FileTestPhone) => Promise<unknown>,
  verify: (restartedPhone: FileTestPhone) => Promise<void>,
) {
  const reference = createFaultyDatabase(await createMigratedDatabase());
  await operate(new FileTestPhone(reference));
  const stopIndexes = fc.noBias(fc.nat(reference.getStatementCount() - 1));
  const property = fc.asyncProperty(stopIndexes, async stopIndex => {
    const database = await createMigratedDatabase();
    const faultyDatabase = createFaultyDatabase(database);
    const stop = faultyDatabase.stopAfter(stopIndex);
    void operate(new FileTestPhone(faultyDatabase));
    await stop;
    await verify(new FileTestPhone(database));
    database.close();
  });
  await fc.assert(property, { seed: SEED, numRuns: STOP_RUN_COUNT });
}

describe('a stop at a random point', () => {
  it.each([
    ['season CSV', buildSeasonCsv(Array.from({ length: 20 }, () => ({})))],
    ['TCX', buildLogbookTcx(START, LAPS)],
  ])(
    'of a %s import stores nothing',
    (_format, content) =>
      assertAfterEachStop(
        phone => phone.importFile(content),
        async phone => expect(await phone.listDetails()).toEqual([]),
      ),
    getFaultTimeoutMs(STOP_RUN_COUNT),
  );

  it(
    'of a restore leaves only whole workouts, and a second restore completes it',
    async () => {
      const source = await FileTestPhone.create(
        Array.from({ length: 120 }, () => buildDetail(SHORT_WORKOUT)),
      );
      const expected = await source.listDetails();
      const expectedById = new Map(expected.map(detail => [detail.workout.id, detail]));
      const content = await source.saveBackup();

      await assertAfterEachStop(
        phone => phone.restoreBackup(content),
        async phone => {
          const partial = await phone.listDetails();
          expect(partial).toEqual(partial.map(({ workout }) => expectedById.get(workout.id)));
          await phone.restoreBackup(content);
          expect(await phone.listDetails()).toEqual(expected);
        },
      );
    },
    getFaultTimeoutMs(STOP_RUN_COUNT),
  );
});

it('an import onto a full disk is reported as failed and stores nothing', async () => {
  const database = createFaultyDatabase(await createMigratedDatabase());
  const phone = new FileTestPhone(database);
  database.setDiskFull(true);

  expect((await phone.importFile(buildSeasonCsv([{}, {}]))).status).toBe('failed');
  expect(await phone.listDetails()).toEqual([]);
});
