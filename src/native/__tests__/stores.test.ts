import { setGenericPassword } from 'react-native-keychain';
import { createKeyValueStore } from '../keyValueStore';
import { secretStore } from '../secretStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../../../dev/node/memoryStore').createMemoryStore,
}));
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
  };
});

describe.each([
  ['secretStore', secretStore],
  ['keyValueStore', createKeyValueStore()],
])('%s', (_name, store) => {
  it('returns null for an absent key', async () => {
    expect(await store.getItem('absent')).toBeNull();
  });

  it('removes one key and keeps another', async () => {
    await store.setItem('first', '1');
    await store.setItem('second', '2');
    await store.removeItem('first');
    expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, '2']);
  });
});

it('keeps a secret on this phone and readable with the screen locked', async () => {
  await secretStore.setItem('tokens', 'value');
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the keystore refuses a secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(secretStore.setItem('tokens', 'value')).rejects.toThrow('refused to store tokens');
});
