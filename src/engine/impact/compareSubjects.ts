import { getUniqueValues } from "@/model/collections";
import { AREAS, COURSE_STATUSES } from "@/model/enums";
import type { Area, CourseStatus } from "@/model/enums";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { SubjectRow } from "@/model/subjectRows";
import { checkCourses } from "../courses/checkCourse";
import type { CourseCheck } from "../courses/checkCourse";
import { checkAreaTiers } from "../gates/checkSubjects";
import type { TierCheck } from "../gates/checkSubjects";
import { deriveStudentSubjects } from "../gates/studentSubjects";
import type { StudentSubjects } from "../gates/studentSubjects";
import { getTargetAreas } from "../targets";

/** The status of every course and tier for one set of subjects. */
export interface SubjectOutcome {
  student: StudentSubjects;
  courses: CourseCheck[];
  tiers: TierCheck[];
}

export interface Change<Check extends { status: CourseStatus }> {
  before: Check;
  after: Check;
}

/** One entry for every course and tier, changed or not. */
export interface OutcomeComparison {
  courses: Change<CourseCheck>[];
  tiers: Change<TierCheck>[];
}

type StatusChange = Change<{ status: CourseStatus }>;

/** Lists the areas that have subject gates, with the student's target areas first. */
export function getGatedAreas(plan: StudentPlan): Area[] {
  return getUniqueValues([...getTargetAreas(plan), ...AREAS]).filter((area) => area !== "OTHER");
}

export function checkAllTiers(
  plan: StudentPlan,
  student: StudentSubjects,
  ruleSet: RuleSet,
): TierCheck[] {
  return getGatedAreas(plan).flatMap((area) => checkAreaTiers(area, student, ruleSet));
}

export function getSubjectOutcome(
  rows: readonly SubjectRow[],
  plan: StudentPlan,
  ruleSet: RuleSet,
): SubjectOutcome {
  const student = deriveStudentSubjects(rows, plan.profile, ruleSet);
  return {
    student,
    courses: checkCourses(plan.courses, student, ruleSet),
    tiers: checkAllTiers(plan, student, ruleSet),
  };
}

function zipChecks<Check extends { status: CourseStatus }>(
  beforeChecks: Check[],
  afterChecks: Check[],
): Change<Check>[] {
  return beforeChecks.map((before, index) => ({ before, after: afterChecks[index] ?? before }));
}

/** Both outcomes must come from the same plan, so that their checks correspond by index. */
export function compareOutcomes(before: SubjectOutcome, after: SubjectOutcome): OutcomeComparison {
  return {
    courses: zipChecks(before.courses, after.courses),
    tiers: zipChecks(before.tiers, after.tiers),
  };
}

export function isChanged({ before, after }: StatusChange): boolean {
  return before.status !== after.status;
}

export function isImproved({ before, after }: StatusChange): boolean {
  return COURSE_STATUSES.indexOf(after.status) < COURSE_STATUSES.indexOf(before.status);
}

export function isUnblocked({ before, after }: StatusChange): boolean {
  return before.status === "BLOCKED" && after.status !== "BLOCKED";
}

export function isNewlyBlocked({ before, after }: StatusChange): boolean {
  return before.status !== "BLOCKED" && after.status === "BLOCKED";
}

interface TierTransition {
  before: CourseStatus;
  after: CourseStatus;
  tiers: TierCheck[];
}

/** Merges the tiers that make the same transition. Each of `targetAreas` keeps its own groups. */
export function groupTierChanges(
  changes: Change<TierCheck>[],
  targetAreas: Area[],
): TierTransition[] {
  const transitions = new Map<string, TierTransition>();
  for (const { before, after } of changes) {
    const key = `${targetAreas.indexOf(after.area)}:${before.status}:${after.status}`;
    const tiers = [...(transitions.get(key)?.tiers ?? []), after];
    transitions.set(key, { before: before.status, after: after.status, tiers });
  }
  return [...transitions.values()];
}
