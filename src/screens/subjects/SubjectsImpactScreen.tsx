import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { ruleSet } from "@/data/ruleSet";
import { hasDependentTargets, rankSubjectImpacts } from "@/engine/impact/subjectImpact";
import { suggestSubjectChange } from "@/engine/impact/suggestChange";
import { formatAreaName } from "@/engine/wording/targetPhrases";
import { usePlan } from "@/state/hooks";
import { LinkCard } from "@/ui/LinkCard";
import { Notice } from "@/ui/Notice";
import { SubjectSummaryCard } from "./SubjectSummaryCard";

export function SubjectsImpactScreen(): ReactNode {
  const plan = usePlan();
  const impacts = rankSubjectImpacts(plan, ruleSet);
  const suggestion = suggestSubjectChange(plan, ruleSet);
  const isNoneNeeded = impacts.every(
    (impact) => !hasDependentTargets(impact) && !impact.hasUnknownRequirements,
  );

  return (
    <ScreenLayout>
      <ScreenTitle title="Subjects impact" subtitle="What each subject does for your targets" />
      {isNoneNeeded && (
        <Notice
          tone="green"
          icon="check"
          title={`None of these is needed for ${formatAreaName(plan.profile.targetArea)}`}
          message="Choose the subjects you will do best in, and check each course page."
        />
      )}
      <LinkCard
        title="Try other subjects"
        subtitle={suggestion?.summary ?? "See what adding or dropping one would change"}
        icon="arrow-left-right"
        tone="primary"
        onPress={() => router.navigate("/subjects/what-if")}
      />
      {impacts.map((impact) => (
        <SubjectSummaryCard
          key={impact.subject}
          impact={impact}
          courseCount={plan.courses.length}
        />
      ))}
      <OfficialSourcesFooter />
    </ScreenLayout>
  );
}
