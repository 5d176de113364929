import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import type { AuthBrowser } from '../services/platform/device';

const REDIRECT_URI = 'app.splitline:/oauth/callback';
/** On Android the redirect also closes the browser, and the two events are not ordered. */
const REDIRECT_GRACE_PERIOD_MS = 500;

async function authorize(url: string): Promise<string | null> {
  let settle: (redirectUrl: string | null) => void;
  const outcome = new Promise<string | null>(resolve => (settle = resolve));
  const subscription = Linking.addEventListener('url', event => {
    if (event.url.split(/[?#]/)[0] === REDIRECT_URI) {
      settle(event.url);
      closeBrowser();
    }
  });
  try {
    await openBrowser(url, {
      dismissButtonStyle: 'cancel',
      onClose: () => setTimeout(() => settle(null), REDIRECT_GRACE_PERIOD_MS),
    });
    return await outcome;
  } finally {
    subscription.remove();
  }
}

export const authBrowser: AuthBrowser = { redirectUri: REDIRECT_URI, authorize };
