import type { FeeStatus } from "@/model/enums";
import { FEE_STATUS_LABELS } from "@/model/labels";
import { formatMoney } from "@/model/text";
import type { Facts } from "../facts";
import { getTargetTrigger } from "../targets";
import { formatTargetNames } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

const REMEDIES: Record<FeeStatus, string> = {
  HOME: "Check that your budget includes tuition and maintenance loans. Then look at bursaries, cheaper cities or living at home.",
  OVERSEAS:
    "Check each university’s own fee and scholarships, as they vary widely. Then compare courses with lower fees.",
};

function findRisks({ budgetFit, plan: { profile } }: Facts): Finding[] {
  const { target, totalGBP, budgetGBP, shortfallGBP, isBandMidpoint } = budgetFit;
  if (shortfallGBP <= 0) return [];

  const feeStatus = FEE_STATUS_LABELS[profile.feeStatus].toLowerCase();
  const budgetName = isBandMidpoint ? "The middle of your budget band" : "Your budget";
  return [
    {
      severity: "MEDIUM",
      title: `About ${formatMoney(shortfallGBP)} a year over budget`,
      cause: `A year of ${formatTargetNames([target])} is estimated at ${formatMoney(totalGBP)}, with ${feeStatus} fees and living costs. ${budgetName} is ${formatMoney(budgetGBP)}.`,
      impact: `You would need to find about ${formatMoney(shortfallGBP)} more for each year of the course.`,
      remedy: REMEDIES[profile.feeStatus],
      taskTitle: "Check fees and funding against your budget",
      triggers: ["budget", getTargetTrigger(target)],
    },
  ];
}

export const budgetRule: Rule = { id: "budget", category: "BUDGET", findRisks };
