import type { Risk, RiskCategory } from "@/model/risk";
import type { Facts } from "../facts";

/** A risk without the fields that `runRules` derives from its rule. */
export interface Finding extends Omit<Risk, "id" | "ruleId" | "category" | "relatedSubjects"> {
  /** Distinguishes the findings of one rule. Omitted when the rule has at most one. */
  key?: string;
  relatedSubjects?: Risk["relatedSubjects"];
}

export interface Rule {
  id: string;
  category: RiskCategory;
  findRisks: (facts: Facts) => Finding[];
}
