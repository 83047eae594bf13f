import { formatSubjects } from "@/model/labels";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import type { KeySubject } from "@/model/subjects";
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
  /** Sentences about consequences that the lists do not show. */
  notes: string[];
}

/** Further Maths requires Maths, so toggling one can toggle the other. */
function toggleRows(
  { subject, enrolment }: SubjectImpact,
  savedRows: SubjectRow[],
): Pick<SubjectToggle, "rows" | "notes"> {
  const rows =
    enrolment === "TAKING" ? removeSubject(savedRows, subject) : addFullSubject(savedRows, subject);
  if (!hasSubject(rows, "FURTHER_MATHS") || hasSubject(rows, "MATHS")) return { rows, notes: [] };
  return subject === "MATHS"
    ? {
        rows: removeSubject(rows, "FURTHER_MATHS"),
        notes: ["Further Maths needs Maths, so this drops both."],
      }
    : {
        rows: addFullSubject(rows, "MATHS"),
        notes: ["Further Maths needs Maths, so this adds both."],
      };
}

function isSubjectMissing({ subjects }: CourseCheck, subject: KeySubject): boolean {
  return isSubjectRequired(subjects, subject) || subjects.missingPreferred.includes(subject);
}

/** Evaluates dropping the subject when it is counted, otherwise adding it. */
export function evaluateSubjectToggle(
  impact: SubjectImpact,
  plan: StudentPlan,
  ruleSet: RuleSet,
): SubjectToggle {
  const { rows, notes } = toggleRows(impact, plan.subjects);
  const outcome = getSubjectOutcome(rows, plan, ruleSet);
  const comparison = compareOutcomes(getSubjectOutcome(plan.subjects, plan, ruleSet), outcome);
  // A course that lacks the subject is listed even when another cause keeps its status unchanged.
  const courses = comparison.courses.filter(
    (change) =>
      isChanged(change) ||
      isSubjectMissing(change.before, impact.subject) ||
      isSubjectMissing(change.after, impact.subject),
  );
  const tiers = comparison.tiers.filter(isChanged);

  if (courses.length === 0 && tiers.length === 0) {
    notes.push("On its own, this would change no course or tier.");
  } else if (courses.length === 0 && plan.courses.length > 0) {
    notes.push("None of your own courses would change.");
  }
  if (outcome.student.counted.length < ruleSet.thresholds.countedSubjectMinimum) {
    notes.push("You would need another subject, as most offers are for three A-levels.");
  }
  return { rows, notes, courses, tiers };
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
