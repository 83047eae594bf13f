import type { Profile, RecordByType, RecordType, StudentPlan, SubjectChoice } from "@/model/plan";
import type { Preferences } from "@/model/preferences";

/** Stored text that failed validation, kept verbatim. */
export interface DamagedEntry {
  key: string;
  text: string;
  /** The profile that the entry belongs to, when it is known. */
  profileId?: string;
}

export interface StoredData {
  plans: StudentPlan[];
  preferences: Preferences;
  damagedEntries: DamagedEntry[];
}

/** The stored data has a format version that this release cannot read. */
export class NewerVersionError extends Error {
  override name = "NewerVersionError";
}

/**
 * Persists plans on the device. `loadData` must resolve before any write, and callers must not
 * overlap calls. A write that rejects has changed nothing.
 */
export interface PlanRepository {
  loadData: () => Promise<StoredData>;
  /** Adds `plan`, or replaces the whole plan that has the same profile id. */
  savePlan: (plan: StudentPlan) => Promise<void>;
  saveProfile: (profile: Profile, subjects: SubjectChoice[]) => Promise<void>;
  saveRecords: <Type extends RecordType>(
    profileId: string,
    recordType: Type,
    records: RecordByType[Type][],
  ) => Promise<void>;
  /** Removes the profile, its child records and its damaged entries. */
  deletePlan: (profileId: string) => Promise<void>;
  savePreferences: (preferences: Preferences) => Promise<void>;
}
