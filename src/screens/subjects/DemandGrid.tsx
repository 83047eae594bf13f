import type { ReactNode } from "react";
import { View } from "react-native";
import type { AreaDemand, Demand } from "@/engine/impact/subjectDemand";
import type { Area } from "@/model/enums";
import { formatAreaAndTier } from "@/model/labels";
import { AppText } from "@/ui/AppText";
import { useTheme, useTone } from "@/ui/theme/ThemeContext";
import type { ToneName } from "@/ui/theme/themes";
import { SPACING } from "@/ui/theme/tokens";
import { MAX_CELL_FONT_SCALE, TierGrid, gridStyles } from "./TierGrid";

const DEMAND_LABELS: Record<Demand, string> = {
  NEEDED: "Needed",
  WAIVED: "Waivable",
  PREFERRED: "Preferred",
  ONE_OF: "Accepted",
  NONE: "Not asked for",
};

function DemandCell({
  demand,
  tone,
  name,
}: {
  demand: Demand;
  tone: ToneName;
  name: string;
}): ReactNode {
  const { colors } = useTheme();
  const demandTone = useTone(tone, demand === "NEEDED" ? "solid" : "tinted");
  const isNeutral = demand === "NONE" || demand === "ONE_OF";
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${DEMAND_LABELS[demand]}`}
      style={[
        gridStyles.cell,
        {
          paddingVertical: SPACING.sm,
          backgroundColor: isNeutral ? colors.background : demandTone.background,
        },
      ]}
    >
      <AppText
        variant="cell"
        color={demand === "NONE" ? colors.textMuted : demandTone.foreground}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {demand === "NONE" ? "–" : DEMAND_LABELS[demand]}
      </AppText>
    </View>
  );
}

interface DemandGridProps {
  areaDemands: AreaDemand[];
  tone: ToneName;
  highlightedAreas?: Area[];
}

export function DemandGrid({ areaDemands, tone, highlightedAreas }: DemandGridProps): ReactNode {
  const rows = areaDemands.map(({ area, tiers }) => ({
    area,
    cells: tiers.map(({ tier, demand }) => (
      <DemandCell key={tier} demand={demand} tone={tone} name={formatAreaAndTier({ area, tier })} />
    )),
  }));
  return <TierGrid rows={rows} highlightedAreas={highlightedAreas} />;
}
