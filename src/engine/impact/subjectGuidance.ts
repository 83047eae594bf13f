import type { CalendarDate } from "@/model/dates";
import type { Area, Board, SchoolYear } from "@/model/enums";
import type { Profile } from "@/model/plan";
import type { Alternative, Caveat, Rationale } from "@/model/ruleSet/guidance";
import type { RuleSet } from "@/model/ruleSet/schema";
import { getSchoolYear } from "../calendar/schoolYear";
import { hasDependentTargets } from "./subjectImpact";
import type { SubjectImpact } from "./subjectImpact";

export interface SubjectGuidance {
  schoolYear: SchoolYear;
  /** For the target areas, in their order. */
  rationales: Rationale[];
  /** Empty unless the student lacks the subject and a target needs or prefers it. */
  alternatives: Alternative[];
  caveats: Caveat[];
}

/** Selects the guidance that fits this student's target areas, board and school year. */
export function getSubjectGuidance(
  impact: SubjectImpact,
  profile: Profile,
  ruleSet: RuleSet,
  today: CalendarDate,
): SubjectGuidance {
  const { subject, enrolment, targetAreas } = impact;
  const guidance = ruleSet.subjectGuidance[subject];
  const schoolYear = getSchoolYear(today, profile.entryYear);

  function isForStudent({ areas, boards }: { areas: Area[]; boards: Board[] }): boolean {
    return boards.includes(profile.board) && areas.some((area) => targetAreas.includes(area));
  }

  function isAvailable({ schoolYears, absenceReasons }: Alternative): boolean {
    return (
      enrolment !== "TAKING" &&
      absenceReasons.includes(enrolment) &&
      schoolYears.includes(schoolYear)
    );
  }

  const rationales = targetAreas.flatMap((area) =>
    guidance.rationales.filter((rationale) => rationale.area === area),
  );
  const isRelevant =
    enrolment === "TAKING" ||
    rationales.length > 0 ||
    impact.hasUnknownRequirements ||
    hasDependentTargets(impact);
  return {
    schoolYear,
    rationales,
    alternatives: hasDependentTargets(impact)
      ? guidance.alternatives.filter(isForStudent).filter(isAvailable)
      : [],
    caveats: isRelevant
      ? ruleSet.subjectCaveats.filter(
          (caveat) => caveat.subjects.includes(subject) && isForStudent(caveat),
        )
      : [],
  };
}
