import { admissionsTestRule } from "./admissionsTest";
import { budgetRule } from "./budget";
import { evidenceCoverageRule } from "./evidenceCoverage";
import { evidenceDeadlineRule } from "./evidenceDeadline";
import { examEntryRule } from "./examEntry";
import { gradeGapRule } from "./gradeGap";
import { gradeMinimumRule } from "./gradeMinimum";
import { predictedGradesRule } from "./predictedGrades";
import { preferredSubjectRule } from "./preferredSubject";
import { requiredSubjectRule } from "./requiredSubject";
import type { Rule } from "./rule";
import { subjectCountRule } from "./subjectCount";
import { targetAreaRule } from "./targetArea";
import { targetGradeRule } from "./targetGrade";
import { ucasDeadlineRule } from "./ucasDeadline";

/** In tie-break order. */
export const RULES: readonly Rule[] = [
  requiredSubjectRule,
  targetAreaRule,
  preferredSubjectRule,
  subjectCountRule,
  gradeGapRule,
  gradeMinimumRule,
  targetGradeRule,
  predictedGradesRule,
  ucasDeadlineRule,
  admissionsTestRule,
  examEntryRule,
  budgetRule,
  evidenceDeadlineRule,
  evidenceCoverageRule,
];
