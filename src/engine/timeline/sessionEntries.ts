import { capitalizeText } from "@/model/text";
import type { UcasDeadline } from "../calendar/applicationDates";
import type { ExamSession } from "../calendar/examSessions";
import { resolveDate } from "../calendar/resolveDate";
import type { ResolvedDate } from "../calendar/resolveDate";
import type { RulesEntry } from "./timelineEntry";

function getResultsDate({ definition, year }: ExamSession): ResolvedDate {
  return resolveDate(definition.results, year);
}

/** Returns a note for each of `sessions`, by index, on how its results relate to `deadlines`. */
function describeResultsTimings(
  sessions: ExamSession[],
  deadlines: UcasDeadline[],
): (string | undefined)[] {
  const resultsDates = sessions.map((session) => getResultsDate(session).date);
  const lastDateInTime = resultsDates
    .filter((date) => deadlines.every((deadline) => date <= deadline.date))
    .at(-1);

  return resultsDates.map((date) => {
    if (date === resultsDates.at(-1)) return "These decide whether you meet your offer.";
    if (date === lastDateInTime) return "The last results before your UCAS deadline.";
    const isAfterDeadlines = deadlines.every((deadline) => date > deadline.date);
    return isAfterDeadlines ? "These arrive after your UCAS deadline." : undefined;
  });
}

/** Returns the entry deadline, exam period and results day of each of `sessions`. */
export function getSessionEntries(
  sessions: ExamSession[],
  deadlines: UcasDeadline[],
): RulesEntry[] {
  const timingNotes = describeResultsTimings(sessions, deadlines);
  return sessions.flatMap((session, index): RulesEntry[] => {
    const { id, definition, year, entryDeadline, start } = session;
    const name = capitalizeText(definition.label);
    // A student's first session has no earlier unit to resit.
    const isResitWindow = definition.hasUnitResits && index > 0;
    const resultsNotes = [definition.resultsNote, timingNotes[index]];
    return [
      {
        id: `entry:${id}`,
        ...entryDeadline,
        label: isResitWindow ? `${name} entries and resits close` : `${name} exam entries close`,
        kind: isResitWindow ? "RESIT" : "EXAM",
        note: "Your centre may close earlier.",
      },
      {
        id: `exams:${id}`,
        ...start,
        endDate: resolveDate(definition.end, year).date,
        label: `${name} exams`,
        kind: "EXAM",
      },
      {
        id: `results:${id}`,
        ...getResultsDate(session),
        label: `${name} exam results`,
        kind: "RESULTS",
        note: resultsNotes.filter((note) => note !== undefined).join(" "),
      },
    ];
  });
}
