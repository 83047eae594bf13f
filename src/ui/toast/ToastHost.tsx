import { useEffect } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlay } from "./OverlayContext";
import type { Toast } from "./OverlayContext";
import { ToastView } from "./ToastView";

const MIN_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 80;
/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 84;

function getDurationMs({ message, onUndo }: Toast): number {
  return Math.max(
    onUndo ? UNDO_DURATION_MS : MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS,
  );
}

/** Announces and expires each toast. An open sheet covers this view, so it shows the toast itself. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { toast, hideToast, openSheetCount } = useOverlay((state) => state);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      {openSheetCount === 0 && <ToastView />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
