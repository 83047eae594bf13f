import type { CalendarDate } from "@/model/dates";
import type { Area, Tier } from "@/model/enums";
import type { TestSitting } from "@/model/ruleSet/calendar";
import type { RuleSet } from "@/model/ruleSet/schema";
import type { AreaTier } from "../gates/subjectGate";
import type { Target } from "../targets";
import { resolveDate } from "./resolveDate";
import type { ResolvedDate } from "./resolveDate";

/** In chronological order. */
const DEADLINE_KINDS = ["EARLY", "JANUARY"] as const;
type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export interface UcasDeadline extends ResolvedDate {
  kind: DeadlineKind;
  targets: Target[];
}

export interface TestBooking {
  testName: string;
  sitting: TestSitting;
  closingDate: ResolvedDate;
  targets: Target[];
  /** Every tier that usually needs the test, in the areas of `targets`. */
  areaTiers: AreaTier[];
}

export function isEarlyDeadlineArea(area: Area): boolean {
  return area === "MEDICINE";
}

function getDeadlineKind({ area, course }: Target): DeadlineKind {
  return isEarlyDeadlineArea(area) || course?.hasEarlyDeadline ? "EARLY" : "JANUARY";
}

/** Lists the UCAS deadlines that apply to at least one of `allTargets`, earliest first. */
export function getUcasDeadlines(
  allTargets: Target[],
  entryYear: number,
  { ucasDates }: RuleSet,
): UcasDeadline[] {
  return DEADLINE_KINDS.flatMap((kind) => {
    const targets = allTargets.filter((target) => getDeadlineKind(target) === kind);
    if (targets.length === 0) return [];
    const pattern = kind === "EARLY" ? ucasDates.earlyDeadline : ucasDates.januaryDeadline;
    return { kind, targets, ...resolveDate(pattern, entryYear) };
  });
}

export function filterTestTargets(
  targets: Target[],
  { areas, tiers }: { areas: Area[]; tiers: Tier[] },
): Target[] {
  return targets.filter(({ area, tier }) => areas.includes(area) && tiers.includes(tier));
}

/** Lists one booking for each test and deadline that a target usually needs. */
export function getTestBookings(
  deadlines: UcasDeadline[],
  entryYear: number,
  ruleSet: RuleSet,
): TestBooking[] {
  return ruleSet.admissionsTests.flatMap((test) =>
    deadlines.flatMap((deadline) => {
      const targets = filterTestTargets(deadline.targets, test);
      if (targets.length === 0) return [];
      const sitting = test.sittings[deadline.kind] ?? test.sittings.EARLY;
      const closingDate = resolveDate(sitting.bookingCloses, entryYear);
      const areaTiers = targets.flatMap(({ area }) => test.tiers.map((tier) => ({ area, tier })));
      return { testName: test.name, sitting, closingDate, targets, areaTiers };
    }),
  );
}

export function hasSubmissionOpened(
  entryYear: number,
  { ucasDates }: RuleSet,
  today: CalendarDate,
): boolean {
  return today >= resolveDate(ucasDates.submissionOpens, entryYear).date;
}
