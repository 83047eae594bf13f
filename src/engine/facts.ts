import type { CalendarDate } from "@/model/dates";
import type { SchoolYear } from "@/model/enums";
import type { StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import { assessBudget } from "./budget";
import type { BudgetFit } from "./budget";
import { getUcasDeadlines } from "./calendar/applicationDates";
import type { UcasDeadline } from "./calendar/applicationDates";
import { getExamSessions } from "./calendar/examSessions";
import type { ExamSession } from "./calendar/examSessions";
import { getSchoolYear, isEntryYearArchived } from "./calendar/schoolYear";
import { checkCourses } from "./courses/checkCourse";
import type { CourseCheck } from "./courses/checkCourse";
import { getEvidenceCoverage } from "./evidence/coverage";
import type { QuestionCoverage } from "./evidence/coverage";
import { checkAreaTiers } from "./gates/checkSubjects";
import type { TierCheck } from "./gates/checkSubjects";
import { deriveStudentSubjects } from "./gates/studentSubjects";
import type { StudentSubjects } from "./gates/studentSubjects";
import { getTargets } from "./targets";
import type { Target } from "./targets";

/** The values that rules share, derived once for each evaluation. */
export interface Facts {
  plan: StudentPlan;
  ruleSet: RuleSet;
  today: CalendarDate;
  schoolYear: SchoolYear;
  isArchived: boolean;
  student: StudentSubjects;
  courseChecks: CourseCheck[];
  targetAreaTiers: TierCheck[];
  targets: Target[];
  deadlines: UcasDeadline[];
  sessions: ExamSession[];
  budgetFit: BudgetFit;
  evidenceCoverage: QuestionCoverage[];
}

export function deriveFacts(plan: StudentPlan, ruleSet: RuleSet, today: CalendarDate): Facts {
  const { entryYear, targetArea } = plan.profile;
  const student = deriveStudentSubjects(plan.subjects, plan.profile, ruleSet);
  const targets = getTargets(plan);
  return {
    plan,
    ruleSet,
    today,
    schoolYear: getSchoolYear(today, entryYear),
    isArchived: isEntryYearArchived(entryYear, today),
    student,
    courseChecks: checkCourses(plan.courses, student, ruleSet),
    targetAreaTiers: checkAreaTiers(targetArea, student, ruleSet),
    targets,
    deadlines: getUcasDeadlines(targets, entryYear, ruleSet),
    sessions: getExamSessions(plan, ruleSet),
    budgetFit: assessBudget(plan, ruleSet),
    evidenceCoverage: getEvidenceCoverage(plan.evidenceItems, ruleSet),
  };
}
