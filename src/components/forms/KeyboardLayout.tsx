import { useRef } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollContext } from "@/ui/fields/ScrollContext";
import { useTheme } from "@/ui/theme/ThemeContext";
import { SPACING } from "@/ui/theme/tokens";
import { layoutStyles } from "../layout/layoutStyles";
import { ScreenFrame } from "../layout/ScreenFrame";
import type { ScreenLayoutProps } from "../layout/ScreenLayout";

/** The distance from the caret to the keyboard: the footer, plus a field's hint or error. */
const CARET_OFFSET = 140;

/** A stack screen that keeps the focused field and `footer` above the keyboard. */
export function KeyboardLayout({ canGoBack, footer, children }: ScreenLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View | null): void {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(top - SPACING.lg, 0), animated: !isMotionReduced });
    });
  }

  return (
    <ScreenFrame canGoBack={canGoBack}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={CARET_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.column, layoutStyles.content, layoutStyles.spaced]}
        >
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={{ backgroundColor: colors.background }}
      >
        <View style={[layoutStyles.column, layoutStyles.footer]}>{footer}</View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
