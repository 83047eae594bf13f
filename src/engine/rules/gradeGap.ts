import { formatSubjects } from "@/model/labels";
import { capitalizeText, spellCount } from "@/model/text";
import { BEST_GRADE_COUNT, getSubjectsWithShortfall } from "../courses/compareOffer";
import type { Facts } from "../facts";
import { getCourseTrigger } from "../targets";
import { formatGrades, getGradeRemedy } from "../wording/gradePhrases";
import type { Finding, Rule } from "./rule";
import { getShortfallSeverity } from "./shortfallSeverity";

function findRisks(facts: Facts): Finding[] {
  return facts.courseChecks.flatMap(({ course, grades: { offer, prediction, gap } }) => {
    if (!prediction || gap === 0) return [];

    const bestGrades = prediction.comparisons.slice(0, BEST_GRADE_COUNT);
    const subjects = getSubjectsWithShortfall(bestGrades);
    const gapPhrase = spellCount(gap, "grade");
    return {
      key: course.id,
      severity: getShortfallSeverity(gap, facts.ruleSet),
      title: `${capitalizeText(gapPhrase)} short of ${course.name}`,
      cause: `Your best three predicted grades are ${formatGrades(bestGrades)}, and the typical offer for ${course.name} is ${offer.join("")}.`,
      impact: `Being ${gapPhrase} short makes an offer harder to get and to meet. Raising ${formatSubjects(subjects)} would close the gap.`,
      ...getGradeRemedy(subjects, facts),
      triggers: ["predictedGrades", getCourseTrigger(course)],
    };
  });
}

export const gradeGapRule: Rule = { id: "grade-gap", category: "GRADES", findRisks };
