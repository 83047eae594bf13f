/** Ordered from highest to lowest. */
export const GRADES = ["A*", "A", "B", "C", "D", "E", "U"] as const;
export type Grade = (typeof GRADES)[number];

/** `NONE` means unknown; it is never compared as zero. */
export const OPTIONAL_GRADES = [...GRADES, "NONE"] as const;
export type OptionalGrade = (typeof OPTIONAL_GRADES)[number];

const GRADE_SET: ReadonlySet<string> = new Set(GRADES);

function isGrade(value: string): value is Grade {
  return GRADE_SET.has(value);
}

/** Comparator that sorts the highest grade first and `NONE` last. */
export function compareGrades(first: OptionalGrade, second: OptionalGrade): number {
  return OPTIONAL_GRADES.indexOf(first) - OPTIONAL_GRADES.indexOf(second);
}

/** Splits an upper-case grade string such as "A*AB" into grades, from highest to lowest. */
export function splitGrades(gradeString: string): Grade[] {
  const tokens: string[] = gradeString.match(/A\*|[A-E]/g) ?? [];
  return tokens.filter(isGrade).sort(compareGrades);
}
