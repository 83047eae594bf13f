import type { KeyValueSession } from "./keyValueSession";
import type { ProfileEntry } from "./parseStoredValues";
import type { DamagedEntry } from "./PlanRepository";
import { PROFILES_KEY, getKeyStorageId, getRecoveryKey, isRecoveryKey } from "./storageKeys";

/** Returns the first recovery key of `key` that is unused or already holds `text`. */
function findRecoveryKey(key: string, text: string, values: ReadonlyMap<string, string>): string {
  let index = 0;
  while ((values.get(getRecoveryKey(key, index)) ?? text) !== text) index += 1;
  return getRecoveryKey(key, index);
}

/** Copies each damaged value to a recovery key, and only then overwrites it with its valid part. */
export async function repairValues(
  session: KeyValueSession,
  repairedValues: Record<string, string>,
): Promise<void> {
  const { committedValues } = session;
  const recoveryPairs = [...committedValues]
    .filter(([key]) => key in repairedValues)
    .map(([key, text]) => [findRecoveryKey(key, text, committedValues), text] as const);
  if (recoveryPairs.length === 0) return;

  await session.writeValues(Object.fromEntries(recoveryPairs));
  await session.writeValues(repairedValues);
}

interface KeyClassification {
  damagedEntries: DamagedEntry[];
  /** Child keys left by an interrupted create, import or delete. */
  removableKeys: string[];
}

export function classifyKeys(
  values: ReadonlyMap<string, string>,
  profileEntries: ProfileEntry[],
): KeyClassification {
  // After damage to the profile list, an unreferenced key may hold a lost profile's records.
  const hasDamagedProfileList = values.has(getRecoveryKey(PROFILES_KEY, 0));
  const classification: KeyClassification = { damagedEntries: [], removableKeys: [] };

  for (const [key, text] of values) {
    const storageId = getKeyStorageId(key);
    const profileId = profileEntries.find((entry) => entry.storageId === storageId)?.id;
    const isUnreferenced = storageId !== undefined && profileId === undefined;
    if (isUnreferenced && !hasDamagedProfileList) {
      classification.removableKeys.push(key);
    } else if (isUnreferenced || isRecoveryKey(key)) {
      classification.damagedEntries.push({ key, text, profileId });
    }
  }
  return classification;
}
