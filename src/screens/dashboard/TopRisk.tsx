import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { openRisk } from "@/components/navigation";
import { NoRiskState } from "@/components/risks/NoRiskState";
import { RemedyAction } from "@/components/risks/RemedyAction";
import { RiskCard } from "@/components/risks/RiskCard";
import type { Risk } from "@/model/risk";
import { Button } from "@/ui/Button";
import { SPACING } from "@/ui/theme/tokens";

export function TopRisk({ risk }: { risk: Risk | undefined }): ReactNode {
  if (!risk) return <NoRiskState />;
  return (
    <RiskCard risk={risk}>
      <RemedyAction risk={risk} />
      <Button
        label="See what triggered this"
        variant="link"
        onPress={() => openRisk(risk.id)}
        style={styles.link}
      />
    </RiskCard>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -SPACING.sm } });
