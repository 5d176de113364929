import { createStore, type StoreApi } from 'zustand';
import type { Exercise, Goal } from '../domain/exercise';
import { createCuePlayer } from '../services/audio/cuePlayer';
import type { ConnectionEvent } from '../services/monitor/connectionTypes';
import { createBackgroundActivity } from '../services/recording/backgroundActivity';
import { INITIAL_LIVE_STATE, type LiveState } from '../services/recording/LiveState';
import { buildLiveView } from '../services/recording/liveView';
import {
  createRecorder,
  type RecorderNotice,
  type RecorderSnapshot,
} from '../services/recording/recorder';
import type { Services } from '../services/Services';
import type { ConnectionStore } from './connectionStore';
import type { StoreDependencies } from './StoreDependencies';

const DEFAULT_SPLIT_STEP: Goal = { type: 'distance', value: 500 };

export interface LiveStore extends StoreApi<LiveState> {
  /** Applies `exercise` to the next workout, if the monitor's workout is that exercise. */
  armExercise(exercise: Exercise): void;
  /** While true, a workout can start and be recorded with the phone locked. */
  setAwaitingWorkout(isAwaiting: boolean): void;
  /** Ends the workout here and on the monitor. Resolves to its id, or null if none was saved. */
  endWorkout(): Promise<string | null>;
  /** Sets the step of `splits` in a continuous workout. */
  setSplitStep(step: Goal): void;
  /** Resets the finished, recovered and reopened workout ids once they have been acted on. */
  clearWorkoutNotices(): void;
  dispose(): void;
}

interface LiveDependencies extends Omit<StoreDependencies, 'services'> {
  services: Pick<Services, 'clock' | 'audioPlayer' | 'haptics' | 'backgroundService'>;
}

/** Records what `connection` delivers, plays its cues and publishes it for display. */
export async function createLiveStore(
  { services, database, settings, i18n }: LiveDependencies,
  connection: ConnectionStore,
): Promise<LiveStore> {
  const { clock, audioPlayer, haptics } = services;
  const store = createStore<LiveState>(() => INITIAL_LIVE_STATE);
  let splitStep = DEFAULT_SPLIT_STEP;

  function publish(snapshot: RecorderSnapshot, notice: RecorderNotice = {}): void {
    const previous = store.getState();
    const { isStatusOverdue, machineType } = connection.getState();
    const context = {
      nowMs: clock.getMonotonicMs(),
      zones: settings.getState(),
      splitStep,
      isStatusOverdue,
      machineType: machineType ?? previous.machineType,
    };
    const view = buildLiveView(snapshot, context, previous);
    const forceCurves = view.workoutId === previous.workoutId ? previous.forceCurves : null;
    store.setState({ ...view, forceCurves, ...notice });
  }

  const recorder = await createRecorder({
    database,
    clock,
    getZoneSettings: settings.getState,
    getSource: () => {
      const { monitor, isDemo } = connection.getState();
      return { monitorId: monitor?.id ?? '', isDemo };
    },
    onChange: publish,
  });

  function republish(): void {
    publish(recorder.getSnapshot());
  }

  function handleEvent(event: ConnectionEvent): void {
    if (event.type === 'forceCurve') {
      const previous = store.getState().forceCurves?.current ?? null;
      store.setState({ forceCurves: { current: event.forcesN, previous } });
    } else {
      recorder.handleEvent(event);
    }
  }

  const backgroundActivity = createBackgroundActivity(services.backgroundService, () => ({
    channelName: i18n.t('recording.noticeChannel'),
    title: i18n.t('recording.noticeTitle'),
    body: i18n.t('recording.noticeBody'),
  }));
  const isZoneBeepEnabled = (): boolean => settings.getState().zoneBeep;
  const subscriptions = [
    store.subscribe(createCuePlayer({ audioPlayer, haptics, clock, isZoneBeepEnabled })),
    store.subscribe(backgroundActivity.update),
    settings.subscribe(republish),
    connection.subscribeToEvents(handleEvent),
    connection.subscribe(({ isStatusOverdue }) => isStatusOverdue && republish()),
  ];

  return {
    ...store,
    armExercise: recorder.armExercise,
    setAwaitingWorkout: backgroundActivity.setAwaitingWorkout,
    endWorkout: () => recorder.endWorkout(connection.terminateWorkout()),
    setSplitStep: step => {
      splitStep = step;
      republish();
    },
    clearWorkoutNotices: () =>
      store.setState({
        finishedWorkoutId: null,
        recoveredWorkoutId: null,
        reopenedWorkoutId: null,
      }),
    dispose: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      recorder.dispose();
      backgroundActivity.stop();
    },
  };
}
