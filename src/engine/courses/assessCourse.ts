import type { CourseStatus } from "@/model/enums";
import type { Grade } from "@/model/grades";
import { formatSubjects } from "@/model/labels";
import type { Subject } from "@/model/subjects";
import { capitalizeText, spellCount, spellNumber } from "@/model/text";
import { getMissingSubjects } from "../gates/checkSubjects";
import { formatShortfallSubjects } from "../wording/gradePhrases";
import { formatUnmetRequirements } from "../wording/subjectPhrases";
import type { CourseCheck } from "./checkCourse";
import type { GradeCheck } from "./checkGrades";
import { BEST_GRADE_COUNT, getSubjectsWithShortfall, getTiedSubjects } from "./compareOffer";
import type { GradeComparison } from "./compareOffer";

export interface CourseAssessment {
  courseId: string;
  status: CourseStatus;
  reason: string;
  offer: Grade[];
  /** Empty when the predicted grades could not be compared with `offer`. */
  gradeComparisons: GradeComparison[];
  missingSubjects: Subject[];
}

function describeSubjectFit({
  course,
  subjects,
  hasTooFewSubjects,
  requiredSubjectCount,
}: CourseCheck): string[] {
  if (subjects.status === "BLOCKED") {
    return [
      `Blocked by subject choice: needs ${formatUnmetRequirements(subjects.unmetRequirements)}.`,
    ];
  }
  const sentences: string[] = [];
  if (subjects.missingPreferred.length > 0) {
    sentences.push(`Prefers A-level ${formatSubjects(subjects.missingPreferred)}.`);
  }
  if (hasTooFewSubjects) {
    sentences.push(`Needs ${spellNumber(requiredSubjectCount)} full A-levels that count.`);
  }
  if (course.area === "OTHER" && !course.isVerified) {
    sentences.push("Waypost has no subject rules for this area, so check the course page.");
  }
  return sentences;
}

function describeGradeRisks({
  prediction,
  gap,
  minimumShortfall,
  missedTarget,
}: GradeCheck): string[] {
  const sentences: string[] = [];
  if (prediction && gap > 0) {
    const subjects = getSubjectsWithShortfall(prediction.comparisons.slice(0, BEST_GRADE_COUNT));
    const hasTie = prediction.comparisons.some(
      (comparison) => getTiedSubjects(comparison, prediction).length > 0,
    );
    const scope = hasTie ? " overall" : `, in ${formatSubjects(subjects)}`;
    sentences.push(`${capitalizeText(spellCount(gap, "grade"))} short${scope}.`);
  }
  if (minimumShortfall) {
    const { grade, requiredGrade } = minimumShortfall;
    sentences.push(
      `Needs ${requiredGrade} in ${formatShortfallSubjects(minimumShortfall, prediction)}, and you are predicted ${grade}.`,
    );
  }
  if (missedTarget) sentences.push("Your target grades are below the offer.");
  return sentences;
}

function describeUncomparedGrades({ offer, prediction, uncomparedSubjects }: GradeCheck): string[] {
  const subjectList = formatSubjects(uncomparedSubjects);
  if (offer.length > 0 && !prediction) {
    const suffix = subjectList ? `, including ${subjectList}` : "";
    return [`Grades not compared: add three predicted grades${suffix}.`];
  }
  const sentences: string[] = [];
  if (offer.length === 0) sentences.push("Grades not compared: no typical offer entered.");
  if (subjectList) sentences.push(`${subjectList} not compared: no predicted grade.`);
  return sentences;
}

function describeCourse(check: CourseCheck): string {
  const subjectSentences = describeSubjectFit(check);
  const gradeSentences = [
    ...(check.status === "BLOCKED" ? [] : describeGradeRisks(check.grades)),
    ...describeUncomparedGrades(check.grades),
  ];
  if (subjectSentences.length > 0) return [...subjectSentences, ...gradeSentences].join(" ");
  if (gradeSentences.length > 0) return ["Subjects fit.", ...gradeSentences].join(" ");
  return "Subjects and predicted grades fit.";
}

export function assessCourse(check: CourseCheck): CourseAssessment {
  return {
    courseId: check.course.id,
    status: check.status,
    reason: describeCourse(check),
    offer: check.grades.offer,
    gradeComparisons: check.grades.prediction?.comparisons ?? [],
    missingSubjects: getMissingSubjects(check.subjects),
  };
}
