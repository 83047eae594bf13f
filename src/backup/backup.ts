import * as v from "valibot";
import { hasDuplicates } from "@/model/collections";
import { InputError } from "@/model/InputError";
import { MAX_IMPORT_LENGTH, MAX_RECORD_COUNTS } from "@/model/limits";
import type { StudentPlan } from "@/model/plan";
import {
  CHILD_TYPES,
  CHILD_TYPE_NOUNS,
  RECORD_TYPES,
  describeRecordLimit,
} from "@/model/recordTypes";
import { deriveFurtherMathsFlag, getSubjectRowsError } from "@/model/subjectRows";
import { formatNumber } from "@/model/text";
import { BACKUP_FORMAT, BACKUP_VERSION, envelopeSchema, planSchema } from "./backupSchema";
import { describeIssue } from "./describeIssue";

/** Matches a JSON string literal, captured, or white space outside one. */
const STRING_OR_WHITE_SPACE = /("[^"\\]*(?:\\.[^"\\]*)*"?)|[\s\u200B]+/g;
const NON_JSON_WHITE_SPACE = /[^\S \t\r\n]|\u200B/;
const CODE_FENCE = /^```(?:json)?|```$/g;

export function serializeBackup(plan: StudentPlan): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...plan });
}

/** Mail and notes apps indent with no-break spaces, which JSON does not allow between tokens. */
function normalizeWhiteSpace(text: string): string {
  return NON_JSON_WHITE_SPACE.test(text) ? text.replaceAll(STRING_OR_WHITE_SPACE, "$1") : text;
}

function describeSyntaxError(text: string): string {
  if (!text.includes(BACKUP_FORMAT) && !text.startsWith("{")) {
    return "That text isn’t a Waypost export. Paste the text that Export copied.";
  }
  if (text.includes(`“${BACKUP_FORMAT}”`)) {
    return "Another app has turned the export’s quotation marks curly. Paste a plain-text copy.";
  }
  if (!text.startsWith("{")) {
    return "The start of the export is missing, or has other text before it. Copy it again from the first {.";
  }
  return "That export is cut short or damaged. Copy it again, from the first { to the last }.";
}

function parseJson(text: string): unknown {
  if (text.length > MAX_IMPORT_LENGTH) {
    throw new InputError(
      `That text is too long. An export has at most ${formatNumber(MAX_IMPORT_LENGTH)} characters.`,
    );
  }
  const jsonText = normalizeWhiteSpace(text.trim().replaceAll(CODE_FENCE, "").trim());
  if (jsonText === "") throw new InputError("Paste an exported profile first.");
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    throw new InputError(describeSyntaxError(jsonText), { cause: error });
  }
}

/** Checks the format, version and list lengths, before the cost of validating each record. */
function assertSupportedEnvelope(json: unknown): void {
  const envelope = v.safeParse(envelopeSchema, json);
  if (!envelope.success) {
    throw new InputError("That isn’t a Waypost profile. It may have come from another app.");
  }
  const { version } = envelope.output;
  if (typeof version === "number" && version > BACKUP_VERSION) {
    throw new InputError(
      "That export is from a newer version of Waypost. Update the app, then try again.",
    );
  }
  if (version !== BACKUP_VERSION) throw new InputError("The export’s version number isn’t valid.");
  for (const recordType of RECORD_TYPES) {
    const records = envelope.output[recordType];
    if (Array.isArray(records) && records.length > MAX_RECORD_COUNTS[recordType]) {
      throw new InputError(
        `${describeRecordLimit(recordType)} That export has ${formatNumber(records.length)}.`,
      );
    }
  }
}

function assertConsistentPlan(plan: StudentPlan): void {
  const subjectsError = getSubjectRowsError(plan.subjects);
  if (subjectsError) throw new InputError(subjectsError);

  for (const childType of CHILD_TYPES) {
    const noun = CHILD_TYPE_NOUNS[childType];
    if (plan[childType].some((record) => record.profileId !== plan.profile.id)) {
      throw new InputError(`One of the ${noun}s belongs to another profile.`);
    }
    if (hasDuplicates(plan[childType].map((record) => record.id))) {
      throw new InputError(`The same ${noun} appears twice.`);
    }
  }
}

/** Throws an `InputError` that names the cause when `text` is not a valid export. */
export function parseBackup(text: string): StudentPlan {
  const json = parseJson(text);
  assertSupportedEnvelope(json);

  const result = v.safeParse(planSchema, json, { abortEarly: true });
  if (!result.success) throw new InputError(describeIssue(result.issues[0]));

  assertConsistentPlan(result.output);
  return deriveFurtherMathsFlag(result.output);
}
