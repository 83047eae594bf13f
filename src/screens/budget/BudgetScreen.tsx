import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BudgetMeter, COST_TONES } from "@/components/BudgetMeter";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openProfileForm } from "@/components/navigation";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { ruleSet } from "@/data/ruleSet";
import { describeBudgetFit, getBudgetAssumptions } from "@/engine/budget";
import { FEE_STATUS_LABELS } from "@/model/labels";
import { formatMoney } from "@/model/text";
import { useEvaluation, usePlanProperty } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { Row } from "@/ui/Flex";
import { useTheme } from "@/ui/theme/ThemeContext";
import { SPACING } from "@/ui/theme/tokens";

export function BudgetScreen(): ReactNode {
  const { tones } = useTheme();
  const profile = usePlanProperty("profile");
  const { budgetFit } = useEvaluation();
  return (
    <ScreenLayout>
      <ScreenTitle
        title={describeBudgetFit(budgetFit)}
        subtitle={`One university year, with ${FEE_STATUS_LABELS[profile.feeStatus].toLowerCase()} fees`}
      />
      <Card>
        <BudgetMeter budgetFit={budgetFit} />
        <Button
          label="Change the budget"
          icon="pencil"
          variant="tonal"
          onPress={() => openProfileForm("budget")}
        />
      </Card>
      <Card title="What a year costs">
        <DividedList>
          {budgetFit.costs.map((cost) => (
            <Row key={cost.item}>
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: tones[COST_TONES[cost.category]].foreground },
                ]}
              />
              <AppText style={styles.item}>{cost.item}</AppText>
              <AppText>{formatMoney(cost.GBP)}</AppText>
            </Row>
          ))}
          <Row isSpaceBetween>
            <AppText variant="bodyStrong">Total</AppText>
            <AppText variant="bodyStrong">{formatMoney(budgetFit.totalGBP)}</AppText>
          </Row>
        </DividedList>
      </Card>
      <Card title="What this assumes">
        {getBudgetAssumptions(budgetFit, profile, ruleSet).map((assumption) => (
          <AppText key={assumption} variant="secondary">
            {assumption}
          </AppText>
        ))}
      </Card>
      <OfficialSourcesFooter />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: SPACING.xs },
  item: { flex: 1 },
});
