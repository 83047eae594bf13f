import { router } from "expo-router";
import type { ReactNode } from "react";
import { getSeverityVisual } from "@/components/visuals";
import { SEVERITIES } from "@/model/risk";
import type { Risk } from "@/model/risk";
import { formatCount } from "@/model/text";
import { AppPressable } from "@/ui/AppPressable";
import { EqualColumns } from "@/ui/EqualColumns";
import { StatTile } from "@/ui/StatTile";

export function SeverityCounts({ risks }: { risks: Risk[] }): ReactNode {
  return (
    <EqualColumns minWidth={64}>
      {SEVERITIES.map((severity) => {
        const { label, tone } = getSeverityVisual(severity);
        const riskCount = risks.filter((risk) => risk.severity === severity).length;
        return (
          <AppPressable
            key={severity}
            label={formatCount(riskCount, `${label.toLowerCase()} risk`)}
            onPress={() => router.navigate({ pathname: "/risks", params: { filter: severity } })}
          >
            <StatTile
              value={riskCount}
              label={label}
              tone={tone}
              fill={riskCount === 0 ? "surface" : "tinted"}
            />
          </AppPressable>
        );
      })}
    </EqualColumns>
  );
}
