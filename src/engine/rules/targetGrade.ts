import { formatSubjects } from "@/model/labels";
import { getSubjectsWithShortfall } from "../courses/compareOffer";
import type { Facts } from "../facts";
import { getCourseTrigger } from "../targets";
import { formatGrades } from "../wording/gradePhrases";
import type { Finding, Rule } from "./rule";

function findRisks({ courseChecks }: Facts): Finding[] {
  return courseChecks.flatMap(({ course, grades: { offer, missedTarget } }) => {
    if (!missedTarget) return [];

    const subjectList = formatSubjects(getSubjectsWithShortfall(missedTarget.comparisons));
    return {
      key: course.id,
      severity: "MEDIUM",
      title: `Your target grades are too low for ${course.name}`,
      cause: `You are aiming for ${formatGrades(missedTarget.comparisons)}, and the typical offer for ${course.name} is ${offer.join("")}.`,
      impact: `You could hit every target and still miss an offer of ${offer.join("")}.`,
      remedy: `Agree a higher target in ${subjectList} with your teachers, or add a course whose offer matches your targets.`,
      taskTitle: "Review your target grades with your teachers",
      triggers: ["targetGrades", getCourseTrigger(course)],
    };
  });
}

export const targetGradeRule: Rule = { id: "target-grade", category: "GRADES", findRisks };
