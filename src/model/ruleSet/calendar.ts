import * as v from "valibot";
import { isCalendarDate } from "../dates";
import { calendarDateSchema } from "../fieldSchemas";
import { areasSchema, boardsSchema, textSchema, tiersSchema } from "./common";

/** Indexed like `Date.getDay()`. */
export const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"] as const;

const NON_LEAP_YEAR = 2001;
const datesByYearSchema = v.optional(v.record(v.string(), calendarDateSchema), {});

/** A yearly date, relative to a base year: the entry year, or the year of an exam session. */
const datePatternSchema = v.strictObject({
  monthDay: v.pipe(
    v.string(),
    v.check((monthDay) => isCalendarDate(`${NON_LEAP_YEAR}-${monthDay}`)),
  ),
  yearOffset: v.optional(v.number(), 0),
  /** Moves the date to the first such weekday on or after `monthDay`. */
  weekday: v.optional(v.picklist(WEEKDAYS)),
  /** Exact dates by base year. */
  published: datesByYearSchema,
  /** Dates by base year that replace the pattern and remain estimates. */
  unconfirmed: datesByYearSchema,
});
export type DatePattern = v.InferOutput<typeof datePatternSchema>;

export const boardSessionSchema = v.strictObject({
  boards: boardsSchema,
  month: v.pipe(v.number(), v.minValue(1), v.maxValue(12)),
  label: textSchema,
  /** A linear A-level is sat once, at the end of Year 13. */
  isLinear: v.optional(v.boolean(), false),
  hasUnitResits: v.optional(v.boolean(), false),
  entryDeadline: datePatternSchema,
  start: datePatternSchema,
  end: datePatternSchema,
  results: datePatternSchema,
  entryCaveat: textSchema,
  resultsNote: v.optional(textSchema),
});
export type BoardSession = v.InferOutput<typeof boardSessionSchema>;

/** `{entryYear}`, `{previousYear}` and `{nextYear}` are substituted in both fields. */
export const boardNoteSchema = v.strictObject({
  boards: boardsSchema,
  title: textSchema,
  body: textSchema,
});

export const ucasDatesSchema = v.strictObject({
  submissionOpens: datePatternSchema,
  earlyDeadline: datePatternSchema,
  januaryDeadline: datePatternSchema,
  extraOpens: datePatternSchema,
  extraCloses: datePatternSchema,
  lateDeadline: datePatternSchema,
  clearingOpens: datePatternSchema,
  finalDeadline: datePatternSchema,
  clearingCloses: datePatternSchema,
});

const testSittingSchema = v.strictObject({
  bookingOpens: datePatternSchema,
  bookingCloses: datePatternSchema,
  note: textSchema,
});
export type TestSitting = v.InferOutput<typeof testSittingSchema>;

export const admissionsTestSchema = v.strictObject({
  name: textSchema,
  areas: areasSchema,
  tiers: tiersSchema,
  /** Keyed by the UCAS deadline that the sitting serves. */
  sittings: v.strictObject({ EARLY: testSittingSchema, JANUARY: v.optional(testSittingSchema) }),
});

/** A test that few courses use. It appears on the timeline and never raises a risk. */
export const testNoteSchema = v.strictObject({
  label: textSchema,
  areas: areasSchema,
  tiers: tiersSchema,
  date: datePatternSchema,
  note: textSchema,
});
