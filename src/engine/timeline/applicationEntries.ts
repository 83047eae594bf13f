import { formatDate } from "@/model/dates";
import type { RuleSet } from "@/model/ruleSet/schema";
import { filterTestTargets, getTestBookings } from "../calendar/applicationDates";
import type { TestBooking, UcasDeadline } from "../calendar/applicationDates";
import { resolveDate } from "../calendar/resolveDate";
import { formatTargetNames } from "../wording/targetPhrases";
import type { RulesEntry } from "./timelineEntry";

export function getUcasEntries(
  deadlines: UcasDeadline[],
  entryYear: number,
  { ucasDates }: RuleSet,
): RulesEntry[] {
  const finalDeadline = resolveDate(ucasDates.finalDeadline, entryYear);
  const entries: Omit<RulesEntry, "kind">[] = [
    {
      id: "ucas:submission",
      ...resolveDate(ucasDates.submissionOpens, entryYear),
      label: "UCAS submission opens",
      note: "Ask your school for its own deadline, which will be earlier than UCAS’s.",
    },
    ...deadlines.map(({ kind, date, isEstimated, targets }) => ({
      id: `ucas:${kind}`,
      date,
      isEstimated,
      label: kind === "EARLY" ? "UCAS early deadline" : "UCAS January deadline",
      note: `18:00 UK time, for ${formatTargetNames(targets)}.`,
    })),
    {
      id: "ucas:extra",
      ...resolveDate(ucasDates.extraOpens, entryYear),
      endDate: resolveDate(ucasDates.extraCloses, entryYear).date,
      label: "UCAS Extra",
      note: "Add a choice if you used all five and hold no offer.",
    },
    {
      id: "ucas:late",
      ...resolveDate(ucasDates.lateDeadline, entryYear),
      label: "Late applications close",
      note: "After this, applications go to Clearing.",
    },
    {
      id: "ucas:clearing",
      ...resolveDate(ucasDates.clearingOpens, entryYear),
      endDate: resolveDate(ucasDates.clearingCloses, entryYear).date,
      label: "Clearing",
      note: `For courses that still have places. New applicants must apply by ${formatDate(finalDeadline.date, "dayMonth")}.`,
    },
  ];
  return entries.map((entry) => ({ ...entry, kind: "UCAS" }));
}

function getBookingEntries(
  { testName, sitting, closingDate, targets }: TestBooking,
  entryYear: number,
): Omit<RulesEntry, "kind">[] {
  const openingDate = resolveDate(sitting.bookingOpens, entryYear);
  return [
    {
      id: `${testName}:${openingDate.date}`,
      ...openingDate,
      label: `${testName} booking opens`,
      note: "The course page decides whether you need it.",
    },
    {
      id: `${testName}:${closingDate.date}`,
      ...closingDate,
      label: `${testName} booking closes`,
      note: `Usually needed for ${formatTargetNames(targets)}, but the course page decides. ${sitting.note}`,
    },
  ];
}

export function getTestEntries(
  deadlines: UcasDeadline[],
  entryYear: number,
  ruleSet: RuleSet,
): RulesEntry[] {
  const bookingEntries = getTestBookings(deadlines, entryYear, ruleSet).flatMap((booking) =>
    getBookingEntries(booking, entryYear),
  );
  // Two sittings of a test can share an opening date.
  const uniqueBookingEntries = new Map(bookingEntries.map((entry) => [entry.id, entry])).values();

  const targets = deadlines.flatMap((deadline) => deadline.targets);
  const noteEntries = ruleSet.testNotes
    .filter((testNote) => filterTestTargets(targets, testNote).length > 0)
    .map(({ label, note, date }, index) => ({
      id: `testNote:${index}`,
      ...resolveDate(date, entryYear),
      label,
      note,
    }));

  return [...uniqueBookingEntries, ...noteEntries].map((entry) => ({
    ...entry,
    kind: "ADMISSIONS_TEST",
  }));
}
