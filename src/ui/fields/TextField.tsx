import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import type { TextInputProps } from "react-native";
import { useTheme } from "../theme/ThemeContext";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/tokens";
import { FieldContainer } from "./FieldContainer";
import type { FieldProps } from "./FieldContainer";
import { useInputStyle } from "./useInputStyle";

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      "placeholder" | "multiline" | "autoCapitalize" | "autoCorrect" | "keyboardType"
    > {
  value: string;
  onChange: (value: string) => void;
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  ref,
  onChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ hasError: error !== undefined, isFocused });
  return (
    <FieldContainer label={label} hint={hint} error={error} accessory={accessory} ref={ref}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          inputStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  // A line height misaligns the text of a single-line input on iOS.
  input: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.body.fontSize },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: "top" },
});
