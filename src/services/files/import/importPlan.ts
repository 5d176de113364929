import { rollup } from 'd3-array';
import type { KnownWorkout } from '../../../db/knownWorkouts';
import type { WorkoutDetail } from '../../../domain/workout';
import type { Clock } from '../../platform/Clock';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import {
  convertToKnown,
  createWorkoutIndex,
  filterNearMatches,
  fitsStrokeTotals,
  haveDistinctLogbookIds,
  isPossibleMatch,
  type WorkoutIndex,
} from './matching';
import { canEnrich, projectEnrichment } from './merge';
import { applyOrigin } from './origin';
import type { FileOrigin, ParsedFile } from './ParsedFile';

/** The answer that a workout is none of its candidates. */
export const DISTINCT_WORKOUT = 'distinct';

export interface FileAnswers extends FileOrigin {
  /** For the id of an incoming workout, the id of the candidate that it is, or `DISTINCT_WORKOUT`. */
  matches?: Partial<Record<string, string>>;
}

export interface PlannedWorkout {
  detail: WorkoutDetail;
  /** `enrich` adds to the stored `target`; `skip` means that `target` has it all already. */
  action: 'add' | 'enrich' | 'skip' | 'undecided';
  target: KnownWorkout | null;
  /** The stored workouts among which the user chooses; empty if the match is unambiguous. */
  candidates: KnownWorkout[];
}

export interface FilePlan {
  workouts: PlannedWorkout[];
  /** What the preview asks about the file itself. */
  question: ParsedFile['missing'];
  /** False while an answer is missing; such a file is not imported. */
  isReady: boolean;
}

export interface AnsweredFile {
  parsed: ParsedFile;
  answers: FileAnswers;
}

interface PlanContext {
  clock: Clock;
  checkpoint: Checkpoint;
}

interface Match {
  target: KnownWorkout | null;
  candidates: KnownWorkout[];
}

function isDateMissing({ parsed, answers }: AnsweredFile): boolean {
  const hasDate = answers.localDate !== undefined || answers.startEpochMs !== undefined;
  return parsed.missing === 'machineAndDate' && !hasDate;
}

/** Returns the stored workouts that `incoming` cannot be told from by id or machine. */
function listComparable(
  incoming: KnownWorkout,
  file: AnsweredFile,
  index: WorkoutIndex,
): KnownWorkout[] {
  const isRowerOrSki = file.parsed.missing !== 'nothing' && !file.answers.machineType;
  return (isDateMissing(file) ? [] : index.listNearby(incoming)).filter(
    known =>
      !haveDistinctLogbookIds(known, incoming) &&
      (isRowerOrSki ? known.machineType !== 'bike' : known.machineType === incoming.machineType),
  );
}

/** A stroke file that was added to a workout earlier is recognised without its date. */
function listEarlierMerges(incoming: KnownWorkout, index: WorkoutIndex): KnownWorkout[] {
  return index
    .listAll()
    .filter(
      known =>
        known.sampleCount === incoming.sampleCount &&
        known.source !== 'strokeCsv' &&
        !haveDistinctLogbookIds(known, incoming) &&
        fitsStrokeTotals(incoming, known),
    );
}

/** A stored workout is the certain match of at most one workout of a file. */
async function matchWorkouts(
  incomings: KnownWorkout[],
  file: AnsweredFile,
  index: WorkoutIndex,
  checkpoint: Checkpoint,
): Promise<Match[]> {
  const identicals = incomings.map(index.findIdentical);
  const claimedIds = new Set(identicals.map(known => known?.id));
  const isUnclaimed = (known: KnownWorkout): boolean => !claimedIds.has(known.id);

  const comparables = await mapInSlices(incomings, checkpoint, (incoming, rowIndex) =>
    identicals[rowIndex] ? [] : listComparable(incoming, file, index).filter(isUnclaimed),
  );
  const nearMatches = await mapInSlices(incomings, checkpoint, (incoming, rowIndex) =>
    filterNearMatches(incoming, comparables[rowIndex]),
  );
  const claimCounts = rollup(
    nearMatches.flat(),
    claims => claims.length,
    known => known.id,
  );
  const targets = nearMatches.map(
    (matches, rowIndex) =>
      identicals[rowIndex] ??
      (matches.length === 1 && claimCounts.get(matches[0].id) === 1 ? matches[0] : null),
  );
  targets.forEach(target => claimedIds.add(target?.id));

  return mapInSlices(incomings, checkpoint, (incoming, rowIndex) => {
    const target = targets[rowIndex];
    if (target !== null) {
      return { target, candidates: [] };
    }
    const candidates = new Set([
      ...nearMatches[rowIndex],
      ...comparables[rowIndex].filter(known => isPossibleMatch(incoming, known)),
      ...(file.parsed.missing === 'machineAndDate' ? listEarlierMerges(incoming, index) : []),
    ]);
    return { target, candidates: [...candidates].filter(isUnclaimed) };
  });
}

async function planFile(
  file: AnsweredFile,
  index: WorkoutIndex,
  { clock, checkpoint }: PlanContext,
): Promise<FilePlan> {
  const { parsed, answers } = file;
  const details = parsed.details.map(detail => applyOrigin(detail, parsed.missing, answers, clock));
  const incomings = await mapInSlices(details, checkpoint, convertToKnown);
  const matches = await matchWorkouts(incomings, file, index, checkpoint);
  const changes = new Map<string, KnownWorkout>();

  const workouts = await mapInSlices(details, checkpoint, (detail, rowIndex): PlannedWorkout => {
    const incoming = incomings[rowIndex];
    const { target: certainTarget, candidates } = matches[rowIndex];
    const answer = answers.matches?.[incoming.id];
    const stored = certainTarget ?? candidates.find(known => known.id === answer);
    // An earlier row of this file may have added or changed the same workout.
    const target = changes.get(stored?.id ?? incoming.id) ?? stored;

    if (target === undefined) {
      const isDecided = candidates.length === 0 || answer === DISTINCT_WORKOUT;
      const action = isDecided && !isDateMissing(file) ? 'add' : 'undecided';
      changes.set(incoming.id, incoming);
      return { detail, action, target: null, candidates };
    }
    if (!canEnrich(target, incoming)) {
      return { detail, action: 'skip', target, candidates };
    }
    changes.set(target.id, projectEnrichment(target, incoming));
    return { detail, action: 'enrich', target, candidates };
  });

  const isReady = workouts.every(({ action }) => action !== 'undecided');
  if (isReady) {
    await mapInSlices([...changes.values()], checkpoint, index.put);
  }
  const isIdentified = matches.every(({ target }) => target !== null);
  const wasAnswered = answers.machineType !== undefined || answers.localDate !== undefined;
  return { workouts, question: isIdentified && !wasAnswered ? 'nothing' : parsed.missing, isReady };
}

/** Decides what each workout adds to `stored` and to the files before it. */
export async function planImport(
  files: AnsweredFile[],
  stored: KnownWorkout[],
  context: PlanContext,
): Promise<FilePlan[]> {
  const index = createWorkoutIndex([]);
  await mapInSlices(stored, context.checkpoint, index.put);
  const plans: FilePlan[] = [];
  for (const file of files) {
    plans.push(await planFile(file, index, context));
  }
  return plans;
}

export type ActionCounts = Record<PlannedWorkout['action'], number>;

export function countActions(plans: FilePlan[]): ActionCounts {
  const counts = { add: 0, enrich: 0, skip: 0, undecided: 0 };
  for (const { action } of plans.flatMap(plan => plan.workouts)) {
    counts[action]++;
  }
  return counts;
}
