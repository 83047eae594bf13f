import { capitalizeText, selectPlural, spellCount, spellNumber } from "@/model/text";
import { getQuestionNumber } from "../evidence/coverage";
import type { QuestionCoverage } from "../evidence/coverage";
import type { Facts } from "../facts";
import type { Finding, Rule } from "./rule";

function createFinding(
  { question, items, missingCount }: QuestionCoverage,
  { plan, ruleSet }: Facts,
): Finding {
  const { topic, officialWording, prompts } = ruleSet.personalStatement.questions[question];
  const [firstPrompt, secondPrompt] = prompts[plan.profile.targetArea];
  const isEmpty = items.length === 0;
  return {
    key: question,
    severity: "LOW",
    title: isEmpty
      ? `No examples yet of ${topic}`
      : `${capitalizeText(spellNumber(missingCount))} more ${selectPlural(missingCount, "example")} of ${topic}`,
    cause: `You have ${spellCount(items.length, "example")} for question ${getQuestionNumber(question)} of the personal statement: “${officialWording}”`,
    impact: `With fewer than ${spellNumber(ruleSet.evidenceMinimum)} examples, the answer tends to stay general. Details are also easy to forget.`,
    remedy: `Write down ${isEmpty ? firstPrompt : secondPrompt}. Add it to your evidence bank with what you learned.`,
    taskTitle: `Add an example of ${topic}`,
    triggers: [`evidence:${question}`],
  };
}

function findRisks(facts: Facts): Finding[] {
  if (facts.plan.profile.appliedDate !== undefined) return [];
  return facts.evidenceCoverage
    .filter((coverage) => coverage.missingCount > 0)
    .map((coverage) => createFinding(coverage, facts));
}

export const evidenceCoverageRule: Rule = {
  id: "evidence-coverage",
  category: "EVIDENCE",
  findRisks,
};
