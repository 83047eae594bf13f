import { SUBJECT_LABELS } from "@/model/subjects";
import { spellCount } from "@/model/text";
import type { Facts } from "../facts";
import { getCourseTrigger } from "../targets";
import { formatShortfallSubjects, getGradeRemedy } from "../wording/gradePhrases";
import type { Finding, Rule } from "./rule";
import { getShortfallSeverity } from "./shortfallSeverity";

function findRisks(facts: Facts): Finding[] {
  return facts.courseChecks.flatMap(({ course, grades: { minimumShortfall, prediction } }) => {
    if (!minimumShortfall) return [];

    const { subject, grade, requiredGrade, shortfall } = minimumShortfall;
    const subjectName = SUBJECT_LABELS[subject];
    return {
      key: course.id,
      severity: getShortfallSeverity(shortfall, facts.ruleSet),
      title: `${subjectName} is ${spellCount(shortfall, "grade")} short for ${course.name}`,
      cause: `${course.name} typically needs ${requiredGrade} in ${formatShortfallSubjects(minimumShortfall, prediction)}, and you are predicted ${grade}.`,
      impact:
        "Each grade in an offer usually has to be met. A higher grade in another subject rarely makes up for it.",
      ...getGradeRemedy([subject], facts),
      triggers: ["predictedGrades", getCourseTrigger(course)],
      relatedSubjects: [subject],
    };
  });
}

export const gradeMinimumRule: Rule = { id: "grade-minimum", category: "GRADES", findRisks };
