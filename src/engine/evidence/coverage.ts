import { compareDates } from "@/model/dates";
import { QUESTIONS } from "@/model/enums";
import type { Question } from "@/model/enums";
import type { EvidenceItem } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";

export interface QuestionCoverage {
  question: Question;
  /** Oldest first. */
  items: EvidenceItem[];
  /** Items still needed to reach `evidenceMinimum`. */
  missingCount: number;
}

export function getEvidenceCoverage(
  evidenceItems: EvidenceItem[],
  { evidenceMinimum }: RuleSet,
): QuestionCoverage[] {
  return QUESTIONS.map((question) => {
    const items = evidenceItems
      .filter((item) => item.question === question)
      .sort((first, second) => compareDates(first.date, second.date));
    return { question, items, missingCount: Math.max(evidenceMinimum - items.length, 0) };
  });
}

export function getQuestionNumber(question: Question): number {
  return QUESTIONS.indexOf(question) + 1;
}
