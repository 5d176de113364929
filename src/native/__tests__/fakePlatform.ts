import { AppState, Platform } from 'react-native';

let appStateListeners = new Set();

/** Selects the platform, and starts the app in the foreground without listeners. */
export function setPlatform(os, version = 34) {
  Object.defineProperty(Platform, 'OS', { value: os, configurable: true });
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true });
  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export async function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
  await flushPromises();
}
