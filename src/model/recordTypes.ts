import { MAX_RECORD_COUNTS } from "./limits";
import type { RecordType, StudentPlan } from "./plan";
import { formatCount, formatList } from "./text";

export const RECORD_TYPES = ["courses", "tasks", "milestones", "evidenceItems"] as const;

/** Every list property of `StudentPlan`. */
export const CHILD_TYPES = ["subjects", ...RECORD_TYPES] as const;
export type ChildType = (typeof CHILD_TYPES)[number];

export const CHILD_TYPE_NOUNS: Record<ChildType, string> = {
  subjects: "subject",
  courses: "course",
  tasks: "task",
  milestones: "milestone",
  evidenceItems: "evidence item",
};

export function describeRecordLimit(recordType: RecordType): string {
  return `A profile holds at most ${formatCount(MAX_RECORD_COUNTS[recordType], CHILD_TYPE_NOUNS[recordType])}.`;
}

export function describeFullList(recordType: RecordType): string {
  return `${describeRecordLimit(recordType)} Delete one to add another.`;
}

/** Formats "3 subjects, 1 course and 8 tasks", omitting empty lists. */
export function describeRecordCounts(plan: StudentPlan): string {
  const counts = CHILD_TYPES.filter((childType) => plan[childType].length > 0).map((childType) =>
    formatCount(plan[childType].length, CHILD_TYPE_NOUNS[childType]),
  );
  return formatList(counts) || "an empty profile";
}
