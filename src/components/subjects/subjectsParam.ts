import { SITTINGS } from "@/model/enums";
import { getSubjectRow } from "@/model/subjectRows";
import type { SubjectRow } from "@/model/subjectRows";
import { SUBJECTS, hasSubject } from "@/model/subjects";

/** Encodes unsaved subjects as a route parameter: "MATHS.FULL-PHYSICS.AS". */
export function encodeSubjectsParam(rows: readonly SubjectRow[]): string {
  return rows.map(({ subject, sitting }) => `${subject}.${sitting}`).join("-");
}

/** Takes grades from `savedRows`, and returns `savedRows` when `param` is absent or invalid. */
export function decodeSubjectsParam(
  param: string | undefined,
  savedRows: SubjectRow[],
): SubjectRow[] {
  if (typeof param !== "string") return savedRows;

  const rows: SubjectRow[] = [];
  for (const token of param.split("-")) {
    const [subjectName, sittingName] = token.split(".");
    const subject = SUBJECTS.find((candidate) => candidate === subjectName);
    const sitting = SITTINGS.find((candidate) => candidate === sittingName);
    if (!subject || !sitting || hasSubject(rows, subject)) return savedRows;
    rows.push({ ...getSubjectRow(subject, savedRows), sitting });
  }
  return rows;
}
