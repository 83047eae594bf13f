import { getCalendarYear } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import type { SchoolYear } from "@/model/enums";

const SCHOOL_YEAR_START = "09-01";

export function getSchoolYear(date: CalendarDate, entryYear: number): SchoolYear {
  if (date < `${entryYear - 2}-${SCHOOL_YEAR_START}`) return "BEFORE_YEAR_12";
  if (date < `${entryYear - 1}-${SCHOOL_YEAR_START}`) return "YEAR_12";
  if (date < `${entryYear}-${SCHOOL_YEAR_START}`) return "YEAR_13";
  return "AFTER_YEAR_13";
}

export function isEntryYearArchived(entryYear: number, today: CalendarDate): boolean {
  return entryYear < getCalendarYear(today);
}

export function isTooLateToStartSubject(schoolYear: SchoolYear): boolean {
  return schoolYear === "YEAR_13" || schoolYear === "AFTER_YEAR_13";
}
