import { formatSubjects } from "@/model/labels";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import type { CourseCheck } from "../courses/checkCourse";
import { formatUnmetRequirements } from "../wording/subjectPhrases";
import { compareOutcomes, getSubjectOutcome, isChanged } from "./compareSubjects";
import type { Change, OutcomeComparison } from "./compareSubjects";
import { addFullSubject, removeSubject } from "./editRows";
import { isSubjectRequired } from "./subjectImpact";
import type { SubjectImpact } from "./subjectImpact";

/** `courses` and `tiers` hold only the entries that the toggle affects. */
export interface SubjectToggle extends OutcomeComparison {
  rows: SubjectRow[];
  /** Set when the toggle also changes a second subject. */
  dependencyNote?: string;
}

/** Further Maths requires Maths, so toggling one can toggle the other. */
function toggleRows(
  { subject, enrolment }: SubjectImpact,
  savedRows: SubjectRow[],
): Pick<SubjectToggle, "rows" | "dependencyNote"> {
  const rows =
    enrolment === "TAKING" ? removeSubject(savedRows, subject) : addFullSubject(savedRows, subject);
  if (!hasSubject(rows, "FURTHER_MATHS") || hasSubject(rows, "MATHS")) return { rows };
  return subject === "MATHS"
    ? {
        rows: removeSubject(rows, "FURTHER_MATHS"),
        dependencyNote: "Further Maths needs Maths, so this drops both.",
      }
    : {
        rows: addFullSubject(rows, "MATHS"),
        dependencyNote: "Further Maths needs Maths, so this adds both.",
      };
}

/** Evaluates dropping the subject when it is counted, otherwise adding it. */
export function evaluateSubjectToggle(
  impact: SubjectImpact,
  plan: StudentPlan,
  ruleSet: RuleSet,
): SubjectToggle {
  const toggle = toggleRows(impact, plan.subjects);
  const { courses, tiers } = compareOutcomes(
    getSubjectOutcome(plan.subjects, plan, ruleSet),
    getSubjectOutcome(toggle.rows, plan, ruleSet),
  );
  return {
    ...toggle,
    // A course that stays blocked is listed when the subject is one of several that it lacks.
    courses: courses.filter(
      (change) => isChanged(change) || isSubjectRequired(change.before.subjects, impact.subject),
    ),
    tiers: tiers.filter(isChanged),
  };
}

/** States in a few words why a course is not open after a change. */
export function describeRemainingRisk({ before, after }: Change<CourseCheck>): string | undefined {
  const { status, unmetRequirements, missingPreferred } = after.subjects;
  if (status === "BLOCKED") {
    return `${before.status === "BLOCKED" ? "Still needs" : "Needs"} ${formatUnmetRequirements(unmetRequirements)}`;
  }
  if (status === "AT_RISK") return `Prefers ${formatSubjects(missingPreferred)}`;
  if (after.hasTooFewSubjects) return "Too few A-levels";
  if (after.grades.hasRisk) return "On grades";
  return before.grades.prediction && !after.grades.prediction ? "Grades not compared" : undefined;
}
