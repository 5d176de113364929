import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import { createEmitter } from '../../utils/emitter';
import { authBrowser } from '../authBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(),
  closeBrowser: jest.fn(),
}));
jest.useFakeTimers();

const AUTHORIZE_URL = 'https://logbook.example/oauth/authorize';
const REDIRECT_URL = 'app.splitline:/oauth/callback?code=abc&state=xyz';
const links = createEmitter();

function dismissBrowser() {
  openBrowser.mock.lastCall[1].onClose();
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.addEventListener.mockImplementation((_type, listener) => ({
    remove: links.subscribe(listener),
  }));
});

it('resolves to the redirect and closes the browser', async () => {
  const outcome = authBrowser.authorize(AUTHORIZE_URL);
  links.emit({ url: REDIRECT_URL });
  expect(await outcome).toBe(REDIRECT_URL);
  expect(closeBrowser).toHaveBeenCalledTimes(1);
});

it('accepts a redirect that arrives just after the close event', async () => {
  const outcome = authBrowser.authorize(AUTHORIZE_URL);
  dismissBrowser();
  await jest.advanceTimersByTimeAsync(100);
  links.emit({ url: REDIRECT_URL });
  expect(await outcome).toBe(REDIRECT_URL);
});

it('resolves to null when the browser is dismissed', async () => {
  const outcome = authBrowser.authorize(AUTHORIZE_URL);
  dismissBrowser();
  await jest.runAllTimersAsync();
  expect(await outcome).toBeNull();
});

it('ignores a link to another path', async () => {
  const outcome = authBrowser.authorize(AUTHORIZE_URL);
  links.emit({ url: 'app.splitline:/oauth/callback-other?code=abc' });
  links.emit({ url: REDIRECT_URL });
  expect(await outcome).toBe(REDIRECT_URL);
});

it('rejects and stops listening when the browser cannot open', async () => {
  openBrowser.mockRejectedValueOnce(new Error('no_current_activity'));
  await expect(authBrowser.authorize(AUTHORIZE_URL)).rejects.toThrow('no_current_activity');
  links.emit({ url: REDIRECT_URL });
  expect(closeBrowser).not.toHaveBeenCalled();
});
