import { useIsFocused } from "expo-router";
import { createContext, use, useDeferredValue } from "react";
import { useStore } from "zustand";
import type { Evaluation } from "@/engine/evaluatePlan";
import type { CalendarDate } from "@/model/dates";
import type { StudentPlan } from "@/model/plan";
import type { AppState } from "./appState";
import type { Actions, AppStore } from "./createAppStore";

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error("useAppStore requires an AppStoreProvider ancestor");
  return store;
}

function getActive({ active }: AppState): NonNullable<AppState["active"]> {
  if (!active) {
    throw new Error("state.active is undefined; this route must be guarded by hasProfile");
  }
  return active;
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), selector);
}

export function useActions(): Actions {
  return useStore(useAppStore(), (state) => state.actions);
}

export function useToday(): CalendarDate {
  return useAppState((state) => state.today);
}

/** A screen that is not focused updates at low priority, after the focused one has painted. */
function useScreenState<Selection>(selector: (state: AppState) => Selection): Selection {
  const selection = useAppState(selector);
  const deferredSelection = useDeferredValue(selection);
  return useIsFocused() ? selection : deferredSelection;
}

export function usePlan(): StudentPlan {
  return useScreenState((state) => getActive(state).plan);
}

/** Unlike `usePlan`, re-renders only when the property `key` changes. */
export function usePlanProperty<Key extends keyof StudentPlan>(key: Key): StudentPlan[Key] {
  return useScreenState((state) => getActive(state).plan[key]);
}

export function useEvaluation(): Evaluation {
  return useScreenState((state) => getActive(state).evaluation);
}
