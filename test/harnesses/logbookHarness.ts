import { createManualClock, type ManualClock } from '../../dev/node/manualClock';
import { observeWrites, type ObservableDatabase } from '../../src/db/SqlDatabase';
import { buildReplaceDetail, getWorkoutDetail } from '../../src/db/workoutDetails';
import { getWorkout, queryWorkouts, updateWorkoutText } from '../../src/db/workouts';
import type { SyncState, WorkoutDetail } from '../../src/domain/workout';
import { getIsoTimestamp } from '../../src/services/platform/Clock';
import { createLogbookStore, type LogbookStore } from '../../src/stores/logbookStore';
import { createSettingsStore, type SettingsStore } from '../../src/stores/settingsStore';
import { createEmitter } from '../../src/utils/emitter';
import { buildDetail } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { createFakeLogbook, type FakeLogbook } from '../fakes/fakeApiClient';

export const SERVER_URL = 'https://logbook.example.org';

/** The real logbook store on real SQLite, with the fake as its server. */
export interface LogbookHarness {
  clock: ManualClock;
  services: TestServices;
  database: ObservableDatabase;
  settings: SettingsStore;
  server: FakeLogbook;
  logbook: LogbookStore;
  /** Each address for which a client was created. */
  clientUrls: string[];
  /** Waits for `action`, and then for the transfers that need no timer. */
  runAction(action: Promise<unknown>): Promise<void>;
  storeWorkouts(...details: WorkoutDetail[]): Promise<void>;
  /** Resolves to the remote id, after the transfers that the change causes. */
  uploadFromOtherPhone(detail: WorkoutDetail): Promise<string>;
  renameWorkout(detail: WorkoutDetail, name: string): Promise<void>;
  getSyncState(detail: WorkoutDetail): Promise<SyncState | undefined>;
  /** Oldest first. */
  listDetails(): Promise<(WorkoutDetail | null)[]>;
  setOnline(isOnline: boolean): Promise<void>;
  relaunch(): Promise<void>;
}

/** Builds `count` short workouts, one a day, oldest first. */
export function buildDailyDetails(count: number): WorkoutDetail[] {
  return Array.from({ length: count }, (_, index) => {
    const startedAt = new Date(Date.UTC(2000, 0, 1 + index, 9)).toISOString();
    return buildDetail({ startedAt, totalTimeTenths: 240, distanceM: 100 });
  });
}

export async function createLogbookHarness(): Promise<LogbookHarness> {
  const clock = createManualClock();
  const server = createFakeLogbook(clock);
  const connectivity = createEmitter<boolean>();
  const services = await createTestServices({
    clock,
    buildConfig: { version: '1.2.3', defaultServerUrl: SERVER_URL, isDevelopment: false },
    authBrowser: server.authBrowser,
    networkMonitor: {
      subscribe: listener => {
        listener(!server.switches.isOffline);
        return connectivity.subscribe(listener);
      },
    },
  });
  const database = observeWrites(await services.openDatabase());
  const settings = await createSettingsStore(services.keyValueStore);
  const clientUrls: string[] = [];

  function launchStore(): Promise<LogbookStore> {
    return createLogbookStore({ services, database, settings }, serverUrl => {
      clientUrls.push(serverUrl);
      return server.client;
    });
  }

  async function runAction(action: Promise<unknown>): Promise<void> {
    await action;
    await clock.advance(0);
  }

  const harness: LogbookHarness = {
    clock,
    services,
    database,
    settings,
    server,
    clientUrls,
    logbook: await launchStore(),
    runAction,
    storeWorkouts: (...details) =>
      runAction(database.executeBatch(details.flatMap(buildReplaceDetail))),
    uploadFromOtherPhone: async detail => {
      const remoteId = server.getResults().storeDetail(detail);
      await clock.advance(0);
      return remoteId;
    },
    renameWorkout: ({ workout }, name) =>
      runAction(updateWorkoutText(database, workout.id, { name }, getIsoTimestamp(clock))),
    getSyncState: async ({ workout }) => (await getWorkout(database, workout.id))?.syncState,
    listDetails: async () => {
      const workouts = await queryWorkouts(database, 'ORDER BY started_at');
      return Promise.all(workouts.map(({ id }) => getWorkoutDetail(database, id)));
    },
    setOnline: isOnline => {
      server.switches.isOffline = !isOnline;
      connectivity.emit(isOnline);
      return clock.advance(0);
    },
    relaunch: async () => {
      harness.logbook.dispose();
      harness.logbook = await launchStore();
      await clock.advance(0);
    },
  };
  return harness;
}

export async function createSignedInHarness(): Promise<LogbookHarness> {
  const harness = await createLogbookHarness();
  await harness.runAction(harness.logbook.signIn());
  harness.server.requests.length = 0;
  return harness;
}
