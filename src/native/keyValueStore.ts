import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/platform/KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  return createAsyncStorage('preferences');
}
