import { getUniqueValues } from "@/model/collections";
import { TIERS } from "@/model/enums";
import type { Area, CourseStatus } from "@/model/enums";
import type { CourseTarget } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { Subject } from "@/model/subjects";
import { findMaximumMatching } from "./matching";
import type { StudentSubjects } from "./studentSubjects";
import { getEffectiveGate } from "./subjectGate";
import type { AreaTier, SubjectLists } from "./subjectGate";

/** `GATE` is the tier's rule of thumb; `COURSE` is the list that the user entered. */
type ListSource = "GATE" | "COURSE";

export interface SourcedLists extends SubjectLists {
  source: ListSource;
}

export interface UnmetRequirement {
  /** Equal for requirements with the same set of subjects. */
  key: string;
  anyOf: Subject[];
  /** The subjects of `anyOf` that are not counted yet. */
  options: Subject[];
  /** Greater than 1 when one list repeats the requirement, as in "two of". */
  missingCount: number;
  source: ListSource;
}

export interface SubjectCheck {
  /** The status on subjects alone, before grades and subject count. */
  status: CourseStatus;
  unmetRequirements: UnmetRequirement[];
  missingPreferred: Subject[];
}

export interface TierCheck extends AreaTier, SubjectCheck {}

function findUnmetRequirements(
  { requiredSubjects, source }: SourcedLists,
  counted: Subject[],
): Record<string, UnmetRequirement> {
  if (requiredSubjects.length === 0) return {};

  // Narrow requirements take priority, so an unmet one is the one with the most remaining options.
  // The copies give repeated requirements distinct identities.
  const requirements = requiredSubjects
    .map(({ anyOf }) => ({ anyOf }))
    .sort((first, second) => first.anyOf.length - second.anyOf.length);
  const matching = findMaximumMatching(requirements, counted, ({ anyOf }, subject) =>
    anyOf.includes(subject),
  );
  if (matching.size === requirements.length) return {};

  const metRequirements = new Set(matching.values());
  const unmetByKey: Record<string, UnmetRequirement> = {};
  for (const { anyOf } of requirements.filter((requirement) => !metRequirements.has(requirement))) {
    const key = [...anyOf].sort().join("-");
    const options = anyOf.filter((subject) => !counted.includes(subject));
    const missingCount = (unmetByKey[key]?.missingCount ?? 0) + 1;
    unmetByKey[key] = { key, anyOf, options, missingCount, source };
  }
  return unmetByKey;
}

/** Checks each of `lists` separately. A requirement unmet in several is reported for the last. */
export function checkSubjectLists(
  lists: SourcedLists[],
  { counted }: StudentSubjects,
): SubjectCheck {
  const unmetByKey: Record<string, UnmetRequirement> = {};
  const missingPreferred: Subject[] = [];
  for (const list of lists) {
    Object.assign(unmetByKey, findUnmetRequirements(list, counted));
    for (const subject of list.preferredSubjects) {
      if (!counted.includes(subject) && !missingPreferred.includes(subject)) {
        missingPreferred.push(subject);
      }
    }
  }

  const unmetRequirements = Object.values(unmetByKey);
  const unblockedStatus = missingPreferred.length > 0 ? "AT_RISK" : "OPEN";
  const status = unmetRequirements.length > 0 ? "BLOCKED" : unblockedStatus;
  return { status, unmetRequirements, missingPreferred };
}

/** A verified course has only its own lists; an unverified one also has its tier's gate. */
export function getCourseLists(
  course: CourseTarget,
  student: StudentSubjects,
  ruleSet: RuleSet,
): SourcedLists[] {
  const { requiredSubjects, preferredSubjects } = course;
  const ownLists: SourcedLists = { requiredSubjects, preferredSubjects, source: "COURSE" };
  if (course.isVerified) return [ownLists];
  return [{ ...getEffectiveGate(course, student, ruleSet), source: "GATE" }, ownLists];
}

export function checkTier(
  areaTier: AreaTier,
  student: StudentSubjects,
  ruleSet: RuleSet,
): TierCheck {
  const gate = getEffectiveGate(areaTier, student, ruleSet);
  return {
    area: areaTier.area,
    tier: areaTier.tier,
    ...checkSubjectLists([{ ...gate, source: "GATE" }], student),
  };
}

export function checkAreaTiers(
  area: Area,
  student: StudentSubjects,
  ruleSet: RuleSet,
): TierCheck[] {
  return TIERS.map((tier) => checkTier({ area, tier }, student, ruleSet));
}

/** Lists the subjects whose absence decides `check.status`. */
export function getMissingSubjects(check: SubjectCheck): Subject[] {
  if (check.status !== "BLOCKED") return check.missingPreferred;
  return getUniqueValues(check.unmetRequirements.flatMap((unmet) => unmet.options));
}
