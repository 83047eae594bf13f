import { upsertById } from "@/model/collections";
import { CHILD_TYPES } from "@/model/recordTypes";
import { openKeyValueSession } from "./keyValueSession";
import type { KeyValueSession, KeyValueStore, LogWarning } from "./keyValueSession";
import { parseStoredValues } from "./parseStoredValues";
import type { ProfileEntry } from "./parseStoredValues";
import type { PlanRepository } from "./PlanRepository";
import { classifyKeys, repairValues } from "./recovery";
import { PREFERENCES_KEY, PROFILES_KEY, getChildKey, getKeyStorageId } from "./storageKeys";

interface Dependencies {
  store: KeyValueStore;
  generateId: () => string;
  logWarning: LogWarning;
}

/** The profile list is the commit point: a child key exists only once an entry references it. */
export function createKeyValueRepository({
  store,
  generateId,
  logWarning,
}: Dependencies): PlanRepository {
  let session: KeyValueSession | undefined;
  let profileEntries: ProfileEntry[] = [];

  function getSession(): KeyValueSession {
    if (!session) throw new Error("loadData must resolve before the first write");
    return session;
  }

  function getStorageId(profileId: string): string {
    const entry = profileEntries.find(({ id }) => id === profileId);
    if (!entry) throw new Error(`No stored profile has profileId=${profileId}`);
    return entry.storageId;
  }

  /** Writes `childValues` and then the profile list, in one `multiSet`. */
  async function commitProfileEntries(
    entries: ProfileEntry[],
    childValues: Record<string, string> = {},
  ): Promise<void> {
    await getSession().writeValues({ ...childValues, [PROFILES_KEY]: JSON.stringify(entries) });
    profileEntries = entries;
  }

  async function removeChildKeys(storageId: string): Promise<void> {
    const keys = [...getSession().committedValues.keys()];
    await getSession().removeUnreferencedKeys(
      keys.filter((key) => getKeyStorageId(key) === storageId),
    );
  }

  return {
    async loadData() {
      const newSession = await openKeyValueSession(store, logWarning);
      const parsed = parseStoredValues(newSession.committedValues);
      for (const key of Object.keys(parsed.repairedValues)) {
        logWarning(`Stored value failed validation for key ${key}`);
      }
      await repairValues(newSession, parsed.repairedValues);

      const { damagedEntries, removableKeys } = classifyKeys(
        newSession.committedValues,
        parsed.profileEntries,
      );
      await newSession.removeUnreferencedKeys(removableKeys);

      session = newSession;
      profileEntries = parsed.profileEntries;
      return { plans: parsed.plans, preferences: parsed.preferences, damagedEntries };
    },

    async savePlan(plan) {
      const replacedEntry = profileEntries.find(({ id }) => id === plan.profile.id);
      const storageId = generateId();
      const childPairs = CHILD_TYPES.map(
        (childType) =>
          [getChildKey(storageId, childType), JSON.stringify(plan[childType])] as const,
      );
      await getSession().writeValues(Object.fromEntries(childPairs));
      await commitProfileEntries(upsertById(profileEntries, { ...plan.profile, storageId }));
      if (replacedEntry) await removeChildKeys(replacedEntry.storageId);
    },

    async saveProfile(profile, subjects) {
      const storageId = getStorageId(profile.id);
      await commitProfileEntries(upsertById(profileEntries, { ...profile, storageId }), {
        [getChildKey(storageId, "subjects")]: JSON.stringify(subjects),
      });
    },

    async saveRecords(profileId, recordType, records) {
      await getSession().writeValues({
        [getChildKey(getStorageId(profileId), recordType)]: JSON.stringify(records),
      });
    },

    async deletePlan(profileId) {
      const storageId = getStorageId(profileId);
      await commitProfileEntries(profileEntries.filter(({ id }) => id !== profileId));
      await removeChildKeys(storageId);
    },

    async savePreferences(preferences) {
      await getSession().writeValues({ [PREFERENCES_KEY]: JSON.stringify(preferences) });
    },
  };
}
