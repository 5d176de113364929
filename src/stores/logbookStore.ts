import { createStore, type StoreApi } from 'zustand';
import {
  beginRestore,
  buildCloseUploadQuestion,
  getLogbookAccount,
  linkAccount,
  setRestorePaused,
  unlinkAccount,
  type AccountIdentity,
} from '../db/logbookAccount';
import {
  buildEnqueueLocalWorkouts,
  enqueueWorkout,
  releaseEntries,
  releaseEntriesAfterSignIn,
} from '../db/syncQueue';
import type { CreateApiClient } from '../services/logbook/ApiClient';
import {
  authorizeAccount,
  getSignInProblem,
  type Authorization,
  type SignInProblem,
} from '../services/logbook/authorization';
import { createAxiosApiClient } from '../services/logbook/axiosApiClient';
import {
  isSameAccount,
  readCredentials,
  removeCredentials,
  writeCredentials,
  type Credentials,
} from '../services/logbook/credentials';
import { parseServerUrl } from '../services/logbook/serverUrl';
import { startSyncEngine, type SyncEngine, type SyncStatus } from '../services/logbook/syncEngine';
import type { Services } from '../services/Services';
import type { StoreDependencies } from './StoreDependencies';

const SERVER_URL_KEY = 'logbookServerUrl';

export interface LogbookState extends SyncStatus {
  serverUrl: string | null;
  /** Null when signed out. It stays set when the sign-in expires. */
  identity: AccountIdentity | null;
  isSigningIn: boolean;
  signInProblem: SignInProblem | null;
}

/** The actions resolve once their change is stored; the transfers follow in the background. */
export interface LogbookStore extends StoreApi<LogbookState> {
  /** Rejects if `parseServerUrl` does not accept `address`. A different server signs out. */
  setServerUrl(address: string): Promise<void>;
  /** Reports a failure in `signInProblem`. */
  signIn(): Promise<void>;
  cancelSignIn(): void;
  signOut(): Promise<void>;
  syncWorkout(workoutId: string): Promise<void>;
  /** Retries the failed workouts, and uploads those that are held because auto-sync is off. */
  syncQueue(): Promise<void>;
  uploadLocalWorkouts(): Promise<void>;
  declineUpload(): Promise<void>;
  startRestore(): Promise<void>;
  setRestorePaused(isPaused: boolean): Promise<void>;
  dispose(): void;
}

const SIGNED_OUT_STATE: Omit<LogbookState, 'serverUrl'> = {
  identity: null,
  isSigningIn: false,
  signInProblem: null,
  isOnline: true,
  isSignInExpired: false,
  upload: { type: 'idle' },
  download: { type: 'idle' },
};

async function readServerUrl(services: Services): Promise<string | null> {
  const { defaultServerUrl, isDevelopment } = services.buildConfig;
  const text = (await services.keyValueStore.getItem(SERVER_URL_KEY)) ?? defaultServerUrl ?? '';
  const parsed = parseServerUrl(text, isDevelopment);
  return 'serverUrl' in parsed ? parsed.serverUrl : null;
}

