import type { ReactNode } from "react";
import { openRisk } from "@/components/navigation";
import { getSeverityVisual } from "@/components/visuals";
import { RISK_CATEGORY_LABELS } from "@/model/labels";
import type { Risk } from "@/model/risk";
import { ListRow } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";

export function RiskRow({ risk }: { risk: Risk }): ReactNode {
  const { label, tone, icon } = getSeverityVisual(risk.severity);
  return (
    <ListRow
      title={risk.title}
      subtitle={`${label}, ${RISK_CATEGORY_LABELS[risk.category].toLowerCase()}`}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => openRisk(risk.id)}
    />
  );
}
