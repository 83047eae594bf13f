import { addDays } from "date-fns/addDays";
import { toCalendarDate, toLocalMidnight } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import { WEEKDAYS } from "@/model/ruleSet/calendar";
import type { DatePattern } from "@/model/ruleSet/calendar";

export interface ResolvedDate {
  date: CalendarDate;
  isEstimated: boolean;
}

function projectDate(
  { monthDay, yearOffset, weekday }: DatePattern,
  baseYear: number,
): CalendarDate {
  const earliestDate = `${baseYear + yearOffset}-${monthDay}`;
  if (weekday === undefined) return earliestDate;

  const earliestDay = toLocalMidnight(earliestDate);
  const dayOffset =
    (WEEKDAYS.indexOf(weekday) - earliestDay.getDay() + WEEKDAYS.length) % WEEKDAYS.length;
  return toCalendarDate(addDays(earliestDay, dayOffset));
}

/** Returns the published date for `baseYear`, or an estimate when there is none. */
export function resolveDate(pattern: DatePattern, baseYear: number): ResolvedDate {
  const publishedDate = pattern.published[baseYear];
  if (publishedDate) return { date: publishedDate, isEstimated: false };
  return {
    date: pattern.unconfirmed[baseYear] ?? projectDate(pattern, baseYear),
    isEstimated: true,
  };
}
