import { countDaysUntil, formatDayOffset } from "@/model/dates";
import { getTestBookings } from "../calendar/applicationDates";
import type { TestBooking } from "../calendar/applicationDates";
import type { Facts } from "../facts";
import { getTargetTrigger } from "../targets";
import { formatDatePhrase } from "../wording/datePhrases";
import { formatAreaTiers, formatTargetNames } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

function createFinding(booking: TestBooking, { plan, ruleSet, today }: Facts): Finding | undefined {
  const { testName, closingDate, sitting, targets } = booking;
  const dayCount = countDaysUntil(closingDate.date, today);
  if (dayCount > ruleSet.thresholds.testBookingDays) return undefined;

  const common: Pick<Finding, "key" | "impact" | "triggers"> = {
    key: testName,
    impact: `Without a score, you may not be considered for ${formatTargetNames(targets)}.`,
    triggers: targets.map(getTargetTrigger),
  };
  const demand = `The ${testName} is usually needed for ${formatAreaTiers(booking.areaTiers)}`;

  if (dayCount >= 0) {
    return {
      ...common,
      severity: "MEDIUM",
      title: `${testName} booking ${closingDate.isEstimated ? "is expected to close" : "closes"} ${formatDayOffset(dayCount)}`,
      cause: `${demand}, and booking closes ${formatDatePhrase(closingDate)}.`,
      remedy: `The course page decides, so check it and book if you need to. ${sitting.note}`,
      taskTitle: `Check whether you need the ${testName}, and book it`,
    };
  }
  if (plan.profile.appliedDate !== undefined) return undefined;
  return {
    ...common,
    severity: "HIGH",
    title: `${testName} booking has closed`,
    cause: `${demand}, and booking closed ${formatDatePhrase(closingDate)}.`,
    remedy: `If you booked, this clears when you record your application date. If not, the course page decides whether you need it, so check there before turning to other courses or ${plan.profile.entryYear + 1} entry.`,
    taskTitle: `Check which of your courses need the ${testName}`,
    triggers: ["appliedDate", ...common.triggers],
  };
}

function findRisks(facts: Facts): Finding[] {
  // Bookings are chronological, so the first finding of each test is its most severe.
  const findingsByTest = new Map<string, Finding>();
  for (const booking of getTestBookings(
    facts.deadlines,
    facts.plan.profile.entryYear,
    facts.ruleSet,
  )) {
    if (findingsByTest.has(booking.testName)) continue;
    const finding = createFinding(booking, facts);
    if (finding) findingsByTest.set(booking.testName, finding);
  }
  return [...findingsByTest.values()];
}

export const admissionsTestRule: Rule = { id: "admissions-test", category: "TIMELINE", findRisks };
