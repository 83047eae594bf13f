import { getUniqueValues } from "@/model/collections";
import type { Area, Tier } from "@/model/enums";
import type { CourseTarget } from "@/model/plan";
import type { RuleSet, SubjectGate } from "@/model/ruleSet/schema";
import type { Subject } from "@/model/subjects";
import { canWaiveSubject } from "./studentSubjects";
import type { StudentSubjects } from "./studentSubjects";

export interface AreaTier {
  area: Area;
  tier: Tier;
}

export type SubjectLists = Pick<CourseTarget, "requiredSubjects" | "preferredSubjects">;

export function getSubjectGate({ area, tier }: AreaTier, ruleSet: RuleSet): SubjectGate {
  const gate = ruleSet.subjectGates.find(
    (candidate) => candidate.area === area && candidate.tier === tier,
  );
  if (!gate) throw new Error(`ruleSet.subjectGates has no entry for area=${area}, tier=${tier}`);
  return gate;
}

/** Returns a gate as it applies to `student`: a waived requirement becomes a preferred subject. */
export function getEffectiveGate(
  areaTier: AreaTier,
  student: StudentSubjects,
  ruleSet: RuleSet,
): SubjectLists {
  const gate = getSubjectGate(areaTier, ruleSet);
  const lists: SubjectLists = { requiredSubjects: [], preferredSubjects: [...gate.preferred] };
  for (const { anyOf, isWaivable } of gate.required) {
    if (isWaivable && anyOf.every((subject) => canWaiveSubject(subject, student))) {
      lists.preferredSubjects.push(...anyOf);
    } else {
      lists.requiredSubjects.push({ anyOf });
    }
  }
  return lists;
}

/** Lists every subject that `lists` require, accept or prefer. */
export function getListedSubjects(lists: SubjectLists[]): Subject[] {
  const required = lists.flatMap((list) => list.requiredSubjects).flatMap(({ anyOf }) => anyOf);
  return getUniqueValues([...required, ...lists.flatMap((list) => list.preferredSubjects)]);
}
