import { capitalizeText } from "@/model/text";
import type { UcasDeadline } from "../calendar/applicationDates";
import type { ExamSession } from "../calendar/examSessions";
import { resolveDate } from "../calendar/resolveDate";
import type { ResolvedDate } from "../calendar/resolveDate";
import type { RulesEntry } from "./timelineEntry";

function getResultsDate({ definition, year }: ExamSession): ResolvedDate {
  return resolveDate(definition.results, year);
}

function describeResultsTiming(
  session: ExamSession,
  sessions: ExamSession[],
  deadlines: UcasDeadline[],
): string | undefined {
  if (session === sessions.at(-1)) return "These decide whether you meet your offer.";

  const sessionsBeforeDeadlines = sessions.filter((other) =>
    deadlines.every((deadline) => getResultsDate(other).date <= deadline.date),
  );
  if (session === sessionsBeforeDeadlines.at(-1)) {
    return "The last results before your UCAS deadline.";
  }

  const isAfterDeadlines = deadlines.every(
    (deadline) => getResultsDate(session).date > deadline.date,
  );
  return isAfterDeadlines ? "These arrive after your UCAS deadline." : undefined;
}

/** Returns the entry deadline, exam period and results day of each of `sessions`. */
export function getSessionEntries(
  sessions: ExamSession[],
  deadlines: UcasDeadline[],
): RulesEntry[] {
  return sessions.flatMap((session, index): RulesEntry[] => {
    const { id, definition, year, entryDeadline, start } = session;
    const name = capitalizeText(definition.label);
    // A student's first session has no earlier unit to resit.
    const isResitWindow = definition.hasUnitResits && index > 0;
    const resultsNotes = [
      definition.resultsNote,
      describeResultsTiming(session, sessions, deadlines),
    ];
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
