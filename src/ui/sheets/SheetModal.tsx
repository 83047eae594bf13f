import { useEffect } from "react";
import type { ReactNode } from "react";
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../AppText";
import { Column, Row } from "../Flex";
import { IconButton } from "../IconButton";
import { useTheme } from "../theme/ThemeContext";
import { MOTION, RADIUS, SIZE, SPACING } from "../theme/tokens";
import { useOverlay } from "../toast/OverlayContext";
import { ToastView } from "../toast/ToastView";

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Uses the full height, so that the sheet does not resize while its content is filtered. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetModal({
  isOpen,
  title,
  onClose,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const registerSheet = useOverlay((state) => state.registerSheet);
  const progress = useSharedValue(0);

  useEffect(() => registerSheet(), [registerSheet]);
  useEffect(() => {
    Keyboard.dismiss();
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: MOTION.durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [isOpen, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            !isOpen && styles.closing,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <Row gap="md" isSpaceBetween style={styles.header}>
            <AppText variant="headline">{title}</AppText>
            <IconButton icon="x" label="Close" isOutlined onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <View style={[styles.toast, { top: insets.top + SPACING.lg }]}>
        <ToastView />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flexGrow: 1 },
  closing: { pointerEvents: "none" },
  header: { padding: SPACING.xl, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  toast: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
