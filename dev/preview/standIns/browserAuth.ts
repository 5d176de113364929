import type { AuthBrowser } from '../../../src/services/platform/device';

const CLOSE_POLL_INTERVAL_MS = 500;

/** Signs in through a pop-up window; oauth-callback.html reports the redirect. */
export const browserAuth: AuthBrowser = {
  redirectUri: new URL('/oauth-callback.html', location.href).href,
  authorize: url =>
    new Promise(resolve => {
      const popup = window.open(url, 'sign-in', 'width=420,height=760');
      const channel = new BroadcastChannel('oauth-callback');
      const poll = setInterval(() => {
        if (!popup || popup.closed) {
          // The callback page closes itself, so its message can still be on the way.
          setTimeout(() => finishAuthorization(null), CLOSE_POLL_INTERVAL_MS);
        }
      }, CLOSE_POLL_INTERVAL_MS);

      function finishAuthorization(redirectUrl: string | null): void {
        clearInterval(poll);
        channel.close();
        resolve(redirectUrl);
      }

      channel.onmessage = (event: MessageEvent<string>) => finishAuthorization(event.data);
    }),
};
