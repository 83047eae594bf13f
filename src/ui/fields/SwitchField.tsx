import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { ListRow } from "../ListRow";
import { useTheme } from "../theme/ThemeContext";
import { MOTION, RADIUS } from "../theme/tokens";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION.durationMs }) },
    ],
  }));
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.background, borderColor: colors.inputBorder };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailingIcon={null}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : colors.inputBorder },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
  },
});
