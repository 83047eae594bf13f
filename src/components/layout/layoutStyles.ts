import { StyleSheet } from "react-native";
import { SIZE, SPACING } from "@/ui/theme/tokens";

export const layoutStyles = StyleSheet.create({
  /** Centres content at the maximum content width, with the page margins. */
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.lg,
  },
  bar: { paddingVertical: SPACING.sm },
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  footer: { paddingVertical: SPACING.md },
  spaced: { gap: SPACING.md },
});
