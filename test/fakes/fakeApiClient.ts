import { createHash, randomUUID } from 'node:crypto';
import {
  ApiError,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
  type ResultDetail,
  type TokenGrant,
  type TokenResponse,
} from '../../src/services/logbook/ApiClient';
import { waitFor, type Clock } from '../../src/services/platform/Clock';
import type { AuthBrowser } from '../../src/services/platform/device';
import { createFakeResults, type FakeResults } from './fakeResults';

type ApiMethod = keyof ApiClient;
export type Fault = 'dropRequest' | 'dropReply' | ApiError;

interface FakeSwitches {
  /** Time until a request is processed; from 15 s on, it times out instead. */
  delayMs: number;
  isOffline: boolean;
  /** Refuses every access token and every refresh. */
  isUnauthorized: boolean;
  /** Every lookup returns this result of another UUID. */
  matchingRecord: ResultDetail | null;
  /** Returns the fault to inject into each request. */
  getFault(method: ApiMethod): Fault | null;
}

export interface FakeLogbook {
  client: ApiClient;
  /** Consents at once, as the user `userId`. */
  authBrowser: AuthBrowser;
  userId: number;
  switches: FakeSwitches;
  requests: { method: ApiMethod; timeMs: number }[];
  /** The results of the user `userId`. */
  getResults(): FakeResults;
  countRequests(method: ApiMethod): number;
  failNextRequest(method: ApiMethod, fault: Fault): void;
  /** The next request gets a 401, and its refresh succeeds. */
  expireAccessTokens(): void;
}

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const REDIRECT_URI = 'app.splitline:/oauth/callback';

/** An in-memory logbook server with the rules of server/logbook. */
export function createFakeLogbook(clock: Clock): FakeLogbook {
  const resultsByUserId = new Map<number, FakeResults>();
  const userIdsByAccessToken = new Map<string, number>();
  /** The key is a refresh token, or a code followed by its challenge. */
  const userIdsByGrant = new Map<string, number>();
  const nextFaults = new Map<ApiMethod, Fault>();

  function getUserResults(userId: number): FakeResults {
    const results = resultsByUserId.get(userId) ?? createFakeResults();
    resultsByUserId.set(userId, results);
    return results;
  }

  function requireUserId(userId: number | undefined): number {
    if (userId === undefined || logbook.switches.isUnauthorized) {
      throw new ApiError('unauthorized');
    }
    return userId;
  }

  function getTokenResults(token: string): FakeResults {
    return getUserResults(requireUserId(userIdsByAccessToken.get(token)));
  }

  function issueTokens(grant: TokenGrant): TokenResponse {
    const hash = createHash('sha256').update(grant.code_verifier ?? '');
    const grantKey = grant.refresh_token ?? `${grant.code}${hash.digest('base64url')}`;
    const userId = requireUserId(userIdsByGrant.get(grantKey));
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    userIdsByAccessToken.set(tokens.access_token, userId);
    userIdsByGrant.set(tokens.refresh_token, userId);
    return { ...tokens, token_type: 'Bearer', expires_in: ACCESS_TOKEN_LIFETIME_SECONDS };
  }

  async function handleRequest<Reply>(method: ApiMethod, getReply: () => Reply): Promise<Reply> {
    const { delayMs, isOffline, getFault } = logbook.switches;
    logbook.requests.push({ method, timeMs: clock.getMonotonicMs() });
    const fault = nextFaults.get(method) ?? getFault(method);
    nextFaults.delete(method);
    if (delayMs > 0) {
      await waitFor(clock, Math.min(delayMs, REQUEST_TIMEOUT_MS));
    }
    if (isOffline || delayMs >= REQUEST_TIMEOUT_MS || fault === 'dropRequest') {
      throw new ApiError('unreachable');
    }
    if (fault instanceof ApiError) {
      throw fault;
    }
    const reply = getReply();
    if (fault === 'dropReply') {
      throw new ApiError('unreachable');
    }
    return JSON.parse(JSON.stringify(reply ?? null));
  }

  const client: ApiClient = {
    identifyServer: () => handleRequest('identifyServer', () => true),
    requestTokens: grant => handleRequest('requestTokens', () => issueTokens(grant)),
    revokeToken: async token => {
      await handleRequest('revokeToken', () => userIdsByGrant.delete(token));
    },
    getProfile: token =>
      handleRequest('getProfile', () => {
        const id = requireUserId(userIdsByAccessToken.get(token));
        return { id, email: `athlete${id}@example.org` };
      }),
    findResults: (token, query) =>
      handleRequest('findResults', () => {
        const matches = getTokenResults(token).findResults(query);
        const { matchingRecord } = logbook.switches;
        return matchingRecord ? [matchingRecord, ...matches] : matches;
      }),
    createResult: (token, upload) =>
      handleRequest('createResult', () => getTokenResults(token).createResult(upload)),
    updateResult: (token, id, upload) =>
      handleRequest('updateResult', () => getTokenResults(token).updateResult(id, upload)),
    uploadStrokes: (token, id, part) =>
      handleRequest('uploadStrokes', () => getTokenResults(token).storeStrokes(id, part)),
    listChanges: (token, cursor) =>
      handleRequest('listChanges', () => getTokenResults(token).listChanges(cursor)),
    getResult: (token, id) =>
      handleRequest('getResult', () => getTokenResults(token).getResult(id)),
    watchChanges: async (token, onChange, signal) => {
      await handleRequest('watchChanges', () => requireUserId(userIdsByAccessToken.get(token)));
      if (!signal.aborted) {
        const unsubscribe = getTokenResults(token).subscribe(onChange);
        onChange();
        await new Promise(resolve => signal.addEventListener('abort', resolve));
        unsubscribe();
      }
    },
  };

  const logbook: FakeLogbook = {
    client,
    authBrowser: {
      redirectUri: REDIRECT_URI,
      authorize: async url => {
        const query = new URL(url).searchParams;
        const code = randomUUID();
        userIdsByGrant.set(`${code}${query.get('code_challenge')}`, logbook.userId);
        return `${REDIRECT_URI}?code=${code}&state=${query.get('state')}`;
      },
    },
    userId: 1,
    switches: {
      delayMs: 0,
      isOffline: false,
      isUnauthorized: false,
      matchingRecord: null,
      getFault: () => null,
    },
    requests: [],
    getResults: () => getUserResults(logbook.userId),
    countRequests: method => logbook.requests.filter(request => request.method === method).length,
    failNextRequest: (method, fault) => nextFaults.set(method, fault),
    expireAccessTokens: () => userIdsByAccessToken.clear(),
  };
  return logbook;
}
