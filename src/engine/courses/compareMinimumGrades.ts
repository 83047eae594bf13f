import type { Grade } from "@/model/grades";
import type { Requirement } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";
import { findMaximumMatching } from "../gates/matching";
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
  requirements: Requirement[],
  defaultGrade: Grade | undefined,
  countedRows: SubjectRow[],
  ruleSet: RuleSet,
): MinimumGradeResult {
  const gradedRequirements = requirements.map(({ anyOf, minimumGrade = defaultGrade }) => ({
    anyOf,
    minimumGrade,
  }));
  const assignment = findBestAssignment(countedRows, gradedRequirements, ruleSet);

  const result: MinimumGradeResult = { comparisons: [], uncomparedSubjects: [] };
  for (const [{ minimumGrade: requiredGrade }, { subject, predictedGrade: grade }] of assignment) {
    if (requiredGrade === undefined) continue;
    if (grade === "NONE") {
      result.uncomparedSubjects.push(subject);
    } else {
      const shortfall = getShortfall(grade, requiredGrade, ruleSet);
      result.comparisons.push({ subject, grade, requiredGrade, shortfall });
    }
  }
  return result;
}
