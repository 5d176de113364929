import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  ApiError,
  CLIENT_ID,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
  type ApiErrorKind,
  type ResultSummary,
} from './ApiClient';
import { watchChangeSocket } from './changeSocket';
import type { components } from './generated/schema';

type Schemas = components['schemas'];
type ErrorBody = Partial<Schemas['ErrorResponse'] & Schemas['OAuthErrorResponse']> | null;

/** A result is downloaded in one reply, which has several megabytes for a workout of hours. */
const DOWNLOAD_TIMEOUT_MS = 120_000;
const SERVICE_NAME: Schemas['Health']['service'] = 'splitline-logbook';
const ERROR_KINDS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  404: 'notFound',
  413: 'rejected',
  422: 'rejected',
};

function readBody<Body>({ status, data }: AxiosResponse): Body {
  if (status >= 200 && status < 300) {
    return data;
  }
  const body: ErrorBody = data;
  const isGrantRefused = status === 400 && body?.error === 'invalid_grant';
  throw new ApiError(
    isGrantRefused ? 'unauthorized' : (ERROR_KINDS[status] ?? 'server'),
    typeof body?.message === 'string' ? body.message : null,
  );
}

function buildFormRequest(url: string, fields: object): AxiosRequestConfig {
  return {
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: { ...fields, client_id: CLIENT_ID },
  };
}

function buildResultPath(remoteId: string): string {
  return `/results/${encodeURIComponent(remoteId)}`;
}

export function createAxiosApiClient(serverUrl: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  async function sendRequest(config: AxiosRequestConfig, token?: string): Promise<AxiosResponse> {
    const authorization = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    try {
      return await http.request({ ...config, headers: { ...config.headers, ...authorization } });
    } catch {
      // Not attached as the cause: an axios error contains the request, and so the token.
      throw new ApiError('unreachable');
    }
  }

  async function requestBody<Body>(config: AxiosRequestConfig, token?: string): Promise<Body> {
    return readBody<Body>(await sendRequest(config, token));
  }

  return {
    identifyServer: async () => {
      const { status, data } = await sendRequest({ url: '/health' });
      if (status >= 500) {
        throw new ApiError('server');
      }
      return data?.service === SERVICE_NAME;
    },
    requestTokens: grant => requestBody(buildFormRequest('/oauth/token', grant)),
    revokeToken: token => requestBody(buildFormRequest('/oauth/revoke', { token })),
    getProfile: token => requestBody({ url: '/me' }, token),
    findResults: async (token, params) =>
      (await requestBody<Schemas['ResultMatches']>({ url: '/results', params }, token)).results,
    createResult: async (token, data) => {
      const response = await sendRequest({ method: 'POST', url: '/results', data }, token);
      if (response.status === 409) {
        const conflict: Schemas['DuplicateResultResponse'] = response.data;
        return conflict.result;
      }
      return readBody<ResultSummary>(response);
    },
    updateResult: (token, remoteId, data) =>
      requestBody({ method: 'PUT', url: buildResultPath(remoteId), data }, token),
    uploadStrokes: (token, remoteId, data) =>
      requestBody({ method: 'POST', url: `${buildResultPath(remoteId)}/strokes`, data }, token),
    listChanges: (token, after) =>
      requestBody({ url: '/results/changes', params: { after } }, token),
    getResult: (token, remoteId) =>
      requestBody({ url: buildResultPath(remoteId), timeout: DOWNLOAD_TIMEOUT_MS }, token),
    watchChanges: (token, onChange, signal) =>
      watchChangeSocket(`${serverUrl.replace(/^http/, 'ws')}/events`, token, onChange, signal),
  };
}
