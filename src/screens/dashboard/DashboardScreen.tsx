import type { ReactNode } from "react";
import { DamagedDataNotice } from "@/components/DamagedDataNotice";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { openRecordForm } from "@/components/navigation";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { AREA_LABELS, BOARD_LABELS } from "@/model/labels";
import type { Severity } from "@/model/risk";
import { useEvaluation, usePlan } from "@/state/hooks";
import { Deferred } from "@/ui/Deferred";
import { LinkCard } from "@/ui/LinkCard";
import { BudgetCard } from "./BudgetCard";
import { NextActionsCard } from "./NextActionsCard";
import { NextMilestoneCard } from "./NextMilestoneCard";
import { SeverityCounts } from "./SeverityCounts";
import { TopRisk } from "./TopRisk";

const TITLES: Record<Severity, string> = {
  CRITICAL: "Fix this first",
  HIGH: "Fix this first",
  MEDIUM: "Look at this next",
  LOW: "Nothing urgent",
};

export function DashboardScreen(): ReactNode {
  const { profile, courses } = usePlan();
  const { risks } = useEvaluation();
  const [topRisk] = risks;
  return (
    <ScrollContent>
      <DamagedDataNotice />
      <ScreenTitle
        title={topRisk ? TITLES[topRisk.severity] : "Nothing to fix today"}
        subtitle={`${AREA_LABELS[profile.targetArea]}, ${profile.entryYear} entry, ${BOARD_LABELS[profile.board]}`}
      />
      <TopRisk risk={topRisk} />
      {courses.length === 0 && (
        <LinkCard
          title="Add your first course"
          subtitle="We’ll check its subjects and offer against yours"
          icon="graduation-cap"
          tone="primary"
          onPress={() => openRecordForm("courses")}
        />
      )}
      {topRisk && <SeverityCounts risks={risks} />}
      <Deferred>
        <NextActionsCard />
        <NextMilestoneCard />
        <BudgetCard />
        <OfficialSourcesFooter />
      </Deferred>
    </ScrollContent>
  );
}
