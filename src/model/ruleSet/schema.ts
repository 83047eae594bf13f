import * as v from "valibot";
import { AREAS, BUDGET_BANDS, FEE_STATUSES, TIERS } from "../enums";
import { GRADES } from "../grades";
import { KEY_SUBJECTS } from "../subjects";
import {
  admissionsTestSchema,
  boardNoteSchema,
  boardSessionSchema,
  testNoteSchema,
  ucasDatesSchema,
} from "./calendar";
import { areasSchema, subjectsSchema, textSchema } from "./common";
import { caveatSchema, personalStatementSchema, subjectGuidanceSchema } from "./guidance";

export const COST_CATEGORIES = ["TUITION", "LIVING", "OTHER"] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const subjectGateSchema = v.strictObject({
  area: v.picklist(AREAS),
  tier: v.picklist(TIERS),
  required: v.array(v.strictObject({ anyOf: subjectsSchema, isWaivable: v.optional(v.boolean()) })),
  preferred: subjectsSchema,
});
export type SubjectGate = v.InferOutput<typeof subjectGateSchema>;

/** An omitted `feeStatus`, `tier` or `areas` matches every value. */
const budgetCostSchema = v.strictObject({
  item: textSchema,
  GBP: countSchema,
  category: v.picklist(COST_CATEGORIES),
  feeStatus: v.optional(v.picklist(FEE_STATUSES)),
  tier: v.optional(v.picklist(TIERS)),
  areas: v.optional(areasSchema, [...AREAS]),
});
export type BudgetCost = v.InferOutput<typeof budgetCostSchema>;

const bandRangesSchema = v.strictObject(
  v.entriesFromList(BUDGET_BANDS, v.strictObject({ minGBP: countSchema, maxGBP: countSchema })),
);

export const ruleSetSchema = v.strictObject({
  version: textSchema,
  /** The entry year whose published requirements, dates and fees the data describes. */
  admissionsCycle: countSchema,
  /** Ascending, so that a grade's index is its points. */
  gradeOrder: v.pipe(v.array(v.picklist(GRADES)), v.length(GRADES.length)),
  uncountedSubjects: subjectsSchema,
  evidenceMinimum: countSchema,
  thresholds: v.strictObject({
    countedSubjectMinimum: countSchema,
    highGradeShortfall: countSchema,
    predictedGradesDays: countSchema,
    ucasDeadlineDays: countSchema,
    testBookingDays: countSchema,
    examEntryDays: countSchema,
    evidenceDeadlineDays: countSchema,
    nextActionDays: countSchema,
    nextActionCount: countSchema,
    remedyDueDays: countSchema,
  }),
  subjectGates: v.array(subjectGateSchema),
  subjectGuidance: v.strictObject(v.entriesFromList(KEY_SUBJECTS, subjectGuidanceSchema)),
  subjectCaveats: v.array(caveatSchema),
  boardSessions: v.array(boardSessionSchema),
  boardNotes: v.array(boardNoteSchema),
  ucasDates: ucasDatesSchema,
  admissionsTests: v.array(admissionsTestSchema),
  testNotes: v.array(testNoteSchema),
  budgetCosts: v.array(budgetCostSchema),
  budgetBands: v.strictObject(v.entriesFromList(FEE_STATUSES, bandRangesSchema)),
  budgetAssumptions: v.array(
    v.strictObject({ text: textSchema, feeStatus: v.optional(v.picklist(FEE_STATUSES)) }),
  ),
  personalStatement: personalStatementSchema,
});
export type RuleSet = v.InferOutput<typeof ruleSetSchema>;
