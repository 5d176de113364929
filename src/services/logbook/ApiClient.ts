import type { components, operations } from './generated/schema';

type Schemas = components['schemas'];

type AccountProfile = Schemas['AccountProfile'];
export type ChangePage = Schemas['ChangePage'];
export type MatchQuery = operations['findResults']['parameters']['query'];
export type ResultDetail = Schemas['ResultDetail'];
export type ResultSummary = Schemas['ResultSummary'];
export type ResultUpload = Schemas['ResultUpload'];
export type StrokesReceipt = Schemas['StrokesReceipt'];
export type StrokesUpload = Schemas['StrokesUpload'];
export type TokenGrant = Omit<Schemas['TokenRequest'], 'client_id'>;
export type TokenResponse = Schemas['TokenResponse'];

export const CLIENT_ID = 'splitline-app';
export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * - `unreachable`: no reply arrived within the timeout.
 * - `unauthorized`: the access token or the grant was refused.
 * - `rejected`: the content was refused (413, 422); a repeat would be refused too.
 * - `notFound`: 404.
 * - `server`: any other status, or a reply of the wrong shape.
 */
export type ApiErrorKind = 'unreachable' | 'unauthorized' | 'rejected' | 'notFound' | 'server';

/** Holds nothing of the request, which contains a token. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    /** The server's explanation. */
    readonly detail: string | null = null,
  ) {
    super(`Logbook request failed (${kind})${detail === null ? '' : `: ${detail}`}`);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

/** The API of one logbook server. Every method rejects with an `ApiError`. */
export interface ApiClient {
  /** Resolves to false if the address answers but is no Splitline logbook. */
  identifyServer(): Promise<boolean>;
  requestTokens(grant: TokenGrant): Promise<TokenResponse>;
  revokeToken(refreshToken: string): Promise<void>;
  getProfile(accessToken: string): Promise<AccountProfile>;
  findResults(accessToken: string, query: MatchQuery): Promise<ResultSummary[]>;
  /** If the logbook has the workout's UUID (409), resolves to that result, unchanged. */
  createResult(accessToken: string, upload: ResultUpload): Promise<ResultSummary>;
  updateResult(accessToken: string, remoteId: string, upload: ResultUpload): Promise<ResultSummary>;
  uploadStrokes(
    accessToken: string,
    remoteId: string,
    part: StrokesUpload,
  ): Promise<StrokesReceipt>;
  listChanges(accessToken: string, cursor: number): Promise<ChangePage>;
  getResult(accessToken: string, remoteId: string): Promise<ResultDetail>;
  /**
   * Calls `onChange` once subscribed and after each change of the logbook. Resolves when `signal`
   * aborts, and rejects when the connection ends for another reason.
   */
  watchChanges(accessToken: string, onChange: () => void, signal: AbortSignal): Promise<void>;
}

export type CreateApiClient = (serverUrl: string) => ApiClient;
