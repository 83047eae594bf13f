import type { StudentPlan } from "@/model/plan";
import { DEFAULT_PREFERENCES } from "@/model/preferences";
import type { PlanRepository, StoredData } from "@/storage/PlanRepository";

export interface MemoryRepository extends PlanRepository {
  /** Makes the next `writeCount` writes reject without changing anything. */
  failNextWrite: (writeCount?: number) => void;
}

export function createMemoryRepository(initialData: Partial<StoredData> = {}): MemoryRepository {
  const plansById = new Map(initialData.plans?.map((plan) => [plan.profile.id, plan]));
  let preferences = initialData.preferences ?? DEFAULT_PREFERENCES;
  let pendingFailureCount = 0;

  async function applyWrite(write: () => unknown): Promise<void> {
    if (pendingFailureCount > 0) {
      pendingFailureCount -= 1;
      throw new Error("Write rejected by failNextWrite");
    }
    write();
  }

  function updatePlan(profileId: string, changes: Partial<StudentPlan>): void {
    const plan = plansById.get(profileId);
    if (!plan) throw new Error(`No stored profile has profileId=${profileId}`);
    plansById.set(profileId, { ...plan, ...changes });
  }

  return {
    loadData: async () => ({
      plans: [...plansById.values()],
      preferences,
      damagedEntries: initialData.damagedEntries ?? [],
    }),
    savePlan: (plan) => applyWrite(() => plansById.set(plan.profile.id, plan)),
    saveProfile: (profile, subjects) =>
      applyWrite(() => updatePlan(profile.id, { profile, subjects })),
    saveRecords: (profileId, recordType, records) =>
      applyWrite(() => updatePlan(profileId, { [recordType]: records })),
    deletePlan: (profileId) => applyWrite(() => plansById.delete(profileId)),
    savePreferences: (newPreferences) =>
      applyWrite(() => {
        preferences = newPreferences;
      }),
    failNextWrite(writeCount = 1) {
      pendingFailureCount = writeCount;
    },
  };
}
