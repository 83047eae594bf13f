import { getUniqueValues } from "@/model/collections";
import { AREA_LABELS } from "@/model/labels";
import { formatCount, formatList, selectPlural, spellCount, spellNumber } from "@/model/text";
import { formatAreaTiers } from "../wording/targetPhrases";
import { getTargetDemands } from "./subjectImpact";
import type { SubjectImpact } from "./subjectImpact";

export interface Verdict {
  /** A few words for a list row. */
  summary: string;
  sentence: string;
}

/** Formats "your course", "both your courses" or "one of your three courses". */
function formatCourseShare(count: number, totalCount: number): string {
  if (count < totalCount) {
    return `${spellNumber(count)} of your ${spellCount(totalCount, "course")}`;
  }
  if (count === 1) return "your course";
  return count === 2 ? "both your courses" : `all ${spellNumber(count)} of your courses`;
}

/** Returns "Without it, …" for `blockedClause`, and names the related tiers that are not blocked. */
function describeBlock(blockedClause: string, impact: SubjectImpact): string {
  const blockedAreas = impact.exclusivelyRequiredBy.targetTiers.map(({ area }) => area);
  const availableTiers = impact.availableTiers.filter(({ area }) => blockedAreas.includes(area));
  const availableClause =
    availableTiers.length > 0
      ? `, but you can still apply for ${formatAreaTiers(availableTiers)}`
      : "";
  return `Without ${impact.enrolment === "AS_ONLY" ? "the full A-level" : "it"}, ${blockedClause}${availableClause}.`;
}

function getCourseVerdict(impact: SubjectImpact, totalCourseCount: number): Verdict | undefined {
  const dependentCount = impact.requiredBy.courses.length;
  if (dependentCount === 0) return undefined;

  const dependents = formatCourseShare(dependentCount, totalCourseCount);
  if (impact.enrolment === "TAKING") {
    return {
      summary: `Needed for ${formatCount(dependentCount, "course")}`,
      sentence: `Keep it: dropping it would block ${dependents}.`,
    };
  }
  const blockedCount = impact.exclusivelyRequiredBy.courses.length;
  if (blockedCount === 0) {
    return {
      summary: `An option for ${formatCount(dependentCount, "course")}`,
      sentence: `It is one of several subjects that could fill a gap for ${dependents}.`,
    };
  }
  return {
    summary: `Blocks ${formatCount(blockedCount, "course")}`,
    sentence: describeBlock(
      `${formatCourseShare(blockedCount, totalCourseCount)} ${selectPlural(blockedCount, "is", "are")} blocked`,
      impact,
    ),
  };
}

function getTierVerdict(impact: SubjectImpact, totalCourseCount: number): Verdict | undefined {
  const dependentTiers = impact.requiredBy.targetTiers;
  if (dependentTiers.length === 0) return undefined;

  const hasCourses = totalCourseCount > 0;
  if (impact.enrolment === "TAKING") {
    return {
      summary: `Needed in ${formatCount(dependentTiers.length, "tier")}`,
      sentence: `${hasCourses ? "No course on your list needs it, but" : "Keep it:"} dropping it would block most ${formatAreaTiers(dependentTiers)} courses.`,
    };
  }
  const blockedTiers = impact.exclusivelyRequiredBy.targetTiers;
  if (blockedTiers.length === 0) {
    return {
      summary: `An option in ${formatCount(dependentTiers.length, "tier")}`,
      sentence: `It is one of several subjects that could fill a gap for ${formatAreaTiers(dependentTiers)}.`,
    };
  }
  const blockedClause = `most ${formatAreaTiers(blockedTiers)} courses are blocked`;
  return {
    summary: `Blocks ${formatCount(blockedTiers.length, "tier")}`,
    sentence: hasCourses
      ? `No course on your list needs it, but ${blockedClause} without it.`
      : describeBlock(blockedClause, impact),
  };
}

function getPreferredVerdict(impact: SubjectImpact, totalCourseCount: number): Verdict | undefined {
  const { courses, targetTiers } = impact.preferredBy;
  if (courses.length === 0 && targetTiers.length === 0) return undefined;

  const hasCourses = courses.length > 0;
  const summary = hasCourses
    ? `Preferred by ${formatCount(courses.length, "course")}`
    : `Preferred in ${formatCount(targetTiers.length, "tier")}`;
  const preference = hasCourses
    ? `${formatCourseShare(courses.length, totalCourseCount)} ${selectPlural(courses.length, "prefers", "prefer")}`
    : `${formatAreaTiers(targetTiers)} courses often prefer`;

  switch (impact.enrolment) {
    case "TAKING":
      return {
        summary,
        sentence: `Dropping it would block none of your targets, but ${preference} it.`,
      };
    case "AS_ONLY":
      return {
        summary,
        sentence: `Stopping at AS blocks none of your targets, but ${preference} the full A-level.`,
      };
    case "NOT_OFFERED":
      return {
        summary,
        sentence: `Universities often allow for a school that doesn’t teach it, so it blocks none of your targets, though ${preference} it.`,
      };
    default:
      return { summary, sentence: `None of your targets needs it, but ${preference} it.` };
  }
}

function getOptionalVerdict(impact: SubjectImpact): Verdict {
  const acceptingAreas = getTargetDemands(impact).map(({ area }) => AREA_LABELS[area]);
  if (acceptingAreas.length > 0) {
    return {
      summary: "Accepted, not needed",
      sentence: `It counts as a second science for ${formatList(acceptingAreas)}, but your other subjects already cover that.`,
    };
  }
  if (impact.hasUnknownRequirements) {
    return {
      summary: "Check the course page",
      sentence:
        "Nothing you have entered needs it, but Waypost has no subject rules for other areas, so check each course page.",
    };
  }

  const gatedAreas = impact.targetAreas
    .filter((area) => area !== "OTHER")
    .map((area) => AREA_LABELS[area]);
  const targetNames =
    gatedAreas.length === impact.targetAreas.length ? formatList(gatedAreas, "or") : "your courses";
  const otherAreas = getUniqueValues(
    impact.requiredBy.otherTiers.map(({ area }) => AREA_LABELS[area]),
  );
  if (impact.enrolment === "TAKING" && otherAreas.length > 0) {
    return {
      summary: "Opens other areas",
      sentence: `You don’t need it for ${targetNames}, but it keeps options open in ${formatList(otherAreas)}.`,
    };
  }
  return { summary: "No target needs it", sentence: `You don’t need it for ${targetNames}.` };
}

export function getVerdict(impact: SubjectImpact, totalCourseCount: number): Verdict {
  return (
    getCourseVerdict(impact, totalCourseCount) ??
    getTierVerdict(impact, totalCourseCount) ??
    getPreferredVerdict(impact, totalCourseCount) ??
    getOptionalVerdict(impact)
  );
}
