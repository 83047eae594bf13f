import * as v from "valibot";
import { AREAS, BOARDS, QUESTIONS, SCHOOL_YEARS } from "../enums";
import { MAX_TITLE_LENGTH } from "../limits";
import { KEY_SUBJECTS } from "../subjects";
import { areasSchema, boardsSchema, textSchema } from "./common";

/** Why a subject is not among the student's counted subjects. */
const ABSENCE_REASONS = ["NOT_TAKEN", "AS_ONLY", "NOT_OFFERED", "NOT_COUNTED"] as const;
export type AbsenceReason = (typeof ABSENCE_REASONS)[number];

/** An omitted filter matches every value. */
const audienceEntries = {
  areas: v.optional(areasSchema, [...AREAS]),
  boards: v.optional(boardsSchema, [...BOARDS]),
};

const rationaleSchema = v.strictObject({
  area: v.picklist(AREAS),
  summary: textSchema,
  topics: v.array(textSchema),
  /** A clause, without a full stop, that names known exceptions to the area's gate. */
  exception: v.optional(textSchema),
});
export type Rationale = v.InferOutput<typeof rationaleSchema>;

const alternativeSchema = v.strictObject({
  ...audienceEntries,
  schoolYears: v.optional(v.array(v.picklist(SCHOOL_YEARS)), [...SCHOOL_YEARS]),
  absenceReasons: v.optional(v.array(v.picklist(ABSENCE_REASONS)), [...ABSENCE_REASONS]),
  title: textSchema,
  body: textSchema,
  taskTitle: v.pipe(textSchema, v.maxLength(MAX_TITLE_LENGTH)),
});
export type Alternative = v.InferOutput<typeof alternativeSchema>;

export const caveatSchema = v.strictObject({
  ...audienceEntries,
  subjects: v.array(v.picklist(KEY_SUBJECTS)),
  title: textSchema,
  body: textSchema,
});
export type Caveat = v.InferOutput<typeof caveatSchema>;

export const subjectGuidanceSchema = v.strictObject({
  rationales: v.array(rationaleSchema),
  alternatives: v.array(alternativeSchema),
});

const statementQuestionSchema = v.strictObject({
  title: textSchema,
  /** Completes "an example of …". */
  topic: textSchema,
  officialWording: textSchema,
  reflectionPrompt: textSchema,
  /** Lower-case noun phrases that complete "Write down …". */
  prompts: v.strictObject(v.entriesFromList(AREAS, v.tuple([textSchema, textSchema]))),
});

export const personalStatementSchema = v.strictObject({
  maxTotalLength: v.number(),
  minAnswerLength: v.number(),
  questions: v.strictObject(v.entriesFromList(QUESTIONS, statementQuestionSchema)),
});
