import { createStore, type StoreApi } from 'zustand';
import type { Exercise, Goal } from '../domain/exercise';
import { INITIAL_LIVE_STATE, type LiveState } from '../services/recording/LiveState';
import type { ConnectionStore } from './connectionStore';
import type { StoreDependencies } from './StoreDependencies';

export interface LiveStore extends StoreApi<LiveState> {
  /** Applies `exercise` to the next workout, if the monitor's workout is that exercise. */
  armExercise(exercise: Exercise): void;
  /** Ends the workout here and on the monitor. Resolves to its id, or null if none was saved. */
  endWorkout(): Promise<string | null>;
  /** Sets the step of `splits` in a continuous workout. */
  setSplitStep(step: Goal): void;
  /** Resets the finished, recovered and reopened workout ids once they have been acted on. */
  clearWorkoutNotices(): void;
  dispose(): void;
}

export async function createLiveStore(
  _dependencies: StoreDependencies,
  _connection: ConnectionStore,
): Promise<LiveStore> {
  const store = createStore<LiveState>(() => INITIAL_LIVE_STATE);
  return {
    ...store,
    armExercise: exercise => store.setState({ exercise }),
    endWorkout: async () => null,
    setSplitStep: () => undefined,
    clearWorkoutNotices: () =>
      store.setState({
        finishedWorkoutId: null,
        recoveredWorkoutId: null,
        reopenedWorkoutId: null,
      }),
    dispose: () => undefined,
  };
}
