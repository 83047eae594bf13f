import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { RISK_CATEGORY_LABELS, SEVERITY_LABELS } from "@/model/labels";
import { RISK_CATEGORIES, SEVERITIES } from "@/model/risk";
import type { RiskCategory, Severity } from "@/model/risk";
import { Chip } from "@/ui/Chip";
import { SPACING } from "@/ui/theme/tokens";

export type RiskFilter = "ALL" | RiskCategory | Severity;

export const FILTER_LABELS: Record<RiskFilter, string> = {
  ALL: "All",
  ...RISK_CATEGORY_LABELS,
  ...SEVERITY_LABELS,
};

export function parseRiskFilter(param: unknown): RiskFilter {
  return [...RISK_CATEGORIES, ...SEVERITIES].find((filter) => filter === param) ?? "ALL";
}

/** A severity has a chip only while it is the filter, which the Dashboard's counts set. */
export function RiskFilterBar({
  filter,
  onChange,
}: {
  filter: RiskFilter;
  onChange: (filter: RiskFilter) => void;
}): ReactNode {
  const options: RiskFilter[] = [
    "ALL",
    ...SEVERITIES.filter((severity) => severity === filter),
    ...RISK_CATEGORIES,
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter risks"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={FILTER_LABELS[option]}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
