import { toCalendarDate } from "@/model/dates";
import type { Preferences } from "@/model/preferences";
import { NewerVersionError } from "@/storage/PlanRepository";
import type { ActionContext } from "./appState";

export interface AppActions {
  /** Never rejects: a failure is reported through `loadStatus`. */
  loadData: () => Promise<void>;
  refreshToday: () => void;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createAppActions({
  services,
  getState,
  updateState,
  enqueueOperation,
}: ActionContext): AppActions {
  return {
    loadData: () =>
      enqueueOperation(async () => {
        try {
          updateState({ ...(await services.repository.loadData()), loadStatus: "READY" });
        } catch (error) {
          services.logWarning("repository.loadData failed", error);
          updateState({
            loadStatus: error instanceof NewerVersionError ? "NEWER_VERSION" : "READ_FAILED",
          });
        }
      }),

    refreshToday: () => updateState({ today: toCalendarDate(services.getCurrentTime()) }),

    updatePreferences: (changes) =>
      enqueueOperation(async () => {
        const preferences = { ...getState().preferences, ...changes };
        await services.repository.savePreferences(preferences);
        updateState({ preferences });
      }),
  };
}
