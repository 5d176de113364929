import type { UseQueryResult } from '@tanstack/react-query';
import { getWorkoutWithSplits, type WorkoutWithSplits } from '../../../db/history';
import { getSamples } from '../../../db/samples';
import type { Sample, Workout } from '../../../domain/workout';
import { useDatabaseQuery } from '../../../stores/useDatabaseQuery';

export function useWorkoutQuery(workoutId: string): UseQueryResult<WorkoutWithSplits | null> {
  return useDatabaseQuery(['workoutWithSplits', workoutId], database =>
    getWorkoutWithSplits(database, workoutId),
  );
}

/** Samples are read again only when their count changes, and not after a rename or a sync. */
export function useSamplesQuery({ id, sampleCount }: Workout): UseQueryResult<Sample[]> {
  return useDatabaseQuery(['samples', id, sampleCount], database => getSamples(database, id), {
    staleTime: 'static',
  });
}