export async function createLogbookStore(
  { services, database, settings }: Omit<StoreDependencies, 'i18n'>,
  createApiClient: CreateApiClient = createAxiosApiClient,
): Promise<LogbookStore> {
  const { secretStore } = services;
  const account = await getLogbookAccount(database);
  const initialServerUrl = account?.serverUrl ?? (await readServerUrl(services));
  const store = createStore<LogbookState>(() => ({
    ...SIGNED_OUT_STATE,
    serverUrl: initialServerUrl,
  }));
  let engine: SyncEngine | null = null;
  let signInAttemptId = 0;
  let lastAccountChange: Promise<unknown> = Promise.resolve();

  function startEngine(identity: AccountIdentity, credentials: Credentials | null): void {
    store.setState({ ...SIGNED_OUT_STATE, identity });
    engine = startSyncEngine({
      services,
      database,
      credentials,
      client: createApiClient(identity.serverUrl),
      isAutoSync: () => settings.getState().autoSync,
      onStatusChange: changes => store.setState(changes),
    });
  }

  function stopEngine(): void {
    engine?.dispose();
    engine = null;
  }

  /** Stops the engine around `change`, and resumes with whichever account is stored afterwards. */
  async function applyAccountChange(change: () => Promise<void>): Promise<void> {
    stopEngine();
    try {
      await change();
    } finally {
      const linked = await getLogbookAccount(database);
      if (linked) {
        startEngine(linked, await readCredentials(secretStore, linked));
      } else {
        store.setState(SIGNED_OUT_STATE);
      }
    }
  }

  /** Serialises the changes, so that a sign-out cannot overtake the sign-in that it follows. */
  function changeAccount(change: () => Promise<void>): Promise<void> {
    const applied = lastAccountChange.then(() => applyAccountChange(change));
    lastAccountChange = Promise.allSettled([applied]);
    return applied;
  }

  async function storeAuthorization({ identity, credentials }: Authorization): Promise<void> {
    const previous = store.getState().identity;
    await writeCredentials(secretStore, credentials);
    // A server whose database was rebuilt or restored can give a user id to another account.
    await (previous?.email === identity.email && isSameAccount(previous, identity)
      ? releaseEntriesAfterSignIn(database)
      : linkAccount(database, identity, settings.getState().autoSync));
  }

  async function signIn(): Promise<void> {
    const { serverUrl, isSigningIn } = store.getState();
    if (serverUrl === null || isSigningIn) {
      return;
    }
    const attemptId = ++signInAttemptId;
    store.setState({ isSigningIn: true, signInProblem: null });
    let signInProblem: SignInProblem | null = null;
    try {
      const authorization = await authorizeAccount(services, createApiClient(serverUrl), serverUrl);
      if (authorization && attemptId === signInAttemptId) {
        await changeAccount(() => storeAuthorization(authorization));
      }
    } catch (error) {
      signInProblem = getSignInProblem(error);
    }
    if (attemptId === signInAttemptId) {
      store.setState({ isSigningIn: false, signInProblem });
    }
  }

  function cancelSignIn(): void {
    signInAttemptId++;
    store.setState({ isSigningIn: false });
  }

  async function signOut(): Promise<void> {
    cancelSignIn();
    await changeAccount(async () => {
      const { identity } = store.getState();
      const credentials = identity && (await readCredentials(secretStore, identity));
      await unlinkAccount(database);
      await removeCredentials(secretStore);
      if (credentials) {
        // Signing out works offline; an unrevoked token expires on the server.
        const client = createApiClient(credentials.serverUrl);
        void Promise.allSettled([client.revokeToken(credentials.refreshToken)]);
      }
    });
  }

  async function setServerUrl(address: string): Promise<void> {
    const parsed = parseServerUrl(address, services.buildConfig.isDevelopment);
    if ('problem' in parsed) {
      throw new Error(`The server address is ${parsed.problem}`);
    }
    const { serverUrl } = parsed;
    if (serverUrl !== store.getState().serverUrl) {
      await signOut();
      await services.keyValueStore.setItem(SERVER_URL_KEY, serverUrl);
      store.setState({ serverUrl });
    }
  }

  async function startTransfersAfter(write: Promise<void>): Promise<void> {
    await write;
    engine?.startTransfers();
  }

  if (account) {
    startEngine(account, await readCredentials(secretStore, account));
  }
  const unsubscribeFromSettings = settings.subscribe(() => engine?.applyAutoSync());

  return {
    ...store,
    setServerUrl,
    signIn,
    cancelSignIn,
    signOut,
    syncWorkout: workoutId => startTransfersAfter(enqueueWorkout(database, workoutId)),
    syncQueue: () => startTransfersAfter(releaseEntries(database)),
    uploadLocalWorkouts: () =>
      startTransfersAfter(
        database.executeBatch([...buildEnqueueLocalWorkouts(), buildCloseUploadQuestion()]),
      ),
    declineUpload: () => database.executeBatch([buildCloseUploadQuestion()]),
    startRestore: () => startTransfersAfter(beginRestore(database)),
    setRestorePaused: isPaused => startTransfersAfter(setRestorePaused(database, isPaused)),
    dispose: () => {
      unsubscribeFromSettings();
      stopEngine();
    },
  };
}
