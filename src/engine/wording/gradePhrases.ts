import type { SchoolYear } from "@/model/enums";
import { formatSubjects } from "@/model/labels";
import type { Risk } from "@/model/risk";
import type { Subject } from "@/model/subjects";
import { selectPlural } from "@/model/text";
import { getTiedSubjects } from "../courses/compareOffer";
import type { GradeComparison, OfferComparison, SubjectGrade } from "../courses/compareOffer";
import type { Facts } from "../facts";

/** Formats "A*AB". */
export function formatGrades(grades: SubjectGrade[]): string {
  return grades.map(({ grade }) => grade).join("");
}

/** Formats the subject of `comparison`, or "A or B" when raising either would do. */
export function formatShortfallSubjects(
  comparison: GradeComparison,
  prediction: OfferComparison | undefined,
): string {
  const tiedSubjects = prediction ? getTiedSubjects(comparison, prediction) : [];
  return formatSubjects([comparison.subject, ...tiedSubjects], "or");
}

function describeGradeRemedy(
  teachers: string,
  schoolYear: SchoolYear,
  hasApplied: boolean,
): string {
  if (hasApplied) {
    return `Agree a revision plan with your ${teachers}, as the final grades are what count now. If you get offers, keep a lower one as your insurance choice.`;
  }
  if (schoolYear === "BEFORE_YEAR_12") {
    return `These are early estimates, so ask your ${teachers} what to strengthen before Year 12.`;
  }
  if (schoolYear === "YEAR_12") {
    return `Ask your ${teachers} what work would raise the prediction before it goes to UCAS. Keep a course with a lower offer on your list too.`;
  }
  return `Ask your ${teachers} whether recent work supports a higher prediction. Make sure at least one of your choices has a lower offer.`;
}

/** Returns the remedy for low predicted grades in `subjects` that fits the school year. */
export function getGradeRemedy(
  subjects: Subject[],
  { plan, schoolYear }: Facts,
): Pick<Risk, "remedy" | "taskTitle"> {
  const subjectList = formatSubjects(subjects);
  const teachers = `${subjectList} ${selectPlural(subjects.length, "teacher")}`;
  return {
    remedy: describeGradeRemedy(teachers, schoolYear, plan.profile.appliedDate !== undefined),
    taskTitle: `Agree a plan to raise ${subjects.length === 1 ? subjectList : "your grades"}`,
  };
}
