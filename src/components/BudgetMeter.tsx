import type { ReactNode } from "react";
import { sumCategoryCosts } from "@/engine/budget";
import type { BudgetFit } from "@/engine/budget";
import { COST_CATEGORIES } from "@/model/ruleSet/schema";
import type { CostCategory } from "@/model/ruleSet/schema";
import { formatMoney } from "@/model/text";
import { AppText } from "@/ui/AppText";
import { Column, Row } from "@/ui/Flex";
import { Meter } from "@/ui/Meter";
import type { MeterSegment } from "@/ui/Meter";
import { useTheme } from "@/ui/theme/ThemeContext";
import { BRAND_COLORS } from "@/ui/theme/themes";
import type { ToneName } from "@/ui/theme/themes";

export const COST_TONES: Record<CostCategory, ToneName> = {
  TUITION: "primary",
  LIVING: "cyan",
  OTHER: "purple",
};

interface AmountBarProps {
  label: string;
  amountGBP: number;
  segments: MeterSegment[];
}

function AmountBar({ label, amountGBP, segments }: AmountBarProps): ReactNode {
  return (
    <Column gap="xs">
      <Row aria-hidden isSpaceBetween>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="secondaryStrong">{formatMoney(amountGBP)}</AppText>
      </Row>
      <Meter
        label={`${label}: ${formatMoney(amountGBP)}`}
        segments={segments.filter(({ weight }) => weight > 0)}
      />
    </Column>
  );
}

/** Draws the estimate and the budget to the same scale. */
export function BudgetMeter({ budgetFit }: { budgetFit: BudgetFit }): ReactNode {
  const { colors, tones } = useTheme();
  const { totalGBP, budgetGBP, shortfallGBP } = budgetFit;
  const costSegments = COST_CATEGORIES.map((category) => ({
    weight: sumCategoryCosts(budgetFit, category),
    color: tones[COST_TONES[category]].foreground,
  }));
  return (
    <>
      <AmountBar
        label="Estimated cost a year"
        amountGBP={totalGBP}
        segments={[...costSegments, { weight: -shortfallGBP, color: colors.border }]}
      />
      <AmountBar
        label="Your budget"
        amountGBP={budgetGBP}
        segments={[
          { weight: budgetGBP, color: shortfallGBP > 0 ? BRAND_COLORS.amber : BRAND_COLORS.green },
          { weight: shortfallGBP, color: colors.border },
        ]}
      />
    </>
  );
}
