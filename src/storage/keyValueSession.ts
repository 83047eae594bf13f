import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { NewerVersionError } from "./PlanRepository";
import { STORAGE_VERSION, getKeyVersion } from "./storageKeys";

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export type LogWarning = (message: string, cause?: unknown) => void;

/** The app's keys, read once and then kept in step with every successful write. */
export interface KeyValueSession {
  committedValues: ReadonlyMap<string, string>;
  /** Writes in one `multiSet`, in property order. On failure, restores the previous values. */
  writeValues: (values: Record<string, string>) => Promise<void>;
  /** Never rejects: unreferenced keys that remain are removed at the next launch. */
  removeUnreferencedKeys: (keys: string[]) => Promise<void>;
}

async function readAllValues(store: KeyValueStore): Promise<Map<string, string>> {
  const allKeys = await store.getAllKeys();
  const newerKey = allKeys.find((key) => getKeyVersion(key) > STORAGE_VERSION);
  if (newerKey) {
    throw new NewerVersionError(`Key ${newerKey} is newer than STORAGE_VERSION=${STORAGE_VERSION}`);
  }

  const values = new Map<string, string>();
  const keys = allKeys.filter((key) => getKeyVersion(key) === STORAGE_VERSION);
  for (const [key, value] of await store.multiGet(keys)) {
    if (typeof value === "string") values.set(key, value);
  }
  return values;
}

export async function openKeyValueSession(
  store: KeyValueStore,
  logWarning: LogWarning,
): Promise<KeyValueSession> {
  const committedValues = await readAllValues(store);

  // On iOS, multiSet is not a transaction, and a value that failed to persist stays readable.
  async function restoreValue(key: string): Promise<void> {
    const value = committedValues.get(key);
    try {
      await (value === undefined ? store.multiRemove([key]) : store.multiSet([[key, value]]));
    } catch (error) {
      logWarning(`Rollback failed for key ${key}`, error);
    }
  }

  return {
    committedValues,

    async writeValues(values) {
      const pairs = Object.entries(values);
      try {
        await store.multiSet(pairs);
      } catch (error) {
        await Promise.all(Object.keys(values).map(restoreValue));
        throw error;
      }
      for (const [key, value] of pairs) committedValues.set(key, value);
    },

    async removeUnreferencedKeys(keys) {
      if (keys.length === 0) return;
      try {
        await store.multiRemove(keys);
        for (const key of keys) committedValues.delete(key);
      } catch (error) {
        logWarning(`multiRemove failed for keys ${keys.join(", ")}`, error);
      }
    },
  };
}
