import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getLocalDate } from '../../src/domain/localTime';
import type { Sample, WorkoutDetail } from '../../src/domain/workout';
import {
  ApiError,
  type ChangePage,
  type MatchQuery,
  type ResultDetail,
  type ResultSummary,
  type ResultUpload,
  type StrokesReceipt,
  type StrokesUpload,
} from '../../src/services/logbook/ApiClient';
import { isUploadable } from '../../src/services/logbook/uploadWorkout';
import { createEmitter, type Unsubscribe } from '../../src/utils/emitter';

/** Small, so that a few results span several pages. */
const PAGE_SIZE = 4;

/** One account's results in the fake logbook. */
export interface FakeResults {
  findResults(query: MatchQuery): ResultSummary[];
  createResult(upload: ResultUpload): ResultSummary;
  updateResult(id: string, upload: ResultUpload): ResultSummary;
  storeStrokes(id: string, part: StrokesUpload): StrokesReceipt;
  listChanges(cursor: number): ChangePage;
  getResult(id: string): ResultDetail;
  deleteResult(id: string): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Stores or updates a workout as another phone would; returns the remote id. */
  storeDetail(detail: WorkoutDetail): string;
  listDetails(): WorkoutDetail[];
}

function buildSummary({ id, workout, sampleCount, samplesUpdatedAt }: ResultDetail): ResultSummary {
  return { id, workout, sampleCount, samplesUpdatedAt };
}

export function createFakeResults(): FakeResults {
  const resultsById = new Map<string, ResultDetail & { changeNumber: number }>();
  const partialSeries = new Map<string, Sample[]>();
  const changes = createEmitter();
  let changeNumber = 0;

  function storeResult(result: ResultDetail): ResultSummary {
    resultsById.set(result.id, { ...result, changeNumber: ++changeNumber });
    changes.emit();
    return buildSummary(result);
  }

  function getResult(id: string): ResultDetail {
    const result = resultsById.get(id);
    if (!result) {
      throw new ApiError('notFound');
    }
    return result;
  }

  function createResult(upload: ResultUpload): ResultSummary {
    const existing = [...resultsById.values()].find(
      other => other.workout.id === upload.workout.id,
    );
    const emptySeries = { samples: [], sampleCount: 0, samplesUpdatedAt: null };
    return existing
      ? buildSummary(existing)
      : storeResult({ ...upload, ...emptySeries, id: randomUUID() });
  }

  function updateResult(id: string, { workout, splits }: ResultUpload): ResultSummary {
    const result = getResult(id);
    const isChanged = !isDeepStrictEqual([workout, splits], [result.workout, result.splits]);
    return isChanged && workout.updatedAt >= result.workout.updatedAt
      ? storeResult({ ...result, workout, splits })
      : buildSummary(result);
  }

  function storeStrokes(id: string, part: StrokesUpload): StrokesReceipt {
    const { updatedAt, totalCount, startIndex } = part;
    const result = getResult(id);
    const storedAt = result.samplesUpdatedAt ?? '';
    if (updatedAt < storedAt || (updatedAt === storedAt && totalCount <= result.sampleCount)) {
      return { nextIndex: totalCount, result: buildSummary(result) };
    }
    const seriesKey = [id, updatedAt, totalCount].join();
    const received = partialSeries.get(seriesKey) ?? [];
    if (startIndex > received.length) {
      throw new ApiError('server', `startIndex is ${startIndex}; expected ${received.length}`);
    }
    const samples = [...received, ...part.samples.slice(received.length - startIndex)];
    partialSeries.set(seriesKey, samples);
    if (samples.length === totalCount) {
      storeResult({ ...result, samples, sampleCount: totalCount, samplesUpdatedAt: updatedAt });
    }
    return { nextIndex: samples.length, result: buildSummary(getResult(id)) };
  }

  return {
    createResult,
    updateResult,
    storeStrokes,
    getResult,
    subscribe: changes.subscribe,
    deleteResult: id => resultsById.delete(id),
    findResults: ({ date, machine, distance, time }) =>
      [...resultsById.values()]
        .filter(({ workout }) => getLocalDate(workout) === date && workout.machineType === machine)
        .filter(({ workout }) => Math.abs(workout.distanceM - distance) <= 1)
        .filter(({ workout }) => Math.abs(workout.totalTimeTenths - time) <= 10)
        .map(buildSummary),
    listChanges: cursor => {
      const changed = [...resultsById.values()]
        .filter(result => result.changeNumber > cursor)
        .sort((first, second) => first.changeNumber - second.changeNumber);
      const page = changed.slice(0, PAGE_SIZE);
      return {
        results: page.map(buildSummary),
        cursor: page.at(-1)?.changeNumber ?? cursor,
        hasMore: changed.length > PAGE_SIZE,
        totalCount: resultsById.size,
      };
    },
    storeDetail: detail => {
      if (!isUploadable(detail)) {
        throw new Error(`Workout ${detail.workout.id} is a demo or is being recorded`);
      }
      const { workout, samples } = detail;
      const { id } = updateResult(createResult(detail).id, detail);
      if (samples.length > 0) {
        const { updatedAt } = workout;
        storeStrokes(id, { updatedAt, totalCount: samples.length, startIndex: 0, samples });
      }
      return id;
    },
    listDetails: () =>
      [...resultsById.values()].map(({ workout, splits, samples }) => ({
        workout,
        splits,
        samples,
      })),
  };
}
