import type { Grade } from "@/model/grades";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";
import type { SubjectLists } from "../gates/subjectGate";
import { compareMinimumGrades } from "./compareMinimumGrades";
import { compareOffer, getKnownGrades } from "./compareOffer";
import type { GradeComparison, OfferComparison, SubjectGrade } from "./compareOffer";

export interface StudentGrades {
  countedRows: SubjectRow[];
  predictedGrades: SubjectGrade[];
  targetGrades: SubjectGrade[];
}

export interface GradeCheck {
  offer: Grade[];
  /** Undefined when the predicted grades could not be compared with `offer`. */
  prediction: OfferComparison | undefined;
  /** The summed shortfall of the best three predicted grades, at least 0. */
  gap: number;
  /** The largest single shortfall, when it exceeds `gap`. */
  minimumShortfall: GradeComparison | undefined;
  /** The target grades, when they miss `offer` and there is no other grade risk. */
  missedTarget: OfferComparison | undefined;
  uncomparedSubjects: Subject[];
  hasRisk: boolean;
}

export function deriveStudentGrades(countedRows: SubjectRow[]): StudentGrades {
  return {
    countedRows,
    predictedGrades: getKnownGrades(countedRows, "predictedGrade"),
    targetGrades: getKnownGrades(countedRows, "targetGrade"),
  };
}

function findLargestShortfall(
  comparisons: GradeComparison[],
  lowerBound: number,
): GradeComparison | undefined {
  return comparisons
    .filter(({ shortfall }) => shortfall > lowerBound)
    .sort((first, second) => second.shortfall - first.shortfall)[0];
}

export function checkGrades(
  offer: Grade[],
  lists: SubjectLists[],
  grades: StudentGrades,
  ruleSet: RuleSet,
): GradeCheck {
  const prediction = compareOffer(grades.predictedGrades, offer, ruleSet);
  const gap = Math.max(prediction?.gap ?? 0, 0);

  const minimumGrades = compareMinimumGrades(lists, offer.at(-1), grades.countedRows, ruleSet);
  const comparisons = minimumGrades.comparisons.concat(prediction?.comparisons ?? []);
  const minimumShortfall = findLargestShortfall(comparisons, gap);
  const hasPredictionRisk = gap > 0 || minimumShortfall !== undefined;

  const target = hasPredictionRisk ? undefined : compareOffer(grades.targetGrades, offer, ruleSet);
  const missedTarget = target?.comparisons.some(({ shortfall }) => shortfall > 0)
    ? target
    : undefined;

  return {
    offer,
    prediction,
    gap,
    minimumShortfall,
    missedTarget,
    uncomparedSubjects: minimumGrades.uncomparedSubjects,
    hasRisk: hasPredictionRisk || missedTarget !== undefined,
  };
}
