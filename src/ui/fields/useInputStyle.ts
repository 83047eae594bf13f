import type { TextStyle, ViewStyle } from "react-native";
import { useTheme } from "../theme/ThemeContext";
import { RADIUS, SIZE, SPACING } from "../theme/tokens";

interface InputState {
  hasError?: boolean;
  isFocused?: boolean;
}

/** Returns the outline shared by text inputs and the buttons that open pickers. */
export function useInputStyle({
  hasError = false,
  isFocused = false,
}: InputState): ViewStyle & TextStyle {
  const { colors, tones } = useTheme();
  const validColor = isFocused ? colors.primary : colors.inputBorder;
  return {
    minHeight: SIZE.control,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: hasError ? tones.red.foreground : validColor,
  };
}
