import type { ReactNode } from "react";
import { getSeverityVisual } from "@/components/visuals";
import type { Risk } from "@/model/risk";
import { useEvaluation } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { RowContent } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";

function RiskSummary({ risk, context }: { risk: Risk | undefined; context: string }): ReactNode {
  if (!risk) {
    return (
      <RowContent
        title="No rule flags"
        subtitle={`None, ${context}`}
        leading={<Tile tone="green" icon="check" />}
      />
    );
  }
  const { label, tone, icon } = getSeverityVisual(risk.severity);
  return (
    <RowContent
      title={risk.title}
      subtitle={`${label}, ${context}`}
      leading={<Tile tone={tone} icon={icon} />}
    />
  );
}

export function TopRiskChange({ topRisk }: { topRisk: Risk | undefined }): ReactNode {
  const [savedTopRisk] = useEvaluation().risks;
  const isChanged = topRisk?.title !== savedTopRisk?.title;
  return (
    <Card title={isChanged ? "Your top risk changes" : "Your top risk"}>
      <DividedList>
        <RiskSummary risk={topRisk} context="with these subjects" />
        {isChanged && <RiskSummary risk={savedTopRisk} context="with your saved subjects" />}
      </DividedList>
    </Card>
  );
}
