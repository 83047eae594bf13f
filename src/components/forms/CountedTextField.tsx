import type { ReactNode } from "react";
import { countCharacters, formatNumber } from "@/model/text";
import { AppText } from "@/ui/AppText";
import { TextField } from "@/ui/fields/TextField";
import type { TextFieldProps } from "@/ui/fields/TextField";
import { useTone } from "@/ui/theme/ThemeContext";

/** A single-line field shows its counter from this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.75;

/** Counts characters against `maxLength`. Longer input is kept, and the form's schema rejects it. */
export function CountedTextField({
  maxLength,
  ...fieldProps
}: TextFieldProps & { maxLength: number }): ReactNode {
  const errorColor = useTone("red").foreground;
  const length = countCharacters(fieldProps.value.trim());
  const isCounterVisible = fieldProps.multiline || length >= maxLength * COUNTER_THRESHOLD;
  const counter = (
    <AppText variant="caption" color={length > maxLength ? errorColor : undefined}>
      {`${formatNumber(length)}/${formatNumber(maxLength)}`}
    </AppText>
  );
  return <TextField {...fieldProps} accessory={isCounterVisible && counter} />;
}
