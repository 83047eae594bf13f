import { compareDates } from "@/model/dates";
import type { StudentPlan } from "@/model/plan";
import type { BoardSession } from "@/model/ruleSet/calendar";
import type { RuleSet } from "@/model/ruleSet/schema";
import { resolveDate } from "./resolveDate";
import type { ResolvedDate } from "./resolveDate";
import { getSchoolYear } from "./schoolYear";

export interface ExamSession {
  id: string;
  /** For example "June 2028". */
  name: string;
  year: number;
  definition: BoardSession;
  entryDeadline: ResolvedDate;
  start: ResolvedDate;
}

function resolveSession(definition: BoardSession, year: number): ExamSession {
  return {
    id: `${year}-${definition.month}`,
    name: `${definition.label} ${year}`,
    year,
    definition,
    entryDeadline: resolveDate(definition.entryDeadline, year),
    start: resolveDate(definition.start, year),
  };
}

/** Lists the sessions of Years 12 and 13 that this student can sit, earliest first. */
export function getExamSessions(
  { profile, subjects }: StudentPlan,
  ruleSet: RuleSet,
): ExamSession[] {
  const { board, entryYear } = profile;
  const hasAsSitting = subjects.some((choice) => choice.sitting === "AS");

  function canSitSession({ definition, start }: ExamSession): boolean {
    const schoolYear = getSchoolYear(start.date, entryYear);
    if (schoolYear === "YEAR_12") return !definition.isLinear || hasAsSitting;
    return schoolYear === "YEAR_13";
  }

  return ruleSet.boardSessions
    .filter((definition) => definition.boards.includes(board))
    .flatMap((definition) =>
      [entryYear - 2, entryYear - 1, entryYear].map((year) => resolveSession(definition, year)),
    )
    .filter(canSitSession)
    .sort((first, second) => compareDates(first.start.date, second.start.date));
}
