import type { ReactNode } from "react";
import { openRisk } from "@/components/navigation";
import { SEVERITY_LABELS } from "@/model/labels";
import type { Risk } from "@/model/risk";
import { Button } from "@/ui/Button";
import { SelectField } from "@/ui/fields/Select";
import { NO_RISK } from "./riskSelection";

interface LinkedRiskFieldProps {
  selection: string;
  risks: Risk[];
  onChange: (selection: string) => void;
}

export function LinkedRiskField({ selection, risks, onChange }: LinkedRiskFieldProps): ReactNode {
  const isCurrentRisk = risks.some(({ id }) => id === selection);
  const isCleared = !isCurrentRisk && selection !== NO_RISK;
  const riskOptions = risks.map((risk) => ({
    value: risk.id,
    label: risk.title,
    description: SEVERITY_LABELS[risk.severity],
  }));
  return (
    <>
      <SelectField
        label="Linked risk"
        options={[{ value: NO_RISK, label: "None" }, ...riskOptions]}
        value={selection}
        valueText={isCleared ? "Risk cleared" : undefined}
        hint={isCleared ? "No rule flags it now, so you may not need this task." : undefined}
        onChange={onChange}
      />
      {isCurrentRisk && (
        <Button label="Open this risk" variant="tonal" onPress={() => openRisk(selection)} />
      )}
    </>
  );
}
