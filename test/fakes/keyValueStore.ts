import { randomUUID } from "node:crypto";
import { createKeyValueRepository } from "@/storage/createKeyValueRepository";
import type { KeyValueStore } from "@/storage/keyValueSession";

/**
 * - `REJECT`: the key is not written and the call rejects.
 * - `REJECT_AFTER_WRITE`: the key is written and the call still rejects, as on iOS.
 * - `TERMINATE`: the process ends, so neither this key nor any later one is written.
 */
type FaultMode = "REJECT" | "REJECT_AFTER_WRITE" | "TERMINATE";

/** Writes keys one at a time with no rollback, so a fault can stop a `multiSet` part-way. */
export function createFakeKeyValueStore(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  let writeCount = 0;
  let fault: { mode: FaultMode; writeIndex: number } | undefined;

  function applyWrite(write: () => void) {
    const writeIndex = writeCount;
    writeCount += 1;
    const isFaulty =
      fault?.mode === "TERMINATE"
        ? writeIndex >= fault.writeIndex
        : writeIndex === fault?.writeIndex;
    if (!isFaulty || fault?.mode === "REJECT_AFTER_WRITE") write();
    if (isFaulty) throw new Error(`Injected fault at writeIndex=${writeIndex}`);
  }

  const store: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) applyWrite(() => values.set(key, value));
    },
    async multiRemove(keys) {
      for (const key of keys) applyWrite(() => values.delete(key));
    },
  };
  return {
    ...store,
    values,
    getWriteCount: () => writeCount,
    /** Lets `offset` more key writes succeed before the fault. */
    injectFault(mode: FaultMode, offset = 0) {
      fault = { mode, writeIndex: writeCount + offset };
    },
  };
}

/** Creates the real repository over `store`, as a launch of the app does. */
export function openRepository(store: KeyValueStore) {
  return createKeyValueRepository({ store, generateId: randomUUID, logWarning: jest.fn() });
}
