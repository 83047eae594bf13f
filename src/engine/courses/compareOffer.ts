import { compareGrades } from "@/model/grades";
import type { Grade } from "@/model/grades";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";

/** The grade gap is summed over this many subjects, and needs this many known grades. */
export const BEST_GRADE_COUNT = 3;

export interface SubjectGrade {
  subject: Subject;
  grade: Grade;
}

export interface GradeComparison extends SubjectGrade {
  requiredGrade: Grade;
  /** Points below `requiredGrade`; negative when `grade` exceeds it. */
  shortfall: number;
}

export interface OfferComparison {
  /** The sorted grades against the sorted offer, by index. */
  comparisons: GradeComparison[];
  gap: number;
}

export function getShortfall(grade: Grade, requiredGrade: Grade, { gradeOrder }: RuleSet): number {
  return gradeOrder.indexOf(requiredGrade) - gradeOrder.indexOf(grade);
}

/** Returns the grades in `field` that are not `NONE`, highest first. */
export function getKnownGrades(
  rows: readonly SubjectRow[],
  field: "predictedGrade" | "targetGrade",
): SubjectGrade[] {
  return rows
    .flatMap((row) => {
      const grade = row[field];
      return grade === "NONE" ? [] : [{ subject: row.subject, grade }];
    })
    .sort((first, second) => compareGrades(first.grade, second.grade));
}

/** Returns undefined when `offer` is empty or `knownGrades` has fewer than three entries. */
export function compareOffer(
  knownGrades: SubjectGrade[],
  offer: Grade[],
  ruleSet: RuleSet,
): OfferComparison | undefined {
  if (offer.length === 0 || knownGrades.length < BEST_GRADE_COUNT) return undefined;

  const comparisons: GradeComparison[] = [];
  let gap = 0;
  for (const { subject, grade } of knownGrades) {
    const requiredGrade = offer[comparisons.length];
    if (!requiredGrade) break;
    const shortfall = getShortfall(grade, requiredGrade, ruleSet);
    if (comparisons.length < BEST_GRADE_COUNT) gap += shortfall;
    comparisons.push({ subject, grade, requiredGrade, shortfall });
  }
  return { comparisons, gap };
}

export function getSubjectsWithShortfall(comparisons: GradeComparison[]): Subject[] {
  return comparisons.filter(({ shortfall }) => shortfall > 0).map(({ subject }) => subject);
}

/** Lists the subjects with the same grade as `comparison`, any of which could be raised instead. */
export function getTiedSubjects(
  comparison: GradeComparison,
  { comparisons }: OfferComparison,
): Subject[] {
  if (comparison.shortfall <= 0 || !comparisons.includes(comparison)) return [];
  return comparisons
    .filter(
      ({ grade, shortfall }) => grade === comparison.grade && shortfall < comparison.shortfall,
    )
    .map(({ subject }) => subject);
}
