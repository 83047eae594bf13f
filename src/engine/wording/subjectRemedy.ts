import type { Area } from "@/model/enums";
import { formatSubjects } from "@/model/labels";
import { MAX_SUBJECT_COUNT, MAX_TITLE_LENGTH } from "@/model/limits";
import type { Risk } from "@/model/risk";
import type { RuleSet } from "@/model/ruleSet/schema";
import { SUBJECT_LABELS, isKeySubject } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { isTooLateToStartSubject } from "../calendar/schoolYear";
import type { Facts } from "../facts";
import { getAbsenceReason } from "../gates/studentSubjects";

type Remedy = Pick<Risk, "remedy" | "taskTitle">;

interface RemedyInput {
  /** The subjects that would help. */
  subjects: Subject[];
  /** How the remedy names them; defaults to "A, B or C". */
  subjectPhrase?: string;
  /** The area whose gate raised the risk; undefined when a course's own list did. */
  gateArea: Area | undefined;
}

function getFirstStep(
  subjects: Subject[],
  subjectPhrase: string,
  { schoolYear, student }: Facts,
): Remedy {
  const asOnlySubject = subjects.find(
    (subject) => getAbsenceReason(subject, student) === "AS_ONLY",
  );
  if (asOnlySubject) {
    const subjectName = SUBJECT_LABELS[asOnlySubject];
    return {
      remedy: `Ask your school about continuing ${subjectName} to the full A-level.`,
      taskTitle: `Ask school about continuing ${subjectName}`,
    };
  }
  if (isTooLateToStartSubject(schoolYear)) {
    return {
      remedy: `It is late to start ${subjectPhrase}, so look at related degrees, a foundation year or an extra year of study.`,
      taskTitle: `Find routes that don’t need ${subjectPhrase}`,
    };
  }
  if (subjects.every((subject) => getAbsenceReason(subject, student) === "NOT_OFFERED")) {
    return {
      remedy: `Ask about learning ${subjectPhrase} outside school, and have your referee confirm that it isn’t taught.`,
      taskTitle: `Ask school about outside tuition in ${subjectPhrase}`,
    };
  }
  if (schoolYear === "BEFORE_YEAR_12") {
    return {
      remedy: `Before Year 12 starts, change your A-level options to include ${subjectPhrase}.`,
      taskTitle: `Ask to add ${subjectPhrase} to your A-level options`,
    };
  }
  const verb = student.rows.length < MAX_SUBJECT_COUNT ? "adding or swapping to" : "swapping to";
  return {
    remedy: `Ask your school this week about ${verb} ${subjectPhrase}.`,
    taskTitle: `Ask school about adding ${subjectPhrase}`,
  };
}

/** Returns a sentence that names a known exception to the gate, and points to the course page. */
function describeException({ subjects, gateArea }: RemedyInput, ruleSet: RuleSet): string {
  const [subject] = subjects;
  const rationales =
    subjects.length === 1 && isKeySubject(subject)
      ? ruleSet.subjectGuidance[subject].rationales
      : [];
  const exception = rationales.find((rationale) => rationale.area === gateArea)?.exception;
  return exception
    ? `${exception}, so check each course page.`
    : "Check each course page for exceptions.";
}

/** Returns the remedy for a missing subject that fits the student's school year. */
export function getSubjectRemedy(input: RemedyInput, facts: Facts): Remedy {
  const { subjects, subjectPhrase = formatSubjects(subjects, "or") } = input;
  const { remedy, taskTitle } = getFirstStep(subjects, subjectPhrase, facts);
  return {
    remedy: `${remedy} ${describeException(input, facts.ruleSet)}`,
    taskTitle:
      taskTitle.length <= MAX_TITLE_LENGTH
        ? taskTitle
        : "Talk to school about the subjects you are missing",
  };
}

/** Like `getSubjectRemedy`, but a preference does not justify another degree or an extra year. */
export function getPreferredSubjectRemedy(input: RemedyInput, facts: Facts): Remedy {
  const { schoolYear, student, ruleSet } = facts;
  const subjectList = formatSubjects(input.subjects);
  if (facts.plan.profile.appliedDate !== undefined) {
    return {
      remedy: `You have applied, so there is nothing to change. Read up on the ${subjectList} topics that come up at interview or in the first year.`,
      taskTitle: `Read up on first-year ${subjectList} topics`,
    };
  }
  if (input.subjects.every((subject) => getAbsenceReason(subject, student) === "NOT_OFFERED")) {
    return {
      remedy: `Ask your referee to say that your school doesn’t teach ${subjectList}, as universities often allow for that. ${describeException(input, ruleSet)}`,
      taskTitle: `Ask your referee to say that ${subjectList} isn’t taught`,
    };
  }
  if (!isTooLateToStartSubject(schoolYear)) return getSubjectRemedy(input, facts);
  return {
    remedy: `Ask admissions how they view applicants without A-level ${subjectList}, and show related work in your statement. ${describeException(input, ruleSet)}`,
    taskTitle: `Ask admissions about applying without ${subjectList}`,
  };
}
