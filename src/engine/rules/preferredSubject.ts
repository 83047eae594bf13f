import { getUniqueValues } from "@/model/collections";
import type { CourseTarget } from "@/model/plan";
import { SUBJECT_LABELS, hasSubject } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { capitalizeText, selectPlural, spellCount } from "@/model/text";
import type { Facts } from "../facts";
import { getCourseTrigger } from "../targets";
import { describeAbsence } from "../wording/subjectPhrases";
import { getPreferredSubjectRemedy } from "../wording/subjectRemedy";
import { formatAreaTiers, formatCourseNames } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

function createFinding(subject: Subject, courses: CourseTarget[], facts: Facts): Finding {
  const subjectName = SUBJECT_LABELS[subject];
  const gateCourses = courses.filter((course) => !course.preferredSubjects.includes(subject));
  const preferredAmount = hasSubject(facts.student.rows, subject) ? "the full A-level" : "it";
  const demand =
    gateCourses.length > 0
      ? `${formatAreaTiers(gateCourses)} courses often prefer ${preferredAmount}`
      : "you entered it as a preferred subject";
  return {
    key: subject,
    severity: "MEDIUM",
    title: `${capitalizeText(spellCount(courses.length, "course"))} ${selectPlural(courses.length, "prefers", "prefer")} ${subjectName}`,
    cause: `${describeAbsence([subject], facts.student)}, and ${demand}.`,
    impact: `${formatCourseNames(courses)} ${selectPlural(courses.length, "isn’t", "aren’t")} blocked, but other applicants may have ${subjectName} and the first year may be harder without it.`,
    ...getPreferredSubjectRemedy({ subjects: [subject], gateArea: gateCourses[0]?.area }, facts),
    triggers: ["subjects", ...courses.map(getCourseTrigger)],
    relatedSubjects: [subject],
  };
}

function findRisks(facts: Facts): Finding[] {
  const checks = facts.courseChecks.filter((check) => check.status !== "BLOCKED");
  const missingSubjects = getUniqueValues(
    checks.flatMap((check) => check.subjects.missingPreferred),
  );
  return missingSubjects.map((subject) => {
    const courses = checks
      .filter((check) => check.subjects.missingPreferred.includes(subject))
      .map((check) => check.course);
    return createFinding(subject, courses, facts);
  });
}

export const preferredSubjectRule: Rule = {
  id: "preferred-subject",
  category: "SUBJECT_GATE",
  findRisks,
};
