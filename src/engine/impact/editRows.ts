import { createSubjectRow } from "@/model/subjectRows";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import type { Subject } from "@/model/subjects";

/** Adds `subject` as a full A-level. An AS-only row is continued and keeps its grades. */
export function addFullSubject(rows: readonly SubjectRow[], subject: Subject): SubjectRow[] {
  if (!hasSubject(rows, subject)) return [...rows, createSubjectRow(subject)];
  return rows.map((row) =>
    row.subject === subject && row.sitting === "AS" ? { ...row, sitting: "FULL" } : row,
  );
}

export function removeSubject(rows: readonly SubjectRow[], subject: Subject): SubjectRow[] {
  return rows.filter((row) => row.subject !== subject);
}
