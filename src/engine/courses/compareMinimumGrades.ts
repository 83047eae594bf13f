import type { Grade } from "@/model/grades";
import type { Requirement } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";
import { findMaximumMatching } from "../gates/matching";
import type { SubjectLists } from "../gates/subjectGate";
import { getShortfall } from "./compareOffer";
import type { GradeComparison } from "./compareOffer";

interface MinimumGradeResult {
  comparisons: GradeComparison[];
  /** Required subjects that have a minimum grade but no predicted grade. */
  uncomparedSubjects: Subject[];
}

/** Of the assignments that meet the most requirements, finds one with the least maximum shortfall. */
function findBestAssignment(
  rows: SubjectRow[],
  requirements: Requirement[],
  ruleSet: RuleSet,
): Map<Requirement, SubjectRow> {
  function matchWithinShortfall(maxShortfall: number): Map<Requirement, SubjectRow> {
    return findMaximumMatching(
      rows,
      requirements,
      ({ subject, predictedGrade }, { anyOf, minimumGrade }) => {
        if (!anyOf.includes(subject)) return false;
        if (predictedGrade === "NONE" || minimumGrade === undefined) return true;
        return getShortfall(predictedGrade, minimumGrade, ruleSet) <= maxShortfall;
      },
    );
  }

  let assignment = matchWithinShortfall(0);
  if (assignment.size === requirements.length) return assignment;

  const maxSize = matchWithinShortfall(Infinity).size;
  for (let maxShortfall = 1; assignment.size < maxSize; maxShortfall += 1) {
    assignment = matchWithinShortfall(maxShortfall);
  }
  return assignment;
}

/** Compares each required subject with its `minimumGrade`, or `defaultGrade` when it has none. */
export function compareMinimumGrades(
  lists: SubjectLists[],
  defaultGrade: Grade | undefined,
  countedRows: SubjectRow[],
  ruleSet: RuleSet,
): MinimumGradeResult {
  const result: MinimumGradeResult = { comparisons: [], uncomparedSubjects: [] };

  function addComparison(
    { subject, predictedGrade: grade }: SubjectRow,
    { minimumGrade: requiredGrade }: Requirement,
  ): void {
    if (requiredGrade === undefined) return;
    if (grade !== "NONE") {
      const shortfall = getShortfall(grade, requiredGrade, ruleSet);
      result.comparisons.push({ subject, grade, requiredGrade, shortfall });
    } else if (!result.uncomparedSubjects.includes(subject)) {
      result.uncomparedSubjects.push(subject);
    }
  }

  for (const { requiredSubjects } of lists) {
    if (requiredSubjects.length === 0) continue;
    const requirements = requiredSubjects.map(({ anyOf, minimumGrade = defaultGrade }) => ({
      anyOf,
      minimumGrade,
    }));
    findBestAssignment(countedRows, requirements, ruleSet).forEach(addComparison);
  }
  return result;
}
