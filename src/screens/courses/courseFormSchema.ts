import type { Control } from "react-hook-form";
import * as v from "valibot";
import { createTrimmedSchema } from "@/model/fieldSchemas";
import { parseOffer } from "@/model/parseOffer";
import { courseSchema } from "@/model/plan";
import type { CourseTarget } from "@/model/plan";

/** Converts free text to a plain grade string. Empty text means that grades are not compared. */
const offerTextSchema = v.pipe(
  v.string(),
  v.transform((text) => (text.trim() === "" ? "" : parseOffer(text)?.join(""))),
  v.string("Enter three or four grades, such as A*AA, or UCAS points, such as 120 points."),
);

export const courseFormSchema: v.GenericSchema<CourseTarget> = v.object({
  ...courseSchema.entries,
  name: createTrimmedSchema(courseSchema.entries.name),
  typicalOffer: offerTextSchema,
  isVerified: v.boolean(),
  hasEarlyDeadline: v.boolean(),
});

export type CourseControl = Control<CourseTarget, unknown, CourseTarget>;
