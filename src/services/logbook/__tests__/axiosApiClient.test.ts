import { inspect } from 'node:util';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { buildDetail } from '../../../../test/builders';
import type { ResultUpload } from '../ApiClient';
import { createAxiosApiClient } from '../axiosApiClient';

const TOKEN = 'secret-access-token';
const upload = buildDetail() as ResultUpload;
const grant = { grant_type: 'refresh_token', refresh_token: 'a b' };

/** Returns a client whose transport answers with `status` and `data`, or fails without `status`. */
function createClient(status?: number, data: unknown = {}) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    if (status === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return { status, data, config, statusText: '', headers: {} };
  };
  return { client: createAxiosApiClient('https://logbook.example.org'), requests };
}

it('sends the bearer token', async () => {
  const { client, requests } = createClient(201);
  await client.createResult(TOKEN, upload);

  expect(requests[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
});

it('sets a timeout of 15 s', async () => {
  const { client, requests } = createClient(201);
  await client.createResult(TOKEN, upload);

  expect(requests[0].timeout).toBe(15_000);
});

it('sends a grant as a form', async () => {
  const { client, requests } = createClient(200);
  await client.requestTokens(grant);

  expect(requests[0].data).toBe(
    'grant_type=refresh_token&refresh_token=a+b&client_id=splitline-app',
  );
});

it('returns the existing result of a 409', async () => {
  const { client } = createClient(409, { result: { id: 'remote-id' } });

  expect(await client.createResult(TOKEN, upload)).toEqual({ id: 'remote-id' });
});

it.each([
  [400, { error: 'invalid_grant' }, 'unauthorized'],
  [400, { error: 'invalid_request' }, 'server'],
  [401, {}, 'unauthorized'],
  [413, '<html>', 'rejected'],
  [422, {}, 'rejected'],
  [429, {}, 'server'],
  [502, null, 'server'],
  [undefined, null, 'unreachable'],
])('maps status %s with body %j to %s', async (status, data, kind) => {
  await expect(createClient(status, data).client.requestTokens(grant)).rejects.toMatchObject({
    kind,
  });
});

it('keeps the token out of its errors', async () => {
  const { client } = createClient();
  const error = await client.getProfile(TOKEN).catch(reason => reason);

  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});

it('does not take another web server for a logbook', async () => {
  expect(await createClient(200, '<html>').client.identifyServer()).toBe(false);
});
