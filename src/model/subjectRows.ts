import { hasDuplicates } from "./collections";
import { MAX_SUBJECT_COUNT, MIN_SUBJECT_COUNT } from "./limits";
import type { StudentPlan, SubjectChoice } from "./plan";
import { hasSubject } from "./subjects";
import type { Subject } from "./subjects";

/** A subject choice without its record identity, as forms and the what-if edit it. */
export type SubjectRow = Omit<SubjectChoice, "id" | "profileId">;

export function createSubjectRow(subject: Subject): SubjectRow {
  return { subject, predictedGrade: "NONE", targetGrade: "NONE", sitting: "FULL" };
}

/** Returns display text for the first list constraint that `rows` violates. */
export function getSubjectRowsError(rows: readonly SubjectRow[]): string | undefined {
  if (hasSubject(rows, "FURTHER_MATHS") && !hasSubject(rows, "MATHS")) {
    return "Further Maths needs Maths as well.";
  }
  if (rows.length < MIN_SUBJECT_COUNT) {
    return `A profile needs at least ${MIN_SUBJECT_COUNT} subjects.`;
  }
  if (rows.length > MAX_SUBJECT_COUNT) {
    return `A profile holds at most ${MAX_SUBJECT_COUNT} subjects.`;
  }
  if (hasDuplicates(rows.map((row) => row.subject))) return "Each subject can be listed only once.";
  return undefined;
}

/** Returns `plan` with `takesFurtherMaths` derived from its subject rows. */
export function deriveFurtherMathsFlag(plan: StudentPlan): StudentPlan {
  const takesFurtherMaths = hasSubject(plan.subjects, "FURTHER_MATHS");
  return { ...plan, profile: { ...plan.profile, takesFurtherMaths } };
}

/** Returns the row for `subject` in `savedRows`, or a new full A-level row. */
export function getSubjectRow(subject: Subject, savedRows: readonly SubjectRow[]): SubjectRow {
  return savedRows.find((row) => row.subject === subject) ?? createSubjectRow(subject);
}
