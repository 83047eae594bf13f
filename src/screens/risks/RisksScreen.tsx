import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ListLayout } from "@/components/layout/ListLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { NoRiskState } from "@/components/risks/NoRiskState";
import { formatCount } from "@/model/text";
import { useEvaluation } from "@/state/hooks";
import { CardSegment } from "@/ui/CardSegment";
import { EmptyState } from "@/ui/EmptyState";
import { FILTER_LABELS, RiskFilterBar, parseRiskFilter } from "./RiskFilterBar";
import type { RiskFilter } from "./RiskFilterBar";
import { RiskRow } from "./RiskRow";

function setFilter(filter: RiskFilter): void {
  router.setParams({ filter });
}

export function RisksScreen(): ReactNode {
  const { risks } = useEvaluation();
  const filter = parseRiskFilter(useLocalSearchParams().filter);
  const visibleRisks = risks.filter((risk) =>
    ["ALL", risk.category, risk.severity].includes(filter),
  );

  const header =
    risks.length === 0 ? (
      <>
        <ScreenTitle title="Risks" />
        <NoRiskState />
      </>
    ) : (
      <>
        <ScreenTitle
          title={formatCount(risks.length, "risk")}
          subtitle={
            filter === "ALL"
              ? "Most serious first"
              : `Showing ${visibleRisks.length} under ${FILTER_LABELS[filter]}`
          }
        />
        <RiskFilterBar filter={filter} onChange={setFilter} />
        {visibleRisks.length === 0 && (
          <EmptyState
            illustration="magnifier"
            title="None of this kind"
            message="No rule flags anything under this filter."
            action={{ label: "Show all risks", onPress: () => setFilter("ALL") }}
          />
        )}
      </>
    );
  return (
    <ListLayout
      items={visibleRisks}
      initialItemCount={8}
      header={header}
      footer={<OfficialSourcesFooter />}
      renderItem={(risk, index) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === visibleRisks.length - 1}
          hasDivider={index > 0}
        >
          <RiskRow risk={risk} />
        </CardSegment>
      )}
    />
  );
}
