import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';

export function createMemoryStore(initialItems: Record<string, string> = {}): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}
