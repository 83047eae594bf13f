import { sumValues } from "@/model/collections";
import { formatAreaAndTier } from "@/model/labels";
import type { Profile, StudentPlan } from "@/model/plan";
import type { BudgetCost, CostCategory, RuleSet } from "@/model/ruleSet/schema";
import { formatMoney } from "@/model/text";
import { getTargets } from "./targets";
import type { Target } from "./targets";

interface CostEstimate {
  target: Target;
  costs: BudgetCost[];
  totalGBP: number;
}

export interface BudgetFit extends CostEstimate {
  budgetGBP: number;
  isBandMidpoint: boolean;
  /** Negative when the estimate is below the budget. */
  shortfallGBP: number;
}

function estimateCost(target: Target, applicableCosts: BudgetCost[]): CostEstimate {
  const costs = applicableCosts.filter(
    ({ tier = target.tier, areas }) => tier === target.tier && areas.includes(target.area),
  );
  return { target, costs, totalGBP: sumValues(costs.map((cost) => cost.GBP)) };
}

/** An entry without `feeStatus` applies to every profile. */
function filterByFeeStatus<Entry extends Partial<Pick<Profile, "feeStatus">>>(
  entries: Entry[],
  profile: Profile,
): Entry[] {
  return entries.filter(
    ({ feeStatus }) => feeStatus === undefined || feeStatus === profile.feeStatus,
  );
}

/** Compares one university year of the most expensive course with the budget. */
export function assessBudget(plan: StudentPlan, ruleSet: RuleSet): BudgetFit {
  const { profile } = plan;
  const applicableCosts = filterByFeeStatus(ruleSet.budgetCosts, profile);
  // The target area is costed only when the plan has no course at all.
  const highestEstimate = getTargets(plan)
    .filter((target) => target.course !== undefined || plan.courses.length === 0)
    .map((target) => estimateCost(target, applicableCosts))
    .reduce((highest, estimate) => (estimate.totalGBP > highest.totalGBP ? estimate : highest));

  const band = ruleSet.budgetBands[profile.feeStatus][profile.budgetBand];
  const budgetGBP = profile.budgetGBP ?? (band.minGBP + band.maxGBP) / 2;
  return {
    ...highestEstimate,
    budgetGBP,
    isBandMidpoint: profile.budgetGBP === undefined,
    shortfallGBP: highestEstimate.totalGBP - budgetGBP,
  };
}

export function sumCategoryCosts({ costs }: BudgetFit, category: CostCategory): number {
  return sumValues(costs.filter((cost) => cost.category === category).map((cost) => cost.GBP));
}

export function describeBudgetFit({ shortfallGBP }: BudgetFit): string {
  if (shortfallGBP === 0) return "Exactly on budget";
  return `${shortfallGBP > 0 ? "Over" : "Within"} budget by ${formatMoney(Math.abs(shortfallGBP))}`;
}

export function getBudgetAssumptions(
  { target, isBandMidpoint }: BudgetFit,
  profile: Profile,
  ruleSet: RuleSet,
): string[] {
  const basis = target.course ? `your dearest course, ${target.course.name}` : "a typical course";
  return [
    `The estimate is for ${basis} (${formatAreaAndTier(target)}).`,
    ...(isBandMidpoint
      ? ["You haven’t entered an exact budget, so the middle of your band is used."]
      : []),
    ...filterByFeeStatus(ruleSet.budgetAssumptions, profile).map(({ text }) => text),
  ];
}
