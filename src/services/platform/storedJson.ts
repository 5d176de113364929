import type { z } from 'zod';
import type { KeyValueStore } from './KeyValueStore';

/** Returns null if `key` is absent, is not JSON or does not match `schema`. */
export async function readStoredJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await store.getItem(key);
  if (text === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
