import { MAX_LABEL_LENGTH } from "@/model/limits";
import type { StudentPlan } from "@/model/plan";

function getCopyLabel(label: string, usedLabels: string[]): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const copyLabel =
      Array.from(label)
        .slice(0, MAX_LABEL_LENGTH - suffix.length)
        .join("") + suffix;
    if (!usedLabels.includes(copyLabel)) return copyLabel;
  }
}

/**
 * Returns `plan` under `profileId`, with a label that is not in `usedLabels`. Child ids are unique
 * only within a plan and are kept, so that risk ids that contain a course id stay linked.
 */
export function duplicatePlan(
  plan: StudentPlan,
  profileId: string,
  usedLabels: string[],
): StudentPlan {
  function reassignRecords<Child>(records: Child[]): Child[] {
    return records.map((record) => ({ ...record, profileId }));
  }
  return {
    profile: {
      ...plan.profile,
      id: profileId,
      label: getCopyLabel(plan.profile.label, usedLabels),
    },
    subjects: reassignRecords(plan.subjects),
    courses: reassignRecords(plan.courses),
    tasks: reassignRecords(plan.tasks),
    milestones: reassignRecords(plan.milestones),
    evidenceItems: reassignRecords(plan.evidenceItems),
  };
}
