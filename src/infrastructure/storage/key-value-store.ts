import type { z } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type KeyValueReader = Pick<KeyValueStore, 'getItem' | 'getAllKeys'>;

export type StoredValue<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' | 'corrupt'; value: null };

/** Rejects when the read itself fails, so a failure is never mistaken for a missing value. */
export async function readStoredValue<Value>(
  store: KeyValueReader,
  key: string,
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> {
  const json = await store.getItem(key);
  if (json === null) return { status: 'missing', value: null };
  try {
    return { status: 'valid', value: schema.parse(JSON.parse(json)) };
  } catch {
    return { status: 'corrupt', value: null };
  }
}

export function writeStoredValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}

/** Reads every value whose key starts with `keyPrefix`. A corrupt value is skipped, not deleted. */
export async function listStoredValues<Value>(
  store: KeyValueReader,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const results = await Promise.all(keys.map((key) => readStoredValue(store, key, schema)));
  return results.flatMap((result) => (result.status === 'valid' ? [result.value] : []));
}
