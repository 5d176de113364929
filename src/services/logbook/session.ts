import type { Services } from '../Services';
import { isApiError, type ApiClient } from './ApiClient';
import {
  buildCredentials,
  removeCredentials,
  writeCredentials,
  type Credentials,
} from './credentials';

export interface Session {
  /** Calls `request` with a valid access token. A 401 causes one refresh and one repeat. */
  sendRequest<Reply>(
    request: (client: ApiClient, accessToken: string) => Promise<Reply>,
  ): Promise<Reply>;
  /** False after a refused refresh or `end`. */
  isActive(): boolean;
  /** Makes every further request reject. */
  end(): void;
}

interface SessionOptions {
  services: Pick<Services, 'clock' | 'secretStore'>;
  client: ApiClient;
  /** Null if the sign-in has expired already. */
  credentials: Credentials | null;
  onExpire(): void;
}

export function createSession({ services, client, onExpire, ...options }: SessionOptions): Session {
  const { clock, secretStore } = services;
  let { credentials } = options;
  let runningRefresh: Promise<void> | null = null;

  function getCredentials(): Credentials {
    if (credentials === null) {
      throw new Error('The logbook session has ended');
    }
    return credentials;
  }

  async function refreshTokens(): Promise<void> {
    try {
      const tokens = await client.requestTokens({
        grant_type: 'refresh_token',
        refresh_token: getCredentials().refreshToken,
      });
      const refreshed = buildCredentials(getCredentials(), tokens, clock);
      // Stored before use: the first use of a new refresh token invalidates the stored one.
      await writeCredentials(secretStore, refreshed);
      credentials &&= refreshed;
    } catch (error) {
      if (isApiError(error, 'unauthorized') && credentials !== null) {
        credentials = null;
        onExpire();
        await removeCredentials(secretStore);
      }
      throw error;
    }
  }

  /** Concurrent callers share one refresh, and a token that is replaced already needs none. */
  async function replaceAccessToken(staleToken: string): Promise<string> {
    if (getCredentials().accessToken === staleToken) {
      runningRefresh ??= refreshTokens().finally(() => {
        runningRefresh = null;
      });
      await runningRefresh;
    }
    return getCredentials().accessToken;
  }

  return {
    sendRequest: async request => {
      const { accessToken, expiresAtMs } = getCredentials();
      if (clock.getEpochMs() < expiresAtMs) {
        try {
          return await request(client, accessToken);
        } catch (error) {
          if (!isApiError(error, 'unauthorized')) {
            throw error;
          }
        }
      }
      return request(client, await replaceAccessToken(accessToken));
    },
    isActive: () => credentials !== null,
    end: () => {
      credentials = null;
    },
  };
}
