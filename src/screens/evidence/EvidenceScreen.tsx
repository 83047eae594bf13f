import type { ReactNode } from "react";
import { useCopyText } from "@/components/feedback/useCopyText";
import { ListLayout } from "@/components/layout/ListLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openRecordForm } from "@/components/navigation";
import { ruleSet } from "@/data/ruleSet";
import { getEvidenceCoverage } from "@/engine/evidence/coverage";
import { describeStatementLimits, formatStatementOutline } from "@/engine/evidence/outline";
import { usePlanProperty } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { getListItems, renderListItem } from "./evidenceListItems";

export function EvidenceScreen(): ReactNode {
  const profile = usePlanProperty("profile");
  const evidenceItems = usePlanProperty("evidenceItems");
  const copyText = useCopyText();
  const coverages = getEvidenceCoverage(evidenceItems, ruleSet);
  const coveredCount = coverages.filter((coverage) => coverage.missingCount === 0).length;
  const isEmpty = evidenceItems.length === 0;
  const addAction = { label: "Add evidence", onPress: () => openRecordForm("evidenceItems") };

  const header = (
    <>
      <ScreenTitle
        title="Evidence"
        subtitle={`${coveredCount} of ${coverages.length} questions covered`}
        addAction={isEmpty ? undefined : addAction}
      />
      {isEmpty && (
        <EmptyState
          illustration="notebook"
          title="Note things as they happen"
          message="Examples saved here become your UCAS personal statement."
          action={{ ...addAction, icon: "plus" }}
        />
      )}
    </>
  );
  const footer = (
    <Card title="When you start drafting">
      <AppText variant="secondary">{`${describeStatementLimits(ruleSet)} One statement goes to all your choices.`}</AppText>
      <Button
        label="Copy all as text"
        icon="copy"
        variant="tonal"
        onPress={() =>
          copyText(
            formatStatementOutline({ profile, evidenceItems }, ruleSet),
            "Outline copied. Paste it where you write.",
          )
        }
      />
    </Card>
  );
  return (
    <ListLayout
      items={coverages.flatMap(getListItems)}
      initialItemCount={9}
      header={header}
      footer={footer}
      renderItem={renderListItem}
    />
  );
}
