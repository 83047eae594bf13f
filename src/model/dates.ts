import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { startOfDay } from "date-fns/startOfDay";
import { formatCount } from "./text";

/** A local calendar date, `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

const DATE_FORMATS = {
  day: "d",
  month: "MMM",
  weekday: "EEEE",
  dayMonth: "d MMMM",
  long: "d MMMM yyyy",
  full: "EEEE d MMMM yyyy",
} as const;

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: "date" });
}

/** `new Date(date)` would be midnight UTC, and `parseISO` is slow without a JIT. */
export function toLocalMidnight(date: CalendarDate): Date {
  return new Date(getCalendarYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function isCalendarDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalMidnight(date), dayCount));
}

export function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(addYears(toLocalMidnight(date), yearCount));
}

/** Returns a negative count when `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(toLocalMidnight(date), toLocalMidnight(today));
}

export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function formatDate(date: CalendarDate, style: keyof typeof DATE_FORMATS = "long"): string {
  return format(toLocalMidnight(date), DATE_FORMATS[style]);
}

/** Formats `date` as "4 March", with the year when it differs from that of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, getCalendarYear(date) === getCalendarYear(today) ? "dayMonth" : "long");
}

/** Formats a signed day count as "today", "tomorrow", "in 5 days" or "2 days ago". */
export function formatDayOffset(dayCount: number): string {
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "tomorrow";
  if (dayCount === -1) return "yesterday";
  const duration = formatCount(Math.abs(dayCount), "day");
  return dayCount > 0 ? `in ${duration}` : `${duration} ago`;
}

/** Formats `date` relative to `today` when it is less than a week away, otherwise as a date. */
export function formatDueDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysUntil(date, today);
  if (Math.abs(dayCount) >= 7) return formatShortDate(date, today);
  return dayCount > 1 ? formatDate(date, "weekday") : formatDayOffset(dayCount);
}

/** Accounts for the 23-hour and 25-hour days of clock changes. */
export function getMillisecondsUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}
