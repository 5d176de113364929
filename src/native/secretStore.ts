import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../services/platform/KeyValueStore';

/** The keystore holds one entry for each service name, so each key is a service. */
function getServiceName(key: string): string {
  return `app.splitline.${key}`;
}

export const secretStore: KeyValueStore = {
  getItem: async key => {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // A workout that ends with the screen locked is uploaded without a prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore refused to store ${key}`);
    }
  },
  removeItem: async key => {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
