import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION, SIZE } from "./theme/tokens";

export interface AppPressableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a name, a minimum touch target and press feedback. */
export function AppPressable({
  label,
  onPress,
  style,
  disabled,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: "center" },
  pressed: { opacity: MOTION.pressedOpacity },
  scaled: { transform: [{ scale: MOTION.pressedScale }] },
  disabled: { opacity: 0.4 },
});
