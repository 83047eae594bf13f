import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RISK_CATEGORY_LABELS } from "@/model/labels";
import type { Risk } from "@/model/risk";
import { usePlanProperty } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Column, Row } from "@/ui/Flex";
import { StepList } from "@/ui/StepList";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";
import { openProfileForm } from "../navigation";
import { getSeverityVisual } from "../visuals";

/** Shows a risk's cause, impact and remedy, with `children` beneath them. */
export function RiskCard({ risk, children }: { risk: Risk; children?: ReactNode }): ReactNode {
  const { colors, tones } = useTheme();
  const { appliedDate } = usePlanProperty("profile");
  const canRecordApplication = risk.triggers.includes("appliedDate") && appliedDate === undefined;
  const visual = getSeverityVisual(risk.severity);
  const { background, foreground } = tones[visual.tone];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Column gap="sm" style={[styles.section, { backgroundColor: background }]}>
        <Row isSpaceBetween canWrap>
          <Badge {...visual} fill="surface" />
          <AppText variant="captionStrong" color={foreground}>
            {RISK_CATEGORY_LABELS[risk.category]}
          </AppText>
        </Row>
        <AppText variant="headline" color={foreground}>
          {risk.title}
        </AppText>
      </Column>
      <Column gap="md" style={styles.section}>
        <StepList
          steps={[
            { title: "Cause", body: risk.cause, marker: { icon: "search", tone: "grey" } },
            { title: "Impact", body: risk.impact, marker: { icon: "lock", tone: "grey" } },
            { title: "Remedy", body: risk.remedy, marker: { icon: "lightbulb", tone: "primary" } },
          ]}
        />
        {canRecordApplication && (
          <Button
            label="I’ve applied: record the date"
            onPress={() => openProfileForm("application")}
          />
        )}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  section: { padding: SPACING.lg },
});
