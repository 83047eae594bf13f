import type { CalendarDate } from "@/model/dates";
import { formatSubjects } from "@/model/labels";
import type { StudentPlan } from "@/model/plan";
import type { Risk } from "@/model/risk";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import { deriveFacts } from "../facts";
import type { StudentSubjects } from "../gates/studentSubjects";
import { RULES } from "../rules/ruleOrder";
import { runRules } from "../rules/runRules";
import { checkAllTiers, compareOutcomes, getSubjectOutcome } from "./compareSubjects";
import type { OutcomeComparison } from "./compareSubjects";

export interface WhatIf extends OutcomeComparison {
  student: StudentSubjects;
  topRisk: Risk | undefined;
}

/** Evaluates `plan` with `rows` in place of its subjects, and compares the result with the plan. */
export function evaluateWhatIf(
  plan: StudentPlan,
  rows: readonly SubjectRow[],
  ruleSet: RuleSet,
  today: CalendarDate,
): WhatIf {
  const subjects = rows.map((row) => ({ ...row, id: row.subject, profileId: plan.profile.id }));
  const facts = deriveFacts({ ...plan, subjects }, ruleSet, today);
  const { student, courseChecks } = facts;
  const outcome = { student, courses: courseChecks, tiers: checkAllTiers(plan, student, ruleSet) };
  return {
    ...compareOutcomes(getSubjectOutcome(plan.subjects, plan, ruleSet), outcome),
    student,
    topRisk: runRules(RULES, facts).risks[0],
  };
}

/** Formats "Swapping Chemistry for Further Maths". Returns undefined when nothing differs. */
export function describeSubjectChange(
  savedRows: readonly SubjectRow[],
  rows: readonly SubjectRow[],
): string | undefined {
  const addedRows = rows.filter(
    (row) =>
      !savedRows.some((saved) => saved.subject === row.subject && saved.sitting === row.sitting),
  );
  const removedRows = savedRows.filter((saved) => !hasSubject(rows, saved.subject));
  const addedList = formatSubjects(addedRows.map((row) => row.subject));
  const removedList = formatSubjects(removedRows.map((row) => row.subject));

  if (addedList && removedList) return `Swapping ${removedList} for ${addedList}`;
  if (removedList) return `Dropping ${removedList}`;
  if (!addedList) return undefined;
  const isContinuation = addedRows.every((row) => hasSubject(savedRows, row.subject));
  return isContinuation ? `Continuing ${addedList} past AS` : `Adding ${addedList}`;
}
