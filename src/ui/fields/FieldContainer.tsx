import { use, useImperativeHandle, useRef } from "react";
import type { ReactNode, Ref } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { Row } from "../Flex";
import { Icon } from "../Icon";
import { useTone } from "../theme/ThemeContext";
import { SPACING } from "../theme/tokens";
import { ScrollContext } from "./ScrollContext";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The form calls `focus` on its first invalid field, which scrolls the field into view. */
  ref?: Ref<{ focus: () => void }>;
}

interface FieldContainerProps extends Partial<FieldProps> {
  /** Shown at the end of the label row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FieldContainer({
  label,
  hint,
  error,
  accessory,
  ref,
  children,
}: FieldContainerProps): ReactNode {
  const errorColor = useTone("red").foreground;
  const scrollToView = use(ScrollContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      scrollToView?.(viewRef.current);
      if (error) AccessibilityInfo.announceForAccessibility(error);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.container}>
      {label !== undefined && (
        <Row isSpaceBetween>
          <AppText variant="bodyStrong">{label}</AppText>
          {accessory}
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Row>
          <Icon name="circle-alert" color={errorColor} />
          <AppText role="alert" variant="secondary" color={errorColor}>
            {error}
          </AppText>
        </Row>
      )}
      {error === undefined && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
