/** @jest-environment ./test/timeZoneEnvironment.js */

import { ruleSet } from "@/data/ruleSet";
import { resolveDate } from "@/engine/calendar/resolveDate";
import { groupTasks } from "@/engine/tasks/groupTasks";
import {
  addCalendarDays,
  addCalendarYears,
  countDaysUntil,
  formatDate,
  getMillisecondsUntilMidnight,
  toCalendarDate,
} from "@/model/dates";
import { buildTask } from "@test/builders";

declare function setTimeZone(timeZone: string): void;

const HOUR_MS = 3_600_000;

describe.each(["Europe/London", "Asia/Shanghai", "America/Los_Angeles"])("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  const weeks = [
    ["the US spring clock change", "2027-03-10", "2027-03-17"],
    ["the UK spring clock change", "2027-03-27", "2027-04-03"],
    ["the UK autumn clock change", "2027-10-25", "2027-11-01"],
    ["the US autumn clock change", "2027-11-07", "2027-11-14"],
    ["29 February", "2028-02-23", "2028-03-01"],
    ["the new year", "2027-12-28", "2028-01-04"],
  ];

  test.each(weeks)("counts 7 days across %s", (_event, start, end) => {
    expect(countDaysUntil(end, start)).toBe(7);
  });

  test.each(weeks)("adds 7 days across %s", (_event, start, end) => {
    expect(addCalendarDays(start, 7)).toBe(end);
  });

  test.each([
    ["2028-02-28T23:59:59.999", "2028-02-28"],
    ["2028-02-29T00:00:00.000", "2028-02-29"],
  ])("local time %s is on %s", (localTime, expected) => {
    expect(toCalendarDate(new Date(localTime))).toBe(expected);
  });

  test("formats a date without shifting it", () => {
    expect(formatDate("2027-01-09", "full")).toBe("Saturday 9 January 2027");
  });

  test("a year before 29 February is 28 February", () => {
    expect(addCalendarYears("2028-02-29", -1)).toBe("2027-02-28");
  });

  test("projects the January deadline onto a Wednesday", () => {
    expect(resolveDate(ruleSet.ucasDates.januaryDeadline, 2028).date).toBe("2028-01-12");
  });

  test.each([
    ["2028-02-28", "overdue"],
    ["2028-02-29", "upcoming"],
    ["2028-03-07", "upcoming"],
    ["2028-03-08", "later"],
  ])("on 29 February, a task due on %s is %s", (dueDate, group) => {
    expect(groupTasks([buildTask({ dueDate })], ruleSet, "2028-02-29")[group]).toHaveLength(1);
  });
});

test.each([
  ["Europe/London", "2027-06-30"],
  ["Asia/Shanghai", "2027-07-01"],
  ["America/Los_Angeles", "2027-06-30"],
])("18:00 UTC on 30 June in %s is on %s", (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(new Date("2027-06-30T18:00:00Z"))).toBe(expected);
});

test.each([
  ["Europe/London", "2027-03-28", 23],
  ["Europe/London", "2027-10-31", 25],
  ["America/Los_Angeles", "2027-03-14", 23],
  ["America/Los_Angeles", "2027-11-07", 25],
  ["Asia/Shanghai", "2027-03-28", 24],
])("in %s, the next midnight from the start of %s is in %i hours", (timeZone, date, hourCount) => {
  setTimeZone(timeZone);

  expect(getMillisecondsUntilMidnight(new Date(`${date}T00:00:00`))).toBe(hourCount * HOUR_MS);
});
