import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "./Chip";
import { Row } from "./Flex";
import type { Option } from "./options";
import { SPACING } from "./theme/tokens";
import { useIsCompact } from "./useIsCompact";

const MAX_COLUMN_COUNT = 5;
/** The share of the row that is divided equally; the rest absorbs gaps and long labels. */
const EQUAL_WIDTH_PERCENTAGE = 87;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const columnCount =
    options.length > MAX_COLUMN_COUNT ? Math.ceil(options.length / 2) : options.length;
  const equalWidthStyle = { minWidth: `${EQUAL_WIDTH_PERCENTAGE / columnCount}%` } as const;
  // In a compact layout, a single row fits only when its segments take their natural widths.
  const hasEqualWidths = !useIsCompact() || columnCount < options.length;
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="stretch" canWrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, hasEqualWidths && equalWidthStyle]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: SPACING.xs } });
