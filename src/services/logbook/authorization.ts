import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import type { AccountIdentity } from '../../db/logbookAccount';
import type { Services } from '../Services';
import { CLIENT_ID, isApiError, type ApiClient } from './ApiClient';
import { buildCredentials, type Credentials } from './credentials';

export type SignInProblem = 'unreachable' | 'notLogbook' | 'failed';

export interface Authorization {
  identity: AccountIdentity;
  credentials: Credentials;
}

const RANDOM_BYTE_COUNT = 32;

class NotLogbookError extends Error {}

function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** The S256 method of RFC 7636. */
export function computeCodeChallenge(codeVerifier: string): string {
  return encodeBase64Url(sha256(utf8ToBytes(codeVerifier)));
}

/**
 * Runs the authorization code flow with PKCE in the system browser. Resolves to null if the user
 * dismisses the browser or declines.
 */
export async function authorizeAccount(
  { authBrowser, clock }: Pick<Services, 'authBrowser' | 'clock'>,
  client: ApiClient,
  serverUrl: string,
): Promise<Authorization | null> {
  if (!(await client.identifyServer())) {
    throw new NotLogbookError(`${serverUrl} is not a Splitline logbook`);
  }
  const state = encodeBase64Url(randomBytes(RANDOM_BYTE_COUNT));
  const codeVerifier = encodeBase64Url(randomBytes(RANDOM_BYTE_COUNT));
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: authBrowser.redirectUri,
    state,
    code_challenge: computeCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const redirectUrl = await authBrowser.authorize(`${serverUrl}/oauth/authorize?${query}`);
  if (redirectUrl === null) {
    return null;
  }

  // React Native's URL class throws on a custom scheme that has a fragment.
  const reply = new URLSearchParams(redirectUrl.split(/[?#]/)[1] ?? '');
  if (reply.get('state') !== state) {
    throw new Error('The state of the redirect differs from that of the request');
  }
  if (reply.get('error') === 'access_denied') {
    return null;
  }
  const code = reply.get('code');
  if (code === null) {
    throw new Error(`The redirect has no code; its error is ${reply.get('error')}`);
  }
  const tokens = await client.requestTokens({
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: authBrowser.redirectUri,
  });
  const { id: userId, email } = await client.getProfile(tokens.access_token);
  const identity = { serverUrl, userId, email };
  return { identity, credentials: buildCredentials(identity, tokens, clock) };
}

export function getSignInProblem(error: unknown): SignInProblem {
  if (error instanceof NotLogbookError) {
    return 'notLogbook';
  }
  return isApiError(error, 'unreachable') || isApiError(error, 'server') ? 'unreachable' : 'failed';
}
