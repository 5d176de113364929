import { createManualClock, type ManualClock } from '../../dev/node/manualClock';
import { createMemoryStore } from '../../dev/node/memoryStore';
import { createMigratedDatabase, type NodeDatabase } from '../../dev/node/nodeDatabase';
import { createDemoMonitor } from '../../dev/simulator/createDemoMonitor';
import { createSimulator, type Simulator } from '../../dev/simulator/createSimulator';
import type { SetupInterval, WorkoutSetup } from '../../dev/simulator/program';
import type { SimulatorSettings } from '../../dev/simulator/settings';
import { observeWrites } from '../../src/db/SqlDatabase';
import { getWorkoutDetail } from '../../src/db/workoutDetails';
import { queryWorkouts } from '../../src/db/workouts';
import type { Exercise } from '../../src/domain/exercise';
import type { WorkoutDetail } from '../../src/domain/workout';
import { createI18n } from '../../src/i18n/createI18n';
import type { BackgroundService } from '../../src/services/platform/device';
import type { SoundName } from '../../src/services/platform/feedback';
import { createConnectionStore, type ConnectionStore } from '../../src/stores/connectionStore';
import { createLiveStore, type LiveStore } from '../../src/stores/liveStore';
import { createSettingsStore, type SettingsStore } from '../../src/stores/settingsStore';
import { createFaultyDatabase, type FaultyDatabase } from '../faults/faultyDatabase';
import { createFaultyLink, type FaultyLink } from '../faults/faultyLink';
import { SIMULATED_MONITOR } from './monitorHarness';

/** What one launch of the app consists of. */
interface Launch {
  database: FaultyDatabase;
  connection: ConnectionStore;
  live: LiveStore;
}

export interface RecordingHarness extends Launch {
  clock: ManualClock;
  simulator: Simulator;
  link: FaultyLink;
  settings: SettingsStore;
  /** The database without faults. */
  storage: NodeDatabase;
  sounds: SoundName[];
  hapticTypes: string[];
  backgroundService: jest.Mocked<BackgroundService>;
  advanceSeconds(durationSec: number): Promise<void>;
  /** Sets up `setup` on the monitor, or leaves it in Just Row, and starts rowing. */
  startRowing(setup?: WorkoutSetup): Promise<void>;
  /** Programs and arms `exercise`, as the start screen does. */
  loadExercise(exercise: Exercise): Promise<void>;
  /** Takes the link down for `durationSec`, then waits for the next attempt to reconnect. */
  cutLink(durationSec: number): Promise<void>;
  /** Stops the app without a further write. */
  forceQuit(): void;
  launch(): Promise<void>;
  listWorkouts(): Promise<WorkoutDetail[]>;
  /** Fails unless exactly one workout is stored. */
  getOnlyWorkout(): Promise<WorkoutDetail>;
}

/** 4 m/s from the first instant, so that a test can state its distances. */
const STEADY_ATHLETE: Partial<SimulatorSettings> = { paceSec: 125, isPaceExact: true };

/** The real connection and live stores on real SQLite, connected to the simulator. */
export async function createRecordingHarness(
  simulatorSettings: Partial<SimulatorSettings> = {},
  seed: number = 1,
): Promise<RecordingHarness> {
  const clock = createManualClock();
  const simulator = createSimulator(clock, {
    settings: { ...STEADY_ATHLETE, ...simulatorSettings },
    seed,
  });
  const link = createFaultyLink(simulator.link, seed);
  const storage = await createMigratedDatabase();
  const settings = await createSettingsStore(createMemoryStore());
  const i18n = await createI18n('en');
  const sounds: SoundName[] = [];
  const hapticTypes: string[] = [];
  const services = {
    clock,
    monitorLink: link,
    createDemoMonitor,
    audioPlayer: { play: (name: SoundName) => sounds.push(name) },
    haptics: { trigger: (type: string) => hapticTypes.push(type) },
    backgroundService: { start: jest.fn(async _notice => {}), stop: jest.fn(async () => {}) },
  };

  async function createLaunch(): Promise<Launch> {
    const database = createFaultyDatabase(storage);
    const dependencies = { services, database: observeWrites(database), settings, i18n };
    const connection = await createConnectionStore(dependencies);
    return { database, connection, live: await createLiveStore(dependencies, connection) };
  }

  const harness: RecordingHarness = {
    ...(await createLaunch()),
    clock,
    simulator,
    link,
    settings,
    storage,
    sounds,
    hapticTypes,
    backgroundService: services.backgroundService,
    advanceSeconds: durationSec => clock.advance(durationSec * 1000),
    startRowing: async setup => {
      if (setup !== undefined) {
        simulator.setUpWorkout(setup);
        await clock.advance(2000);
      }
      simulator.startRowing();
    },
    loadExercise: async exercise => {
      await Promise.all([harness.connection.programExercise(exercise), clock.advance(5000)]);
      harness.live.armExercise(exercise);
    },
    cutLink: async durationSec => {
      simulator.update({ isLinkUp: false });
      await clock.advance(durationSec * 1000);
      simulator.update({ isLinkUp: true });
      await clock.advance(5000);
    },
    forceQuit: () => {
      void harness.database.stopAfter(0);
      harness.live.dispose();
      harness.connection.dispose();
    },
    launch: async () => {
      Object.assign(harness, await createLaunch());
    },
    listWorkouts: async () => {
      const workouts = await queryWorkouts(storage, 'ORDER BY row_id');
      const details = await Promise.all(workouts.map(({ id }) => getWorkoutDetail(storage, id)));
      return details.flatMap(detail => detail ?? []);
    },
    getOnlyWorkout: async () => {
      const details = await harness.listWorkouts();
      expect(details.map(({ workout }) => workout)).toHaveLength(1);
      return details[0];
    },
  };
  harness.connection.connect(SIMULATED_MONITOR);
  await clock.advance(2000);
  return harness;
}

export function buildPiece(type: 'time' | 'distance', value: number): WorkoutSetup {
  return { type: 'piece', goal: { type, value } };
}

/** Builds `count` equal intervals. The last has no rest. */
export function buildRepeats(count: number, interval: SetupInterval): WorkoutSetup {
  const intervals = Array.from({ length: count }, (_, index) =>
    index === count - 1 ? { ...interval, restSec: 0 } : interval,
  );
  return { type: 'variableIntervals', intervals };
}

/** Returns `[timeTenths, distanceM]` of each split that is not a rest. */
export function listWorkSplits({ splits }: Pick<WorkoutDetail, 'splits'>): [number, number][] {
  return splits.filter(split => !split.isRest).map(split => [split.timeTenths, split.distanceM]);
}
