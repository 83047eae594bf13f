import type { ReactNode } from "react";
import { ruleSet } from "@/data/ruleSet";
import { getSchoolYear, isTooLateToStartSubject } from "@/engine/calendar/schoolYear";
import { suggestSubjectChange } from "@/engine/impact/suggestChange";
import type { SubjectRow } from "@/model/subjectRows";
import { usePlan, useToday } from "@/state/hooks";
import { LinkCard } from "@/ui/LinkCard";

export function SuggestionCard({ onApply }: { onApply: (rows: SubjectRow[]) => void }): ReactNode {
  const plan = usePlan();
  const schoolYear = getSchoolYear(useToday(), plan.profile.entryYear);
  const suggestion = suggestSubjectChange(plan, ruleSet);
  if (!suggestion) return null;

  const timingNote = isTooLateToStartSubject(schoolYear)
    ? " At this stage it usually takes an extra year."
    : "";
  return (
    <LinkCard
      title={suggestion.summary}
      subtitle={suggestion.tradeOff + timingNote}
      icon="lightbulb"
      tone="primary"
      onPress={() => onApply(suggestion.rows)}
    />
  );
}
