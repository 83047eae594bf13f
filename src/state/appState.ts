import type { Evaluation } from "@/engine/evaluatePlan";
import type { CalendarDate } from "@/model/dates";
import type { StudentPlan } from "@/model/plan";
import type { Services } from "@/services/Services";
import type { StoredData } from "@/storage/PlanRepository";

type LoadStatus = "LOADING" | "READY" | "READ_FAILED" | "NEWER_VERSION";

export interface AppState extends StoredData {
  loadStatus: LoadStatus;
  today: CalendarDate;
  /** Derived from `plans`, `preferences` and `today`. Undefined when there is no profile. */
  active: { plan: StudentPlan; evaluation: Evaluation } | undefined;
}

/** What the action modules share. */
export interface ActionContext {
  services: Services;
  getState: () => AppState;
  /** Merges `changes`, and re-runs the engine when its inputs changed. */
  updateState: (changes: Partial<Omit<AppState, "active">>) => void;
  /**
   * Runs `operation` after every earlier one has settled. An operation reads the state when its turn
   * comes, and updates it only after its write succeeds.
   */
  enqueueOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function getPlan({ plans }: AppState, profileId: string): StudentPlan {
  const plan = plans.find(({ profile }) => profile.id === profileId);
  if (!plan) throw new Error(`No plan has profileId=${profileId}`);
  return plan;
}

export function replacePlan({ plans }: AppState, newPlan: StudentPlan): StudentPlan[] {
  return plans.map((plan) => (plan.profile.id === newPlan.profile.id ? newPlan : plan));
}
