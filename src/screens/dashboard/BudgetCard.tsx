import { router } from "expo-router";
import type { ReactNode } from "react";
import { BudgetMeter } from "@/components/BudgetMeter";
import { describeBudgetFit } from "@/engine/budget";
import { useEvaluation } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme/ThemeContext";

export function BudgetCard(): ReactNode {
  const { colors } = useTheme();
  const { budgetFit } = useEvaluation();
  const title = describeBudgetFit(budgetFit);
  return (
    <AppPressable label={title} onPress={() => router.navigate("/budget")}>
      <Card title={title} action={<Icon name="chevron-right" color={colors.textMuted} />}>
        <BudgetMeter budgetFit={budgetFit} />
      </Card>
    </AppPressable>
  );
}
