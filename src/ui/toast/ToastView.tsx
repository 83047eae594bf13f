import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { useTheme } from "../theme/ThemeContext";
import { MOTION, SIZE, SPACING } from "../theme/tokens";
import { useOverlay } from "./OverlayContext";

/** Displays the current toast, if any; calls its `onUndo` when Undo is pressed. */
export function ToastView(): ReactNode {
  const { colors } = useTheme();
  const toast = useOverlay((state) => state.toast);
  const hideToast = useOverlay((state) => state.hideToast);
  if (!toast) return null;

  function handleUndo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION.durationMs)}
      style={[styles.toast, { backgroundColor: colors.text }, !toast.onUndo && styles.passThrough]}
    >
      <AppText role="alert" color={colors.surface} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <AppPressable label="Undo" onPress={handleUndo}>
          <AppText variant="bodyStrong" color={colors.surface} style={styles.undo}>
            Undo
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    maxWidth: "92%",
    paddingHorizontal: SPACING.xl,
    borderRadius: SIZE.control / 2,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
  passThrough: { pointerEvents: "none" },
  message: { paddingVertical: SPACING.md },
  undo: { textDecorationLine: "underline" },
});
