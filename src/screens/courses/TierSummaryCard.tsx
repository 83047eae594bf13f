import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TierSheet } from "@/components/subjects/TierSheet";
import { getStatusVisual } from "@/components/visuals";
import type { TierCheck } from "@/engine/gates/checkSubjects";
import { AREA_LABELS, TIER_LABELS } from "@/model/labels";
import { useEvaluation, usePlanProperty } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { useTheme, useTone } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";

function TierTile({ check, onPress }: { check: TierCheck; onPress: () => void }): ReactNode {
  const { label, tone, icon } = getStatusVisual(check.status);
  const { background, foreground } = useTone(tone);
  return (
    <AppPressable
      label={`${TIER_LABELS[check.tier]}: ${label}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <AppText variant="caption" color={foreground}>
        {TIER_LABELS[check.tier]}
      </AppText>
      <Row gap="xs">
        <Icon name={icon} color={foreground} size="sm" />
        <AppText variant="secondaryStrong" color={foreground}>
          {label}
        </AppText>
      </Row>
    </AppPressable>
  );
}

export function TierSummaryCard(): ReactNode {
  const { colors } = useTheme();
  const { targetArea } = usePlanProperty("profile");
  const { targetAreaTiers, student } = useEvaluation();
  const [selectedCheck, setSelectedCheck] = useState<TierCheck>();
  const hasGates = targetArea !== "OTHER";

  return (
    <Card
      title={
        hasGates
          ? `${AREA_LABELS[targetArea]} with your subjects`
          : "Each course sets its own subjects"
      }
    >
      {hasGates ? (
        <Row gap="xs" align="stretch" canWrap>
          {targetAreaTiers.map((check) => (
            <TierTile key={check.tier} check={check} onPress={() => setSelectedCheck(check)} />
          ))}
        </Row>
      ) : (
        <AppText variant="secondary">
          Waypost has no subject rules for this area. Add the required subjects from each course
          page.
        </AppText>
      )}
      <View style={styles.link}>
        <ListRow
          title="Subjects impact"
          color={colors.primary}
          onPress={() => router.navigate("/subjects")}
        />
      </View>
      <TierSheet
        areaTier={selectedCheck}
        student={student}
        onClose={() => setSelectedCheck(undefined)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  link: { marginVertical: -SPACING.sm },
});
