import { compareDates } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import type { Profile, StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import { getUcasDeadlines } from "../calendar/applicationDates";
import { getExamSessions } from "../calendar/examSessions";
import { getTargets } from "../targets";
import { getTestEntries, getUcasEntries } from "./applicationEntries";
import { getSessionEntries } from "./sessionEntries";
import type { TimelineEntry } from "./timelineEntry";

export type EntryTiming = "PAST" | "IN_PROGRESS" | "UPCOMING";

export interface BoardNote {
  title: string;
  body: string;
}

/** Returns the derived and custom milestones of `plan`, earliest first. */
export function buildTimeline(plan: StudentPlan, ruleSet: RuleSet): TimelineEntry[] {
  const { entryYear } = plan.profile;
  const deadlines = getUcasDeadlines(getTargets(plan), entryYear, ruleSet);
  const rulesEntries = [
    ...getUcasEntries(deadlines, entryYear, ruleSet),
    ...getTestEntries(deadlines, entryYear, ruleSet),
    ...getSessionEntries(getExamSessions(plan, ruleSet), deadlines),
  ].map((entry): TimelineEntry => ({ ...entry, source: "RULES" }));
  const userEntries = plan.milestones.map((milestone): TimelineEntry => ({
    ...milestone,
    isEstimated: false,
  }));
  return [...rulesEntries, ...userEntries].sort((first, second) =>
    compareDates(first.date, second.date),
  );
}

export function getEntryTiming(
  { date, endDate = date }: TimelineEntry,
  today: CalendarDate,
): EntryTiming {
  if (date >= today) return "UPCOMING";
  return endDate >= today ? "IN_PROGRESS" : "PAST";
}

export function findNextEntry(
  entries: TimelineEntry[],
  today: CalendarDate,
): TimelineEntry | undefined {
  return entries.find((entry) => getEntryTiming(entry, today) === "UPCOMING");
}

/** Returns the board's timing warnings for this entry year, most important first. */
export function getBoardNotes({ board, entryYear }: Profile, ruleSet: RuleSet): BoardNote[] {
  function substituteYears(template: string): string {
    return template
      .replaceAll("{previousYear}", String(entryYear - 1))
      .replaceAll("{entryYear}", String(entryYear))
      .replaceAll("{nextYear}", String(entryYear + 1));
  }
  return ruleSet.boardNotes
    .filter((note) => note.boards.includes(board))
    .map((note) => ({ title: substituteYears(note.title), body: substituteYears(note.body) }));
}
