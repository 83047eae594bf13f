import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "./Chip";
import { Row } from "./Flex";
import type { Option } from "./options";
import { SPACING } from "./theme/tokens";
import { useIsCompact } from "./useIsCompact";

const MAX_EQUAL_SEGMENT_COUNT = 3;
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
  const hasEqualWidths = !useIsCompact() && options.length <= MAX_EQUAL_SEGMENT_COUNT;
  const equalWidthStyle = { minWidth: `${EQUAL_WIDTH_PERCENTAGE / options.length}%` } as const;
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
