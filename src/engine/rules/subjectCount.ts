import type { SchoolYear } from "@/model/enums";
import { formatSubjects } from "@/model/labels";
import { capitalizeText, selectPlural, spellNumber } from "@/model/text";
import type { Facts } from "../facts";
import type { StudentSubjects } from "../gates/studentSubjects";
import { getCourseTrigger, getTargetTrigger } from "../targets";
import { formatCourseNames, formatTargetNames } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

const LATE_REMEDY =
  "Ask each university what it would accept, and look at foundation years or sitting another A-level in an extra year.";
const REMEDIES: Record<SchoolYear, string> = {
  BEFORE_YEAR_12:
    "Change your options before Year 12 to include another full A-level, and check what each course page counts.",
  YEAR_12:
    "Ask your school about adding a subject or continuing one to the full A-level, and check what each course page counts.",
  YEAR_13: LATE_REMEDY,
  AFTER_YEAR_13: LATE_REMEDY,
};

function describeCountedSubjects({ rows, counted }: StudentSubjects): string {
  const countedSentence =
    counted.length === 0
      ? "None of your subjects counts as a full A-level."
      : `${formatSubjects(counted)} ${selectPlural(counted.length, "counts as a full A-level", "count as full A-levels")}.`;

  const excludedRows = rows.filter((row) => !counted.includes(row.subject));
  const asOnly = excludedRows.filter((row) => row.sitting === "AS").map((row) => row.subject);
  const uncounted = excludedRows.filter((row) => row.sitting !== "AS").map((row) => row.subject);
  const clauses: string[] = [];
  if (asOnly.length > 0) clauses.push(`you take ${formatSubjects(asOnly)} only to AS`);
  if (uncounted.length > 0) {
    clauses.push(`many universities don’t count ${formatSubjects(uncounted, "or")}`);
  }
  return clauses.length > 0
    ? `${countedSentence} ${capitalizeText(clauses.join(", and "))}.`
    : countedSentence;
}

function findTooFewSubjects({
  student,
  courseChecks,
  ruleSet,
  schoolYear,
}: Facts): Finding | undefined {
  const checks = courseChecks.filter((check) => check.hasTooFewSubjects);
  const requiredCount = Math.max(
    ruleSet.thresholds.countedSubjectMinimum,
    ...checks.map((check) => check.requiredSubjectCount),
  );
  const subjectCount = student.counted.length;
  if (subjectCount >= requiredCount) return undefined;

  const courses = checks.map((check) => check.course);
  return {
    severity: "HIGH",
    title: `You have ${spellNumber(subjectCount)} full ${selectPlural(subjectCount, "A-level")} and need ${spellNumber(requiredCount)}`,
    cause: describeCountedSubjects(student),
    impact:
      courses.length > 0
        ? `That is too few for a typical offer from ${formatCourseNames(courses)}.`
        : `Most university offers are based on ${spellNumber(requiredCount)} full A-levels.`,
    remedy: REMEDIES[schoolYear],
    taskTitle: "Ask school about another full A-level",
    triggers: ["subjects", ...courses.map(getCourseTrigger)],
  };
}

function findMathsOverlap({ student, targets, ruleSet, schoolYear }: Facts): Finding | undefined {
  const { counted } = student;
  const medicineTargets = targets.filter((target) => target.area === "MEDICINE");
  const hasBothMaths = counted.includes("MATHS") && counted.includes("FURTHER_MATHS");
  if (
    medicineTargets.length === 0 ||
    !hasBothMaths ||
    counted.length > ruleSet.thresholds.countedSubjectMinimum
  ) {
    return undefined;
  }

  return {
    severity: "MEDIUM",
    title: "Some medical schools count your two Maths as one",
    cause: "Maths and Further Maths are two of your three full A-levels.",
    impact: `Where only one of them counts, you would be an A-level short for ${formatTargetNames(medicineTargets)}.`,
    remedy: REMEDIES[schoolYear],
    taskTitle: "Check which medical schools count Further Maths",
    triggers: ["subjects", ...medicineTargets.map(getTargetTrigger)],
    relatedSubjects: ["FURTHER_MATHS"],
  };
}

function findRisks(facts: Facts): Finding[] {
  const finding = findTooFewSubjects(facts) ?? findMathsOverlap(facts);
  return finding ? [finding] : [];
}

export const subjectCountRule: Rule = { id: "subject-count", category: "SUBJECT_GATE", findRisks };
