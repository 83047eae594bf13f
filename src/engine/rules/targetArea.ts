import { getUniqueValues } from "@/model/collections";
import { AREA_LABELS, formatSubjects } from "@/model/labels";
import { capitalizeText } from "@/model/text";
import type { Facts } from "../facts";
import { getMissingSubjects } from "../gates/checkSubjects";
import type { TierCheck } from "../gates/checkSubjects";
import { hasCourseInTargetArea } from "../targets";
import { describeAbsence, formatUnmetRequirements } from "../wording/subjectPhrases";
import { getPreferredSubjectRemedy, getSubjectRemedy } from "../wording/subjectRemedy";
import { formatAreaTiers } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

function describeBlockedImpact(
  blockedTiers: TierCheck[],
  lowestTier: TierCheck,
  { targetAreaTiers }: Facts,
): string {
  const availableTiers = targetAreaTiers.filter((check) => check.status !== "BLOCKED");
  const scopeSentence =
    availableTiers.length > 0
      ? `That narrows your choice to ${formatAreaTiers(availableTiers)} courses.`
      : `Most ${AREA_LABELS[lowestTier.area]} courses are blocked at every tier, whatever your grades.`;

  const [highestTier = lowestTier] = blockedTiers;
  const lowestKeys = lowestTier.unmetRequirements.map((unmet) => unmet.key);
  const extraRequirements = highestTier.unmetRequirements.filter(
    (unmet) => !lowestKeys.includes(unmet.key),
  );
  if (extraRequirements.length === 0) return scopeSentence;
  return `${scopeSentence} ${capitalizeText(formatAreaTiers([highestTier]))} also needs ${formatUnmetRequirements(extraRequirements)}.`;
}

/** `lowestTier` is the least selective of `blockedTiers`; its requirements apply to all of them. */
function createBlockedFinding(
  blockedTiers: TierCheck[],
  lowestTier: TierCheck,
  facts: Facts,
): Finding {
  const tierNames = formatAreaTiers(blockedTiers);
  const subjects = getMissingSubjects(lowestTier);
  const subjectPhrase = formatUnmetRequirements(lowestTier.unmetRequirements);
  const isFullyBlocked = blockedTiers.length === facts.targetAreaTiers.length;
  const verb = isFullyBlocked || blockedTiers.length === 1 ? "is" : "are";
  return {
    severity: isFullyBlocked ? "CRITICAL" : "MEDIUM",
    title: `${capitalizeText(tierNames)} ${verb} blocked without ${subjectPhrase}`,
    cause: `${describeAbsence(subjects, facts.student)}, and ${tierNames} courses usually need ${subjects.length === 1 ? "it at A-level" : subjectPhrase}.`,
    impact: describeBlockedImpact(blockedTiers, lowestTier, facts),
    ...getSubjectRemedy({ subjects, subjectPhrase, gateArea: lowestTier.area }, facts),
    triggers: ["subjects", "targetArea"],
    relatedSubjects: getUniqueValues([...subjects, ...blockedTiers.flatMap(getMissingSubjects)]),
  };
}

function createAtRiskFinding(atRiskTiers: TierCheck[], facts: Facts): Finding {
  const { targetArea } = facts.plan.profile;
  const tierNames = formatAreaTiers(atRiskTiers);
  const subjects = getUniqueValues(atRiskTiers.flatMap(getMissingSubjects));
  return {
    severity: "LOW",
    title: `${capitalizeText(tierNames)} courses often prefer ${formatSubjects(subjects)}`,
    cause: `${describeAbsence(subjects, facts.student)}, and ${tierNames} courses often prefer it at A-level.`,
    impact: `No tier of ${AREA_LABELS[targetArea]} is blocked, but you may have fewer courses to choose from.`,
    ...getPreferredSubjectRemedy({ subjects, gateArea: targetArea }, facts),
    triggers: ["subjects", "targetArea"],
    relatedSubjects: subjects,
  };
}

function findRisks(facts: Facts): Finding[] {
  if (hasCourseInTargetArea(facts.plan)) return [];

  const blockedTiers = facts.targetAreaTiers.filter((check) => check.status === "BLOCKED");
  const lowestTier = blockedTiers.at(-1);
  if (lowestTier) return [createBlockedFinding(blockedTiers, lowestTier, facts)];

  const atRiskTiers = facts.targetAreaTiers.filter((check) => check.status === "AT_RISK");
  return atRiskTiers.length > 0 ? [createAtRiskFinding(atRiskTiers, facts)] : [];
}

export const targetAreaRule: Rule = { id: "target-area", category: "SUBJECT_GATE", findRisks };
