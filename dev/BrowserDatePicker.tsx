import { useState } from "react";
import type { ReactNode } from "react";
import { isCalendarDate } from "@/model/dates";
import type { DatePickerProps } from "@/services/Services";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/sheets/Sheet";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING, TYPOGRAPHY } from "@/ui/theme/tokens";

function DateInput({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(value);
  const style = {
    colorScheme: scheme,
    font: `${TYPOGRAPHY.body.fontSize}px ${TYPOGRAPHY.body.fontFamily}`,
    padding: SPACING.md,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: RADIUS.input,
    background: colors.surface,
  };
  return (
    <>
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={style}
      />
      <Button
        label="Use this date"
        variant="primary"
        disabled={!isCalendarDate(date)}
        onPress={() => onSelect(date)}
      />
    </>
  );
}

/** Stands in for the native date picker, which renders nothing in a browser. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <DateInput {...props} />
    </Sheet>
  );
}
