import { compareGrades } from "@/model/grades";
import type { Profile } from "@/model/plan";
import type { AbsenceReason } from "@/model/ruleSet/guidance";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";

/** The inputs of every subject gate. */
export interface StudentSubjects {
  rows: readonly SubjectRow[];
  /** The rows that can meet a requirement, highest predicted grade first. */
  countedRows: SubjectRow[];
  counted: Subject[];
  isFurtherMathsOffered: boolean;
}

export function deriveStudentSubjects(
  rows: readonly SubjectRow[],
  { isFurtherMathsOffered }: Profile,
  ruleSet: RuleSet,
): StudentSubjects {
  const countedRows = rows
    .filter((row) => row.sitting !== "AS" && !ruleSet.uncountedSubjects.includes(row.subject))
    .sort((first, second) => compareGrades(first.predictedGrade, second.predictedGrade));
  return {
    rows,
    countedRows,
    counted: countedRows.map((row) => row.subject),
    isFurtherMathsOffered,
  };
}

/** `subject` must not be in `student.counted`. */
export function getAbsenceReason(subject: Subject, student: StudentSubjects): AbsenceReason {
  const row = student.rows.find((candidate) => candidate.subject === subject);
  if (row) return row.sitting === "AS" ? "AS_ONLY" : "NOT_COUNTED";
  return subject === "FURTHER_MATHS" && !student.isFurtherMathsOffered
    ? "NOT_OFFERED"
    : "NOT_TAKEN";
}

/** True when `subject` is absent for a reason that waives a waivable requirement. */
export function canWaiveSubject(subject: Subject, student: StudentSubjects): boolean {
  if (student.counted.includes(subject)) return false;
  const reason = getAbsenceReason(subject, student);
  return reason === "AS_ONLY" || reason === "NOT_OFFERED";
}
