import fc from "fast-check";
import { addCalendarDays } from "@/model/dates";
import {
  AREAS,
  ASSIGNEES,
  BOARDS,
  BUDGET_BANDS,
  FEE_STATUSES,
  QUESTIONS,
  TIERS,
} from "@/model/enums";
import { GRADES, OPTIONAL_GRADES } from "@/model/grades";
import { getSubjectRowsError } from "@/model/subjectRows";
import { KEY_SUBJECTS, SUBJECTS } from "@/model/subjects";
import {
  buildCourse,
  buildEvidenceItem,
  buildMilestone,
  buildPlan,
  buildSubjects,
  buildTask,
} from "./builders";

const subjectArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...KEY_SUBJECTS) },
  fc.constantFrom(...SUBJECTS),
);
const passGradeArbitrary = fc.constantFrom(...GRADES.filter((grade) => grade !== "U"));

export const dateArbitrary = fc
  .integer({ min: 0, max: 1500 })
  .map((dayCount) => addCalendarDays("2026-01-01", dayCount));

export const subjectRowsArbitrary = fc
  .uniqueArray(
    fc.record({
      subject: subjectArbitrary,
      predictedGrade: fc.constantFrom(...OPTIONAL_GRADES),
      targetGrade: fc.constantFrom(...OPTIONAL_GRADES),
      sitting: fc.constantFrom("FULL", "FULL", "FULL", "A2", "AS"),
    }),
    { selector: (row) => row.subject, minLength: 3, maxLength: 5 },
  )
  .filter((rows) => getSubjectRowsError(rows) === undefined);

const requirementArbitrary = fc.record(
  {
    anyOf: fc.uniqueArray(subjectArbitrary, { minLength: 1, maxLength: 6 }),
    minimumGrade: passGradeArbitrary,
  },
  { requiredKeys: ["anyOf"] },
);

/** Any Unicode text, including emoji and non-Latin scripts, within the shortest length limit. */
export const unicodeTextArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
      fc.constantFrom("👩🏽‍🔬", "数学", "كيمياء", '"', "\\", "\n", "\u00A0", "\uFEFF"),
    ),
    maxLength: 6,
  })
  .filter((text) => text.trim() !== "");

/** `text` generates every value that a user types. */
export function createPlanArbitrary(text: fc.Arbitrary<string> = fc.constant("Sample")) {
  const course = fc.record({
    name: text,
    area: fc.constantFrom(...AREAS),
    tier: fc.constantFrom(...TIERS),
    typicalOffer: fc.option(fc.string({ unit: passGradeArbitrary, minLength: 3, maxLength: 4 }), {
      nil: "",
    }),
    requiredSubjects: fc.array(requirementArbitrary, { maxLength: 3 }),
    preferredSubjects: fc.uniqueArray(subjectArbitrary, { maxLength: 2 }),
    isVerified: fc.boolean(),
    hasEarlyDeadline: fc.boolean(),
  });
  const profile = fc.record(
    {
      label: text,
      entryYear: fc.integer({ min: 2027, max: 2030 }),
      board: fc.constantFrom(...BOARDS),
      targetArea: fc.constantFrom(...AREAS),
      feeStatus: fc.constantFrom(...FEE_STATUSES),
      budgetBand: fc.constantFrom(...BUDGET_BANDS),
      budgetGBP: fc.integer({ min: 1000, max: 90_000 }),
      isFurtherMathsOffered: fc.boolean(),
      appliedDate: dateArbitrary,
    },
    { requiredKeys: ["label", "entryYear", "board", "targetArea"] },
  );
  const task = fc.record({
    title: text,
    dueDate: dateArbitrary,
    assignee: fc.constantFrom(...ASSIGNEES),
    status: fc.constantFrom("OPEN", "DONE"),
  });
  const evidenceItem = fc.record({
    title: text,
    question: fc.constantFrom(...QUESTIONS),
    description: text,
    reflection: text,
  });

  return fc
    .record({
      profile,
      subjects: subjectRowsArbitrary.map((rows) =>
        buildSubjects(Object.fromEntries(rows.map((row) => [row.subject, row]))),
      ),
      courses: fc.array(course.map(buildCourse), { maxLength: 6 }),
      tasks: fc.array(task.map(buildTask), { maxLength: 8 }),
      milestones: fc.array(fc.record({ label: text, date: dateArbitrary }).map(buildMilestone), {
        maxLength: 2,
      }),
      evidenceItems: fc.array(evidenceItem.map(buildEvidenceItem), { maxLength: 7 }),
    })
    .map(buildPlan);
}
