import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "./Divider";
import { useTheme } from "./theme/ThemeContext";
import { RADIUS, SPACING } from "./theme/tokens";

export interface SegmentPosition {
  isFirst?: boolean;
  isLast?: boolean;
  hasDivider?: boolean;
}

interface CardSegmentProps extends SegmentPosition {
  /** Omits the padding, for content that reaches the card's edges. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like a single `Card`. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider,
  isFullBleed,
  children,
}: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {hasDivider && <Divider inset={SPACING.lg} />}
      {isFullBleed ? children : <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    overflow: "hidden",
    paddingBottom: SPACING.xs,
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
