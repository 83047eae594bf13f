import type { Control } from "react-hook-form";
import * as v from "valibot";
import { getCalendarYear } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import { createTrimmedSchema } from "@/model/fieldSchemas";
import { MAX_BUDGET_GBP, MAX_ENTRY_YEAR_OFFSET, MIN_BUDGET_GBP } from "@/model/limits";
import { parseBudget } from "@/model/parseBudget";
import { profileSchema, subjectChoiceSchema } from "@/model/plan";
import type { StudentPlan } from "@/model/plan";
import { getSubjectRowsError } from "@/model/subjectRows";
import type { SubjectRow } from "@/model/subjectRows";
import { SUBJECT_LABELS } from "@/model/subjects";
import { formatMoney } from "@/model/text";
import type { ProfileInput } from "@/state/profileActions";

export interface ProfileFormValues extends Omit<ProfileInput, "budgetGBP" | "appliedDate"> {
  budgetText: string;
  /** Empty when the student has not applied. */
  appliedDate: CalendarDate;
}

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileInput>;

/** Entry year, board and target area have no default, so that each must be chosen. */
export const NEW_PROFILE_VALUES: Partial<ProfileFormValues> = {
  label: "",
  feeStatus: "HOME",
  budgetBand: "MID",
  budgetText: "",
  isFurtherMathsOffered: true,
  appliedDate: "",
  subjects: [],
};

export function getProfileFormValues({ profile, subjects }: StudentPlan): ProfileFormValues {
  return {
    ...profile,
    budgetText: profile.budgetGBP === undefined ? "" : formatMoney(profile.budgetGBP),
    appliedDate: profile.appliedDate ?? "",
    subjects,
  };
}

/** Returns the current year and the next four, plus `savedYear`, which stays valid as it ages. */
export function getEntryYears(today: CalendarDate, savedYear?: number): number[] {
  const years = Array.from(
    { length: MAX_ENTRY_YEAR_OFFSET + 1 },
    (_, offset) => getCalendarYear(today) + offset,
  );
  if (savedYear === undefined || years.includes(savedYear)) return years;
  return [...years, savedYear].sort((first, second) => first - second);
}

function getAsGradeError(rows: SubjectRow[]): string | undefined {
  const row = rows.find(
    ({ sitting, predictedGrade, targetGrade }) =>
      sitting === "AS" && [predictedGrade, targetGrade].includes("A*"),
  );
  return row && `AS has no A*. Choose A or lower for ${SUBJECT_LABELS[row.subject]}.`;
}

const subjectRowsSchema = v.pipe(
  v.array(v.omit(subjectChoiceSchema, ["id", "profileId"])),
  v.rawCheck(({ dataset, addIssue }) => {
    const message =
      dataset.typed && (getSubjectRowsError(dataset.value) ?? getAsGradeError(dataset.value));
    if (message) addIssue({ message });
  }),
);

const budgetTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => (text === "" ? undefined : parseBudget(text))),
  v.optional(
    v.pipe(
      v.number("Enter an amount in pounds, such as 25,000 or 25k."),
      v.check(
        (amount) => amount >= MIN_BUDGET_GBP && amount <= MAX_BUDGET_GBP,
        `Enter a yearly amount from ${formatMoney(MIN_BUDGET_GBP)} to ${formatMoney(MAX_BUDGET_GBP)}.`,
      ),
    ),
  ),
);

export function createProfileFormSchema(
  today: CalendarDate,
  entryYears: number[],
): v.GenericSchema<ProfileFormValues, ProfileInput> {
  const { label, entryYear, board, targetArea, feeStatus, budgetBand } = profileSchema.entries;
  return v.pipe(
    v.object({
      label: createTrimmedSchema(label),
      entryYear: v.pipe(entryYear, v.values(entryYears, "Choose one of these years.")),
      targetArea,
      board,
      appliedDate: v.pipe(
        v.string(),
        v.maxValue(today, "The date applied can’t be in the future."),
      ),
      subjects: subjectRowsSchema,
      isFurtherMathsOffered: v.boolean(),
      feeStatus,
      budgetBand,
      budgetText: budgetTextSchema,
    }),
    v.transform(({ budgetText, appliedDate, ...fields }) => ({
      ...fields,
      budgetGBP: budgetText,
      appliedDate: appliedDate || undefined,
    })),
  );
}
