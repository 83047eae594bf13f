import { getUniqueValues } from "@/model/collections";
import { TIERS } from "@/model/enums";
import type { Area } from "@/model/enums";
import { AREA_LABELS, TIER_LABELS } from "@/model/labels";
import type { CourseTarget } from "@/model/plan";
import { formatList } from "@/model/text";
import type { AreaTier } from "../gates/subjectGate";
import type { Target } from "../targets";

/** A longer list ends in "and N more"; the risk's triggers still identify every course. */
const MAX_NAME_COUNT = 8;

function formatNames(names: string[]): string {
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const visibleNames = names.slice(0, MAX_NAME_COUNT - 1);
  return formatList([...visibleNames, `${names.length - visibleNames.length} more`]);
}

export function formatCourseNames(courses: CourseTarget[]): string {
  return formatNames(courses.map((course) => course.name));
}

export function formatAreaName(area: Area): string {
  return area === "OTHER" ? "your subject area" : AREA_LABELS[area];
}

export function formatTargetNames(targets: Target[]): string {
  return formatNames(targets.map(({ course, area }) => course?.name ?? formatAreaName(area)));
}

/** Formats "Medicine and top-selective Engineering". An area with every tier has no tier name. */
export function formatAreaTiers(areaTiers: readonly AreaTier[]): string {
  const areasByPrefix = new Map<string, string[]>();
  for (const area of getUniqueValues(areaTiers.map((areaTier) => areaTier.area))) {
    const tiers = TIERS.filter((tier) =>
      areaTiers.some((other) => other.area === area && other.tier === tier),
    );
    const tierNames = tiers.map((tier) => TIER_LABELS[tier].toLowerCase());
    const prefix = tiers.length === TIERS.length ? "" : `${formatList(tierNames)} `;
    areasByPrefix.set(prefix, [...(areasByPrefix.get(prefix) ?? []), AREA_LABELS[area]]);
  }
  // Whole areas come first, so that no tier name appears to qualify them.
  const phrases = [...areasByPrefix]
    .sort(([firstPrefix], [secondPrefix]) => firstPrefix.length - secondPrefix.length)
    .map(([prefix, areaNames]) => prefix + formatList(areaNames));
  return phrases.some((phrase) => phrase.includes(" and "))
    ? phrases.join(" plus ")
    : formatList(phrases);
}
