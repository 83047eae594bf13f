import { getUniqueValues } from "@/model/collections";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import { getSubjectRowsError } from "@/model/subjectRows";
import type { SubjectRow } from "@/model/subjectRows";
import { formatList, spellCount } from "@/model/text";
import {
  checkAreaTiers,
  checkSubjectLists,
  getCourseLists,
  getMissingSubjects,
} from "../gates/checkSubjects";
import type { SubjectCheck } from "../gates/checkSubjects";
import { deriveStudentSubjects } from "../gates/studentSubjects";
import { hasCourseInTargetArea } from "../targets";
import { formatAreaTiers, formatCourseNames } from "../wording/targetPhrases";
import {
  compareOutcomes,
  getSubjectOutcome,
  isChanged,
  isImproved,
  isNewlyBlocked,
  isUnblocked,
} from "./compareSubjects";
import type { OutcomeComparison } from "./compareSubjects";
import { addFullSubject, removeSubject } from "./editRows";
import { describeSubjectChange } from "./whatIf";

/** Between otherwise equal candidates, a fourth subject beats a swap, and a swap beats a fifth. */
const PREFERRED_SUBJECT_COUNT = 4;

export interface SubjectSuggestion {
  rows: SubjectRow[];
  /** For example "Adding Further Maths unblocks one course". */
  summary: string;
  /** A sentence that states what the change would close. */
  tradeOff: string;
}

interface Candidate extends OutcomeComparison {
  rows: SubjectRow[];
}

/** Returns the blocked courses and, when no course is in the target area, its blocked tiers. */
function findBlockedTargets(
  rows: readonly SubjectRow[],
  plan: StudentPlan,
  ruleSet: RuleSet,
): SubjectCheck[] {
  const student = deriveStudentSubjects(rows, plan.profile, ruleSet);
  const courseChecks = plan.courses.map((course) =>
    checkSubjectLists(getCourseLists(course, student, ruleSet), student),
  );
  const tierChecks = hasCourseInTargetArea(plan)
    ? []
    : checkAreaTiers(plan.profile.targetArea, student, ruleSet);
  return [...courseChecks, ...tierChecks].filter((check) => check.status === "BLOCKED");
}

/** Lists each valid result of adding one missing subject, alone or in place of another. */
function listSingleChanges(
  { subjects }: StudentPlan,
  blockedTargets: SubjectCheck[],
): SubjectRow[][] {
  return getUniqueValues(blockedTargets.flatMap(getMissingSubjects))
    .flatMap((missingSubject) => {
      const addition = addFullSubject(subjects, missingSubject);
      const swaps = subjects
        .filter((row) => row.subject !== missingSubject)
        .map((row) => removeSubject(addition, row.subject));
      return [addition, ...swaps];
    })
    .filter((rows) => getSubjectRowsError(rows) === undefined);
}

function countRegressions({ courses, tiers }: Candidate): number {
  return [...courses, ...tiers].filter((change) => isChanged(change) && !isImproved(change)).length;
}

function countOpenTargets({ courses, tiers }: Candidate, plan: StudentPlan): number {
  const openCourses = courses.filter(({ after }) => after.subjects.status === "OPEN");
  const openTiers = tiers.filter(
    ({ after }) => after.area === plan.profile.targetArea && after.status === "OPEN",
  );
  return openCourses.length + openTiers.length;
}

function compareCandidates(first: Candidate, second: Candidate, plan: StudentPlan): number {
  return (
    countOpenTargets(second, plan) - countOpenTargets(first, plan) ||
    countRegressions(first) - countRegressions(second) ||
    Math.abs(first.rows.length - PREFERRED_SUBJECT_COUNT) -
      Math.abs(second.rows.length - PREFERRED_SUBJECT_COUNT)
  );
}

function describeBenefit({ courses, tiers }: Candidate, plan: StudentPlan): string {
  const courseCount = courses.filter(isUnblocked).length;
  if (courseCount > 0) return spellCount(courseCount, "course");
  const unblockedTiers = tiers.filter(isUnblocked).map(({ after }) => after);
  return formatAreaTiers(unblockedTiers.filter(({ area }) => area === plan.profile.targetArea));
}

function describeTradeOff({ rows, courses, tiers }: Candidate, plan: StudentPlan): string {
  const closedNames = [
    formatCourseNames(courses.filter(isNewlyBlocked).map(({ after }) => after.course)),
    formatAreaTiers(tiers.filter(isNewlyBlocked).map(({ after }) => after)),
  ].filter((names) => names !== "");
  if (closedNames.length > 0) return `It would close ${formatList(closedNames)}.`;
  if (rows.length > plan.subjects.length) {
    return `It closes nothing, but ${spellCount(rows.length, "subject")} is a heavier workload.`;
  }
  return "It closes none of the areas that Waypost checks.";
}

/** Finds the single addition or swap that leaves the fewest targets blocked, if any helps. */
export function suggestSubjectChange(
  plan: StudentPlan,
  ruleSet: RuleSet,
): SubjectSuggestion | undefined {
  const blockedTargets = findBlockedTargets(plan.subjects, plan, ruleSet);
  if (blockedTargets.length === 0) return undefined;

  const changes = listSingleChanges(plan, blockedTargets).map((rows) => ({
    rows,
    blockedCount: findBlockedTargets(rows, plan, ruleSet).length,
  }));
  const minBlockedCount = Math.min(
    blockedTargets.length - 1,
    ...changes.map((change) => change.blockedCount),
  );

  const savedOutcome = getSubjectOutcome(plan.subjects, plan, ruleSet);
  const [best] = changes
    .filter((change) => change.blockedCount === minBlockedCount)
    .map(({ rows }) => ({
      rows,
      ...compareOutcomes(savedOutcome, getSubjectOutcome(rows, plan, ruleSet)),
    }))
    .sort((first, second) => compareCandidates(first, second, plan));
  if (!best) return undefined;

  return {
    rows: best.rows,
    summary: `${describeSubjectChange(plan.subjects, best.rows)} unblocks ${describeBenefit(best, plan)}`,
    tradeOff: describeTradeOff(best, plan),
  };
}
