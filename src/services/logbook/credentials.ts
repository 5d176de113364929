import { z } from 'zod';
import type { AccountIdentity } from '../../db/logbookAccount';
import type { Clock } from '../platform/Clock';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { readStoredJson } from '../platform/storedJson';
import type { TokenResponse } from './ApiClient';

export const CREDENTIALS_KEY = 'logbookCredentials';

const credentialsSchema = z.object({
  /** The only address to which the tokens may be sent. */
  serverUrl: z.string(),
  userId: z.int(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAtMs: z.number(),
});

export type Credentials = z.infer<typeof credentialsSchema>;
type AccountKey = Pick<AccountIdentity, 'serverUrl' | 'userId'>;

export function isSameAccount(first: AccountKey, second: AccountKey): boolean {
  return first.serverUrl === second.serverUrl && first.userId === second.userId;
}

/** Throws if `tokens` is incomplete, so that a malformed reply never replaces valid tokens. */
export function buildCredentials(
  { serverUrl, userId }: AccountKey,
  tokens: TokenResponse,
  clock: Clock,
): Credentials {
  return credentialsSchema.parse({
    serverUrl,
    userId,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAtMs: clock.getEpochMs() + tokens.expires_in * 1000,
  });
}

/** Returns null unless the keystore is readable and holds the tokens of `account`. */
export async function readCredentials(
  secretStore: KeyValueStore,
  account: AccountKey,
): Promise<Credentials | null> {
  // A keystore that has lost its key must cost a new sign-in, not the start of the app.
  const credentials = await readStoredJson(secretStore, CREDENTIALS_KEY, credentialsSchema).catch(
    () => null,
  );
  return credentials && isSameAccount(credentials, account) ? credentials : null;
}

export function writeCredentials(
  secretStore: KeyValueStore,
  credentials: Credentials,
): Promise<void> {
  return secretStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secretStore: KeyValueStore): Promise<void> {
  return secretStore.removeItem(CREDENTIALS_KEY);
}
