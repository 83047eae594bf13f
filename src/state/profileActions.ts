import { duplicatePlan } from "@/backup/duplicatePlan";
import { InputError } from "@/model/InputError";
import { MAX_PROFILE_COUNT } from "@/model/limits";
import type { Profile, StudentPlan, SubjectChoice } from "@/model/plan";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import type { DamagedEntry } from "@/storage/PlanRepository";
import { getPlan, replacePlan } from "./appState";
import type { ActionContext } from "./appState";

export const PROFILE_LIMIT_MESSAGE = `Waypost holds at most ${MAX_PROFILE_COUNT} profiles. Delete one to add another.`;

export interface ProfileInput extends Omit<
  Profile,
  "id" | "takesFurtherMaths" | "createdAt" | "updatedAt"
> {
  subjects: SubjectRow[];
}

export interface ProfileActions {
  createProfile: (input: ProfileInput) => Promise<void>;
  updateProfile: (profileId: string, input: ProfileInput) => Promise<void>;
  deleteProfile: (profileId: string) => Promise<void>;
  /** Adds `plan`, or replaces the plan that has the same profile id. */
  importPlan: (plan: StudentPlan) => Promise<void>;
  importPlanAsCopy: (plan: StudentPlan) => Promise<void>;
}

export function createProfileActions({
  services,
  getState,
  updateState,
  enqueueOperation,
}: ActionContext): ProfileActions {
  const { repository, generateId, getCurrentTime, logWarning } = services;

  function createProfileRecords(
    { subjects: rows, ...fields }: ProfileInput,
    previous?: StudentPlan,
  ): { profile: Profile; subjects: SubjectChoice[] } {
    const updatedAt = getCurrentTime().toISOString();
    const { id, createdAt } = previous?.profile ?? { id: generateId(), createdAt: updatedAt };
    return {
      profile: {
        ...fields,
        id,
        takesFurtherMaths: hasSubject(rows, "FURTHER_MATHS"),
        createdAt,
        updatedAt,
      },
      subjects: rows.map((row) => {
        const previousChoice = previous?.subjects.find(({ subject }) => subject === row.subject);
        return { ...row, id: previousChoice?.id ?? generateId(), profileId: id };
      }),
    };
  }

  function omitDamagedEntries(profileId: string): DamagedEntry[] {
    return getState().damagedEntries.filter((entry) => entry.profileId !== profileId);
  }

  async function saveAndActivatePlan(plan: StudentPlan): Promise<void> {
    const state = getState();
    const profileId = plan.profile.id;
    const isNew = state.plans.every(({ profile }) => profile.id !== profileId);
    if (isNew && state.plans.length >= MAX_PROFILE_COUNT) {
      throw new InputError(PROFILE_LIMIT_MESSAGE);
    }

    await repository.savePlan(plan);
    const preferences = { ...state.preferences, activeProfileId: profileId };
    // The plan is committed, so a failure to persist the selection must not report a failed save.
    await repository
      .savePreferences(preferences)
      .catch((error: unknown) =>
        logWarning(`savePreferences failed for activeProfileId=${profileId}`, error),
      );
    updateState({
      plans: isNew ? [...state.plans, plan] : replacePlan(state, plan),
      preferences,
      damagedEntries: omitDamagedEntries(profileId),
    });
  }

  return {
    createProfile: (input) =>
      enqueueOperation(() =>
        saveAndActivatePlan({
          ...createProfileRecords(input),
          courses: [],
          tasks: [],
          milestones: [],
          evidenceItems: [],
        }),
      ),

    updateProfile: (profileId, input) =>
      enqueueOperation(async () => {
        const plan = getPlan(getState(), profileId);
        const { profile, subjects } = createProfileRecords(input, plan);
        await repository.saveProfile(profile, subjects);
        updateState({ plans: replacePlan(getState(), { ...plan, profile, subjects }) });
      }),

    deleteProfile: (profileId) =>
      enqueueOperation(async () => {
        await repository.deletePlan(profileId);
        updateState({
          plans: getState().plans.filter(({ profile }) => profile.id !== profileId),
          damagedEntries: omitDamagedEntries(profileId),
        });
      }),

    importPlan: (plan) => enqueueOperation(() => saveAndActivatePlan(plan)),

    importPlanAsCopy: (plan) =>
      enqueueOperation(() => {
        const usedLabels = getState().plans.map(({ profile }) => profile.label);
        return saveAndActivatePlan(duplicatePlan(plan, generateId(), usedLabels));
      }),
  };
}
