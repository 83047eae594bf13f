import type { ReactNode } from "react";
import { useField } from "@/components/forms/useField";
import { ruleSet } from "@/data/ruleSet";
import { BUDGET_BANDS, FEE_STATUSES } from "@/model/enums";
import { BUDGET_BAND_LABELS, FEE_STATUS_LABELS } from "@/model/labels";
import { parseBudget } from "@/model/parseBudget";
import { formatMoney } from "@/model/text";
import { Card } from "@/ui/Card";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import { TextField } from "@/ui/fields/TextField";
import { createOptions } from "@/ui/options";
import type { ProfileControl } from "./profileFormSchema";

export function BudgetSection({ control }: { control: ProfileControl }): ReactNode {
  const feeStatus = useField(control, "feeStatus");
  const budgetBand = useField(control, "budgetBand");
  const budgetText = useField(control, "budgetText");
  const { minGBP, maxGBP } = ruleSet.budgetBands[feeStatus.value][budgetBand.value];
  const exactGBP = parseBudget(budgetText.value);

  return (
    <Card title="Budget">
      <SegmentedField
        {...feeStatus}
        label="Fee status"
        options={createOptions(FEE_STATUSES, FEE_STATUS_LABELS)}
      />
      <SegmentedField
        {...budgetBand}
        label="Fees and living costs, each year"
        options={createOptions(BUDGET_BANDS, BUDGET_BAND_LABELS)}
        hint={`${formatMoney(minGBP)} to ${formatMoney(maxGBP)}, including any student loans.`}
      />
      <TextField
        {...budgetText}
        label="Exact amount (optional)"
        placeholder="For example, 25,000"
        keyboardType="numeric"
        hint={
          exactGBP === null
            ? undefined
            : `Read as ${formatMoney(exactGBP)} a year, in place of the band.`
        }
      />
    </Card>
  );
}
