import type { CalendarDate } from "@/model/dates";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { BudgetFit } from "./budget";
import { assessCourse } from "./courses/assessCourse";
import type { CourseAssessment } from "./courses/assessCourse";
import { deriveFacts } from "./facts";
import type { TierCheck } from "./gates/checkSubjects";
import type { StudentSubjects } from "./gates/studentSubjects";
import { RULES } from "./rules/ruleOrder";
import { runRules } from "./rules/runRules";
import type { RuleResults } from "./rules/runRules";
import { getNextActions } from "./tasks/nextActions";
import type { NextActionList } from "./tasks/nextActions";

export interface Evaluation extends RuleResults, NextActionList {
  /** In the order of `plan.courses`. */
  courseAssessments: CourseAssessment[];
  student: StudentSubjects;
  targetAreaTiers: TierCheck[];
  budgetFit: BudgetFit;
}

/** Pure: the result depends only on the arguments, which are not modified. */
export function evaluatePlan(plan: StudentPlan, ruleSet: RuleSet, today: CalendarDate): Evaluation {
  const facts = deriveFacts(plan, ruleSet, today);
  const ruleResults = runRules(RULES, facts);
  return {
    ...ruleResults,
    ...getNextActions(plan.tasks, ruleResults.risks, ruleSet, today),
    courseAssessments: facts.courseChecks.map(assessCourse),
    student: facts.student,
    targetAreaTiers: facts.targetAreaTiers,
    budgetFit: facts.budgetFit,
  };
}
