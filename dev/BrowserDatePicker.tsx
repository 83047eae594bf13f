import type { ReactNode } from "react";
import type { DatePickerProps } from "@/services/Services";
import { SheetDatePicker } from "@/services/SheetDatePicker";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING, TYPOGRAPHY } from "@/ui/theme/tokens";

function DateInput({ title, value, maximumDate, onSelect }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const style = {
    colorScheme: scheme,
    font: `${TYPOGRAPHY.body.fontSize}px ${TYPOGRAPHY.body.fontFamily}`,
    padding: SPACING.md,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: RADIUS.input,
    background: colors.surface,
  };
  return (
    <input
      type="date"
      aria-label={title}
      value={value}
      max={maximumDate}
      onChange={(event) => onSelect(event.target.value)}
      style={style}
    />
  );
}

/** Stands in for the native date picker, which renders nothing in a browser. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return <SheetDatePicker {...props} Calendar={DateInput} />;
}
