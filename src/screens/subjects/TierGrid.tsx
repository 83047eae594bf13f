import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TIERS } from "@/model/enums";
import type { Area, Tier } from "@/model/enums";
import { AREA_LABELS } from "@/model/labels";
import { AppText } from "@/ui/AppText";
import { Column, Row } from "@/ui/Flex";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS } from "@/ui/theme/tokens";
import { useIsCompact } from "@/ui/useIsCompact";

const COLUMN_LABELS: Record<Tier, string> = { TOP: "Top", SELECTIVE: "Selective", BROAD: "Broad" };

/** The largest text scale at which three cells fit a 320 pt screen. */
export const MAX_CELL_FONT_SCALE = 1.3;

interface TierGridProps {
  rows: { area: Area; cells: ReactNode }[];
  highlightedAreas?: Area[];
}

/** A table of areas by tier. In a compact layout each area's name moves above its cells. */
export function TierGrid({ rows, highlightedAreas = [] }: TierGridProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const rowStyle = isCompact ? undefined : gridStyles.row;
  const labelStyle = isCompact ? undefined : gridStyles.areaLabel;
  return (
    <Column gap="xs">
      <View aria-hidden style={rowStyle}>
        <View style={labelStyle} />
        <Row gap="xs" isFlexible={!isCompact}>
          {TIERS.map((tier) => (
            <AppText
              key={tier}
              variant="caption"
              isCentered
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={gridStyles.columnLabel}
            >
              {COLUMN_LABELS[tier]}
            </AppText>
          ))}
        </Row>
      </View>
      {rows.map(({ area, cells }) => (
        <View key={area} style={rowStyle}>
          <AppText
            variant="captionStrong"
            color={highlightedAreas.includes(area) ? colors.primary : undefined}
            style={labelStyle}
          >
            {AREA_LABELS[area]}
          </AppText>
          <Row gap="xs" align="stretch" isFlexible={!isCompact}>
            {cells}
          </Row>
        </View>
      ))}
    </Column>
  );
}

export const gridStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  areaLabel: { width: "26%" },
  columnLabel: { flex: 1 },
  cell: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    borderRadius: RADIUS.badge,
  },
});
