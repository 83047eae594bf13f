import { addCalendarDays, countDaysUntil, formatDayOffset } from "@/model/dates";
import { capitalizeText } from "@/model/text";
import type { Facts } from "../facts";
import { formatDatePhrase } from "../wording/datePhrases";
import type { Finding, Rule } from "./rule";

function findRisks({ sessions, schoolYear, ruleSet, today }: Facts): Finding[] {
  if (schoolYear === "BEFORE_YEAR_12") return [];

  const windowEnd = addCalendarDays(today, ruleSet.thresholds.examEntryDays);
  return sessions
    .filter(({ entryDeadline }) => entryDeadline.date >= today && entryDeadline.date <= windowEnd)
    .map(({ id, name, entryDeadline, definition }) => ({
      key: id,
      severity: "LOW",
      title: `${capitalizeText(definition.label)} exam entries ${entryDeadline.isEstimated ? "are expected to close" : "close"} ${formatDayOffset(countDaysUntil(entryDeadline.date, today))}`,
      cause: `Entries for your board’s ${name} session close ${formatDatePhrase(entryDeadline)}. Your centre may close earlier.`,
      impact: "A late entry costs more, and a missed one means waiting for the next session.",
      remedy: `Ask your exams officer to confirm which papers you are entered for. ${definition.entryCaveat}`,
      taskTitle: `Confirm your ${name} exam entries`,
      triggers: ["board", "entryYear"],
    }));
}

export const examEntryRule: Rule = { id: "exam-entry", category: "TIMELINE", findRisks };
