import { TIERS } from "@/model/enums";
import type { Area, Tier } from "@/model/enums";
import type { RuleSet, SubjectGate } from "@/model/ruleSet/schema";
import type { Subject } from "@/model/subjects";
import { canWaiveSubject } from "../gates/studentSubjects";
import type { StudentSubjects } from "../gates/studentSubjects";
import { getSubjectGate } from "../gates/subjectGate";

/** `WAIVED` is a requirement that counts as a preference for this student. */
export type Demand = "NEEDED" | "WAIVED" | "PREFERRED" | "ONE_OF" | "NONE";

export interface AreaDemand {
  area: Area;
  tiers: { tier: Tier; demand: Demand }[];
}

function getDemand(subject: Subject, gate: SubjectGate, student: StudentSubjects): Demand {
  const requirement = gate.required.find(({ anyOf }) => anyOf.includes(subject));
  if (requirement?.anyOf.length === 1) {
    return requirement.isWaivable && canWaiveSubject(subject, student) ? "WAIVED" : "NEEDED";
  }
  if (gate.preferred.includes(subject)) return "PREFERRED";
  return requirement ? "ONE_OF" : "NONE";
}

/** Returns the demand for `subject` by tier, for each of `areas` that has any. */
export function getAreaDemands(
  subject: Subject,
  areas: Area[],
  student: StudentSubjects,
  ruleSet: RuleSet,
): AreaDemand[] {
  return areas
    .map((area) => ({
      area,
      tiers: TIERS.map((tier) => ({
        tier,
        demand: getDemand(subject, getSubjectGate({ area, tier }, ruleSet), student),
      })),
    }))
    .filter(({ tiers }) => tiers.some(({ demand }) => demand !== "NONE"));
}
