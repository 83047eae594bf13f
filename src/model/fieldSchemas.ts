import * as v from "valibot";
import { isCalendarDate } from "./dates";
import { countCharacters, formatCount, formatNumber } from "./text";

/** Ids appear in route parameters, so the alphabet excludes URL delimiters. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w.:-]{1,64}$/));

export const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate, "Choose a date."));

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Accepts at most `maxLength` characters. Longer text is rejected, never truncated. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxCodePoints(
      maxLength,
      ({ input }) =>
        `That’s ${formatCount(countCharacters(input) - maxLength, "character")} over the limit of ${formatNumber(maxLength)}.`,
    ),
  );
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(maxLength),
    v.check((text) => text.trim() !== "", emptyMessage),
  );
}

/** Removes surrounding white space from typed text before `schema` validates it. */
export function createTrimmedSchema(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), schema);
}
