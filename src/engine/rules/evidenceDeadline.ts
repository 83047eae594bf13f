import { sumValues } from "@/model/collections";
import { countDaysUntil, formatDayOffset } from "@/model/dates";
import { formatList, selectPlural, spellCount, spellNumber } from "@/model/text";
import type { Facts } from "../facts";
import { formatDatePhrase } from "../wording/datePhrases";
import type { Finding, Rule } from "./rule";

function findRisks({ plan, deadlines, evidenceCoverage, ruleSet, today }: Facts): Finding[] {
  const uncovered = evidenceCoverage.filter((coverage) => coverage.missingCount > 0);
  const nextDeadline = deadlines.find((deadline) => deadline.date >= today);
  if (plan.profile.appliedDate !== undefined || uncovered.length === 0 || !nextDeadline) return [];

  const dayCount = countDaysUntil(nextDeadline.date, today);
  if (dayCount > ruleSet.thresholds.evidenceDeadlineDays) return [];

  const { questions, minAnswerLength } = ruleSet.personalStatement;
  const questionList = formatList(
    uncovered.map(({ question }) => `“${questions[question].title}”`),
  );
  const missingExamples = spellCount(
    sumValues(uncovered.map((coverage) => coverage.missingCount)),
    "example",
  );
  return [
    {
      severity: "HIGH",
      title: `Your statement is due ${formatDayOffset(dayCount)} and is short of evidence`,
      cause: `Your UCAS deadline is ${formatDatePhrase(nextDeadline)}. ${questionList} ${selectPlural(uncovered.length, "has", "have")} fewer than ${spellNumber(ruleSet.evidenceMinimum)} examples.`,
      impact: `Each answer needs at least ${minAnswerLength} characters, and it is hard to make them specific without examples.`,
      remedy: `Set aside an hour this week to add ${missingExamples} to your evidence bank. Start with things you have already done.`,
      taskTitle: "Add examples for your personal statement",
      triggers: [...uncovered.map(({ question }) => `evidence:${question}` as const), "entryYear"],
    },
  ];
}

export const evidenceDeadlineRule: Rule = {
  id: "evidence-deadline",
  category: "EVIDENCE",
  findRisks,
};
