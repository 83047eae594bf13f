import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { toCalendarDate, toLocalMidnight } from "@/model/dates";
import { useTheme } from "@/ui/theme/ThemeContext";
import type { DatePickerProps } from "./Services";
import { SheetDatePicker } from "./SheetDatePicker";

function InlineCalendar({ title, value, maximumDate, onSelect }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={`${title} calendar`}
      mode="date"
      display="inline"
      value={toLocalMidnight(value)}
      maximumDate={maximumDate ? toLocalMidnight(maximumDate) : undefined}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      themeVariant={scheme}
      accentColor={colors.primary}
      style={styles.calendar}
    />
  );
}

/** The inline calendar also reports a change when the month changes, so it needs a confirmation. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  return <SheetDatePicker {...props} Calendar={InlineCalendar} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
