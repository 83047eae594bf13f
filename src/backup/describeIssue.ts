import type { BaseIssue } from "valibot";
import { CHILD_TYPES, CHILD_TYPE_NOUNS } from "@/model/recordTypes";

/** Display names for the fields whose property name would not read as English. */
const FIELD_LABELS: Record<string, string> = {
  label: "name",
  budgetGBP: "budget",
  board: "exam board",
  takesFurtherMaths: "Further Maths setting",
  isFurtherMathsOffered: "Further Maths setting",
  isVerified: "checked setting",
  hasEarlyDeadline: "early deadline setting",
  requiredSubjects: "list of required subjects",
  preferredSubjects: "list of preferred subjects",
  createdAt: "creation date",
  updatedAt: "edit date",
  completedAt: "completion date",
};

function getFieldLabel(fieldName: string): string {
  return FIELD_LABELS[fieldName] ?? fieldName.replaceAll(/[A-Z]/g, " $&").toLowerCase();
}

function describeFault({ input, type }: BaseIssue<unknown>): string {
  if (input === undefined) return "is missing";
  return type === "max_code_points" ? "is too long" : "isn’t valid";
}

/** Formats a `planSchema` issue as display text: "The due date of task 3 isn’t valid." */
export function describeIssue(issue: BaseIssue<unknown>): string {
  const [section, ...keys] = (issue.path ?? []).map(({ key }) => String(key));
  const childType = CHILD_TYPES.find((candidate) => candidate === section);
  const fault = describeFault(issue);

  if (!childType) {
    const [fieldName] = keys;
    return fieldName
      ? `The profile’s ${getFieldLabel(fieldName)} ${fault}.`
      : `The profile ${fault}.`;
  }
  const noun = CHILD_TYPE_NOUNS[childType];
  const [index, fieldName] = keys;
  if (index === undefined) return `The list of ${noun}s ${fault}.`;
  return `The ${fieldName ? getFieldLabel(fieldName) : "content"} of ${noun} ${Number(index) + 1} ${fault}.`;
}
