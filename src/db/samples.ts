import type { Sample } from '../domain/workout';
import { JSON_ROWS, selectJsonColumns } from './jsonRows';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { WORKOUT_ROW_ID } from './workoutRow';

// Samples cross into and out of SQLite as one JSON text, which costs far less than a native call
// or a row object for each of the 20,000 samples of a long workout.

const COLUMNS = [
  'offset_tenths',
  'elapsed_tenths',
  'distance_dm',
  'interval_index',
  'is_rest',
  'is_stroke',
  'pace_500_tenths',
  'watts',
  'spm',
  'hr',
  'ghost_gap_dm',
];

type Reading = number | null;
/** The values of `COLUMNS`, in that order. */
type SampleTuple = [number, number, number, number, number, number, ...Reading[]];

const INSERT_SAMPLES = `INSERT OR REPLACE INTO samples
  (workout_row_id, sample_index, ${COLUMNS.join(', ')})
  SELECT ${WORKOUT_ROW_ID}, ? + key, ${selectJsonColumns(COLUMNS.length)}
  FROM ${JSON_ROWS}`;

function encodeSample(sample: Sample): SampleTuple {
  return [
    sample.offsetTenths,
    sample.elapsedTenths,
    sample.distanceDm,
    sample.intervalIndex,
    Number(sample.isRest),
    Number(sample.isStroke),
    sample.pace500Tenths,
    sample.watts,
    sample.spm,
    sample.hr,
    sample.ghostGapDm,
  ];
}

function decodeSample(tuple: SampleTuple): Sample {
  return {
    offsetTenths: tuple[0],
    elapsedTenths: tuple[1],
    distanceDm: tuple[2],
    intervalIndex: tuple[3],
    isRest: tuple[4] === 1,
    isStroke: tuple[5] === 1,
    pace500Tenths: tuple[6],
    watts: tuple[7],
    spm: tuple[8],
    hr: tuple[9],
    ghostGapDm: tuple[10],
  };
}

/** Stores `samples` from `firstIndex` on. Repeating the statement changes nothing. */
export function buildInsertSamples(
  workoutId: string,
  firstIndex: number,
  samples: readonly Sample[],
): SqlStatement {
  return {
    sql: INSERT_SAMPLES,
    params: [workoutId, firstIndex, JSON.stringify(samples.map(encodeSample))],
  };
}

export function buildDeleteSamples(workoutId: string): SqlStatement {
  return {
    sql: `DELETE FROM samples WHERE workout_row_id = ${WORKOUT_ROW_ID}`,
    params: [workoutId],
  };
}

export async function getSamples(database: SqlDatabase, workoutId: string): Promise<Sample[]> {
  const [{ json }] = await database.executeQuery<{ json: string }>(
    `SELECT json_group_array(json_array(${COLUMNS.join(', ')})) AS json
      FROM (SELECT * FROM samples WHERE workout_row_id = ${WORKOUT_ROW_ID} ORDER BY sample_index)`,
    [workoutId],
  );
  const tuples: SampleTuple[] = JSON.parse(json);
  return tuples.map(decodeSample);
}
