import { formatDueDate, isCalendarDate } from "./dates";

test.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2027-13-01", false],
  ["2027-1-9", false],
  ["2027-01-09T00:00", false],
])("isCalendarDate(%s) is %s", (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ["2027-01-09", "today"],
  ["2027-01-10", "tomorrow"],
  ["2027-01-15", "Friday"],
  ["2027-01-16", "16 January"],
  ["2027-01-08", "yesterday"],
  ["2027-01-03", "6 days ago"],
  ["2026-12-25", "25 December 2026"],
])("formats due date %s as %j on 9 January 2027", (date, expected) => {
  expect(formatDueDate(date, "2027-01-09")).toBe(expected);
});
