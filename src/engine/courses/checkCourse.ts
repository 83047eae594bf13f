import type { CourseStatus } from "@/model/enums";
import { splitGrades } from "@/model/grades";
import type { CourseTarget } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import { checkSubjectLists, getCourseLists } from "../gates/checkSubjects";
import type { SubjectCheck } from "../gates/checkSubjects";
import type { StudentSubjects } from "../gates/studentSubjects";
import { checkGrades, deriveStudentGrades } from "./checkGrades";
import type { GradeCheck, StudentGrades } from "./checkGrades";

export interface CourseCheck {
  course: CourseTarget;
  status: CourseStatus;
  subjects: SubjectCheck;
  grades: GradeCheck;
  requiredSubjectCount: number;
  hasTooFewSubjects: boolean;
}

function checkCourse(
  course: CourseTarget,
  student: StudentSubjects,
  studentGrades: StudentGrades,
  ruleSet: RuleSet,
): CourseCheck {
  const lists = getCourseLists(course, student, ruleSet);
  const subjects = checkSubjectLists(lists, student);
  const grades = checkGrades(splitGrades(course.typicalOffer), lists, studentGrades, ruleSet);

  const requiredSubjectCount = Math.max(
    ruleSet.thresholds.countedSubjectMinimum,
    grades.offer.length,
  );
  const hasTooFewSubjects = student.counted.length < requiredSubjectCount;
  const hasOtherRisk = hasTooFewSubjects || grades.hasRisk;
  const status = subjects.status === "OPEN" && hasOtherRisk ? "AT_RISK" : subjects.status;

  return { course, status, subjects, grades, requiredSubjectCount, hasTooFewSubjects };
}

export function checkCourses(
  courses: CourseTarget[],
  student: StudentSubjects,
  ruleSet: RuleSet,
): CourseCheck[] {
  const studentGrades = deriveStudentGrades(student.countedRows);
  return courses.map((course) => checkCourse(course, student, studentGrades, ruleSet));
}
