import { formatSubjects } from "@/model/labels";
import type { AbsenceReason } from "@/model/ruleSet/guidance";
import { SUBJECT_LABELS, hasSubject } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { formatList, spellNumber } from "@/model/text";
import type { TierCheck, UnmetRequirement } from "../gates/checkSubjects";
import { getAbsenceReason } from "../gates/studentSubjects";
import type { StudentSubjects } from "../gates/studentSubjects";
import type { SubjectLists } from "../gates/subjectGate";

const ABSENCE_CLAUSES: Record<AbsenceReason, (subjectName: string) => string> = {
  NOT_TAKEN: (subjectName) => `You don’t take ${subjectName}`,
  AS_ONLY: (subjectName) => `You take ${subjectName} only to AS`,
  NOT_OFFERED: (subjectName) => `Your school doesn’t teach ${subjectName}`,
  NOT_COUNTED: (subjectName) => `${subjectName} doesn’t usually count as a full A-level`,
};

/** Returns a clause, without a full stop, stating that none of `subjects` is counted. */
export function describeAbsence(subjects: Subject[], student: StudentSubjects): string {
  const [subject] = subjects;
  if (subject && subjects.length === 1) {
    return ABSENCE_CLAUSES[getAbsenceReason(subject, student)](SUBJECT_LABELS[subject]);
  }
  const suffix = subjects.some((option) => hasSubject(student.rows, option))
    ? " to full A-level"
    : "";
  return ABSENCE_CLAUSES.NOT_TAKEN(formatSubjects(subjects, "or")) + suffix;
}

/** Formats "Physics", "Biology or Physics" or "two of Biology, Chemistry or Psychology". */
export function formatUnmetRequirement({ anyOf, options, missingCount }: UnmetRequirement): string {
  if (options.length === 0) return `${formatSubjects(anyOf, "or")} more than once`;
  const subjectList = formatSubjects(options, "or");
  if (missingCount === 1) return subjectList;
  return missingCount >= options.length
    ? formatSubjects(options)
    : `${spellNumber(missingCount)} of ${subjectList}`;
}

/** "plus" keeps a one-of group unambiguous: "Chemistry, plus Biology or Physics". */
function joinRequirements(phrases: string[]): string {
  return phrases.some((phrase) => phrase.includes(" or "))
    ? phrases.join(", plus ")
    : formatList(phrases);
}

export function formatUnmetRequirements(unmetRequirements: UnmetRequirement[]): string {
  return joinRequirements(unmetRequirements.map(formatUnmetRequirement));
}

export function describeGate({ requiredSubjects, preferredSubjects }: SubjectLists): string {
  const requiredList = joinRequirements(
    requiredSubjects.map(({ anyOf }) => formatSubjects(anyOf, "or")),
  );
  const requiredSentence = requiredList
    ? `Usually needs ${requiredList}.`
    : "Usually needs no particular subject.";
  if (preferredSubjects.length === 0) return requiredSentence;
  return `${requiredSentence} Often prefers ${formatSubjects(preferredSubjects)}.`;
}

export function describeTierCheck({
  status,
  unmetRequirements,
  missingPreferred,
}: TierCheck): string {
  if (status === "BLOCKED") {
    return `These subjects are missing ${formatUnmetRequirements(unmetRequirements)}.`;
  }
  if (status === "AT_RISK") {
    return `These subjects are enough to apply, but lack A-level ${formatSubjects(missingPreferred)}.`;
  }
  return "These subjects meet the usual requirements.";
}
