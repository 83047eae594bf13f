import { countDaysUntil, formatDayOffset } from "@/model/dates";
import { formatSubjects } from "@/model/labels";
import { selectPlural } from "@/model/text";
import { BEST_GRADE_COUNT } from "../courses/compareOffer";
import type { Facts } from "../facts";
import { formatDatePhrase } from "../wording/datePhrases";
import type { Finding, Rule } from "./rule";

function findRisks({ plan, sessions, schoolYear, ruleSet, today }: Facts): Finding[] {
  const unpredicted = plan.subjects.filter((choice) => choice.predictedGrade === "NONE");
  const predictedCount = plan.subjects.length - unpredicted.length;
  if (
    schoolYear === "BEFORE_YEAR_12" ||
    unpredicted.length === 0 ||
    predictedCount >= BEST_GRADE_COUNT
  ) {
    return [];
  }

  const nextSession = sessions.find((session) => session.start.date >= today);
  if (!nextSession) return [];
  const dayCount = countDaysUntil(nextSession.start.date, today);
  if (dayCount > ruleSet.thresholds.predictedGradesDays) return [];

  const subjectList = formatSubjects(unpredicted.map((choice) => choice.subject));
  return [
    {
      severity: "HIGH",
      title: `Predicted grades are missing, and exams start ${formatDayOffset(dayCount)}`,
      cause: `Your board’s ${nextSession.name} session starts ${formatDatePhrase(nextSession.start)}. ${subjectList} ${selectPlural(unpredicted.length, "has", "have")} no predicted grade.`,
      impact:
        "Without three predictions, your grades can’t be checked against offers, so a gap could go unnoticed until results day.",
      remedy: `Ask for a working grade in ${subjectList}, then update your profile.`,
      taskTitle: "Ask your teachers for predicted grades",
      triggers: ["predictedGrades", "board"],
    },
  ];
}

export const predictedGradesRule: Rule = {
  id: "predicted-grades",
  category: "TIMELINE",
  findRisks,
};
