import { formatDate } from "@/model/dates";
import type { EvidenceItem, StudentPlan } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";
import { formatNumber, spellCount } from "@/model/text";
import { getEvidenceCoverage, getQuestionNumber } from "./coverage";

export function describeStatementLimits({ personalStatement }: RuleSet): string {
  const { maxTotalLength, minAnswerLength } = personalStatement;
  return `Your three answers share ${formatNumber(maxTotalLength)} characters, including spaces, and each needs at least ${minAnswerLength}.`;
}

function formatItem(item: EvidenceItem, reflectionPrompt: string): string {
  const lines = [`- ${item.title} (${formatDate(item.date)})`];
  if (item.description) lines.push(`  What I did: ${item.description}`);
  lines.push(
    item.reflection
      ? `  Reflection: ${item.reflection}`
      : `  [Add a reflection: ${reflectionPrompt}]`,
  );
  return lines.join("\n");
}

/** Formats the evidence as plain text under the official questions, with gaps in square brackets. */
export function formatStatementOutline(
  { profile, evidenceItems }: Pick<StudentPlan, "profile" | "evidenceItems">,
  ruleSet: RuleSet,
): string {
  const paragraphs = [
    `Personal statement outline for ${profile.label}\n${describeStatementLimits(ruleSet)}`,
  ];

  for (const { question, items, missingCount } of getEvidenceCoverage(evidenceItems, ruleSet)) {
    const { title, officialWording, reflectionPrompt, prompts } =
      ruleSet.personalStatement.questions[question];
    paragraphs.push(`${getQuestionNumber(question)}. ${title}\n${officialWording}`);
    paragraphs.push(...items.map((item) => formatItem(item, reflectionPrompt)));
    if (missingCount > 0) {
      paragraphs.push(
        `[Add ${spellCount(missingCount, "example")}. Ideas: ${prompts[profile.targetArea].join("; ")}.]`,
      );
    }
  }
  return paragraphs.join("\n\n");
}
