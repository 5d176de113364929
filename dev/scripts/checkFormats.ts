import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { sum } from 'd3-array';
import FitParser from 'fit-file-parser';
import type { WorkoutDetail } from '../../src/domain/workout';
import { workoutDetailSchema } from '../../src/domain/workoutSchema';
import { createCheckpoint } from '../../src/services/files/checkpoint';
import { createWorkoutFile, EXPORT_FORMATS } from '../../src/services/files/export/outgoingFiles';
import { systemClock } from '../../src/services/platform/Clock';
import { runScript } from '../node/commandLine';
import { loadFile } from '../node/loadFile';
import { collectFileContent } from '../node/memoryFiles';
import { createMigratedDatabase } from '../node/nodeDatabase';

const USAGE = 'Usage: tsx dev/scripts/checkFormats.ts DIRECTORY (with samples/ and the .xsd files)';

type Totals = [workoutCount: number, workMetres: number, workTenths: number];

/** From the samples' README. A stroke file of several blocks has the sum of their last rows. */
const EXPECTED_TOTALS: Partial<Record<string, Totals>> = {
  'season_legacy_rower.csv': [308, 531_061, 1_327_136],
  'season_legacy_calorie_intervals.csv': [157, 261_385, 636_499],
  'season_legacy_rower_bike.csv': [109, 523_461, 1_186_032],
  'season_current_rower_bike.csv': [90, 451_049, 942_589],
  'season_current_rower_bike_ski.csv': [149, 850_930, 1_887_101],
  'season_current_header_only.csv': [0, 0, 0],
  'rower_4x4min.csv': [1, 5930, 16_409],
  'rower_10000m.csv': [1, 9995, 25_504],
  'rower_30min.csv': [1, 7584, 17_986],
  'ergdata_six_column.csv': [1, 1992, 5239],
  'rower_4x4min.tcx': [1, 3799, 9600],
  'rower_10000m.tcx': [1, 10_000, 25_517],
  'rower_8x500m.tcx': [1, 4000, 15_468],
  'rower_3x100s.tcx': [1, 1111, 3000],
  'rower_21097m.tcx': [1, 21_097, 65_331],
  'rower_761m_cadence_outlier.tcx': [1, 761, 2749],
  'rower_4x4min.fit': [1, 3799, 9600],
  'rower_10000m.fit': [1, 10_000, 25_517],
};

/** Garmin's schemas, by namespace. Extensions are checked only if both are loaded together. */
const SCHEMA_FILES = {
  'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2': 'TrainingCenterDatabasev2.xsd',
  'http://www.garmin.com/xmlschemas/ActivityExtension/v2': 'ActivityExtensionv2.xsd',
};

async function loadDetails(path: string): Promise<WorkoutDetail[]> {
  const database = await createMigratedDatabase();
  try {
    return (await loadFile(path, database)).details;
  } finally {
    database.close();
  }
}

function computeTotals(details: WorkoutDetail[]): Totals {
  return [
    details.length,
    sum(details, ({ workout }) => workout.distanceM),
    sum(details, ({ workout }) => workout.totalTimeTenths),
  ];
}

async function writeCombinedSchema(formatsDirectory: string, schemaPath: string): Promise<void> {
  const imports = Object.entries(SCHEMA_FILES).map(([namespace, fileName]) => {
    const location = pathToFileURL(resolve(formatsDirectory, fileName));
    return `<import namespace="${namespace}" schemaLocation="${location}"/>`;
  });
  await writeFile(
    schemaPath,
    `<schema xmlns="http://www.w3.org/2001/XMLSchema">${imports.join('')}</schema>`,
  );
}

/** Reads the file with a library other than the one that wrote it, without the app's importer. */
async function checkFitTotals(content: Buffer, { workout }: WorkoutDetail): Promise<void> {
  const fit = await new FitParser({ force: false, strict: true }).parseAsync(
    new Uint8Array(content).buffer,
  );
  const workLaps = fit.laps?.filter(lap => lap.intensity !== 'rest') ?? [];
  const workTenths = sum(workLaps, lap => Math.round((lap.total_timer_time ?? 0) * 10));
  assert.equal(
    sum(workLaps, lap => lap.total_distance),
    workout.distanceM,
  );
  assert.equal(workTenths, workout.totalTimeTenths);
  assert.equal(fit.records?.[0].distance, 0);
  assert.equal(fit.records?.at(-1)?.distance, fit.sessions?.[0].total_distance);
}

async function checkExports(
  detail: WorkoutDetail,
  schemaPath: string,
  outputDirectory: string,
): Promise<void> {
  for (const format of EXPORT_FORMATS) {
    const file = createWorkoutFile(detail, format, createCheckpoint(systemClock));
    const content = await collectFileContent(file);
    const path = join(outputDirectory, file.name);
    await writeFile(path, content);
    if (format === 'tcx') {
      execFileSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, path], {
        stdio: 'pipe',
      });
    } else if (format === 'fit') {
      await checkFitTotals(content, detail);
    }
    assert.deepEqual(computeTotals(await loadDetails(path)), computeTotals([detail]), format);
  }
}

async function checkFormats([formatsDirectory]: string[]): Promise<void> {
  assert.ok(formatsDirectory, USAGE);
  const samplesDirectory = join(formatsDirectory, 'samples');
  const names = (await readdir(samplesDirectory)).filter(name => /\.(csv|tcx|fit)$/.test(name));
  assert.ok(names.length > 0, `${samplesDirectory} has no CSV, TCX or FIT file`);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'splitline-formats-'));
  const schemaPath = join(outputDirectory, 'combined.xsd');
  await writeCombinedSchema(formatsDirectory, schemaPath);

  for (const name of names) {
    try {
      const details = await loadDetails(join(samplesDirectory, name));
      const totals = computeTotals(details);
      const expectedTotals = EXPECTED_TOTALS[name];
      if (expectedTotals !== undefined) {
        assert.deepEqual(totals, expectedTotals);
      }
      details.forEach(detail => workoutDetailSchema.parse(detail));
      // The first row of a season file covers the export of a workout without samples.
      for (const detail of details.slice(0, 1)) {
        // A comment with markup and a control character must leave the XML valid.
        const workout = { ...detail.workout, note: 'Drag <120> & "steady"\u001b' };
        await checkExports({ ...detail, workout }, schemaPath, outputDirectory);
      }
      const remark = expectedTotals === undefined ? ' (no expected totals)' : '';
      console.log(`ok    ${name}: ${totals[0]} x, ${totals[1]} m, ${totals[2] / 10} s${remark}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await rm(outputDirectory, { recursive: true });
}

runScript(checkFormats);
