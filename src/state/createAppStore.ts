import { createStore } from "zustand";
import type { StoreApi } from "zustand";
import { ruleSet } from "@/data/ruleSet";
import { evaluatePlan } from "@/engine/evaluatePlan";
import { toCalendarDate } from "@/model/dates";
import { DEFAULT_PREFERENCES } from "@/model/preferences";
import type { Services } from "@/services/Services";
import { createAppActions } from "./appActions";
import type { AppActions } from "./appActions";
import type { ActionContext, AppState } from "./appState";
import { createProfileActions } from "./profileActions";
import type { ProfileActions } from "./profileActions";
import { createRecordActions } from "./recordActions";
import type { RecordActions } from "./recordActions";
import { createTaskActions } from "./taskActions";
import type { TaskActions } from "./taskActions";

export type Actions = AppActions & ProfileActions & RecordActions & TaskActions;
export type AppStore = StoreApi<AppState & { actions: Actions }>;

function createOperationQueue(): ActionContext["enqueueOperation"] {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}

function deriveActive(
  state: AppState,
  previousState: AppState,
  { logWarning }: Services,
): AppState["active"] {
  const { plans, preferences, today } = state;
  const plan = plans.find(({ profile }) => profile.id === preferences.activeProfileId) ?? plans[0];
  if (!plan) return undefined;
  if (plan === previousState.active?.plan && today === previousState.today) {
    return previousState.active;
  }

  const evaluation = evaluatePlan(plan, ruleSet, today);
  for (const riskId of evaluation.skippedRiskIds) {
    logWarning(`Skipped risk ${riskId}: cause, impact or remedy is empty`);
  }
  return { plan, evaluation };
}

export function createAppStore(services: Services): AppStore {
  return createStore((setState, getState) => {
    const context: ActionContext = {
      services,
      getState,
      updateState: (changes) =>
        setState((state) => ({
          ...changes,
          active: deriveActive({ ...state, ...changes }, state, services),
        })),
      enqueueOperation: createOperationQueue(),
    };
    return {
      loadStatus: "LOADING",
      today: toCalendarDate(services.getCurrentTime()),
      plans: [],
      preferences: DEFAULT_PREFERENCES,
      damagedEntries: [],
      active: undefined,
      actions: {
        ...createAppActions(context),
        ...createProfileActions(context),
        ...createRecordActions(context),
        ...createTaskActions(context),
      },
    };
  });
}
