import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { toCalendarDate, toLocalMidnight } from "@/model/dates";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/sheets/Sheet";
import { useTheme } from "@/ui/theme/ThemeContext";
import type { DatePickerProps } from "./Services";

/** The inline calendar also reports a change when the month changes, so it needs a confirmation. */
function InlineCalendar({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <DateTimePicker
        accessibilityLabel={`${title} calendar`}
        mode="date"
        display="inline"
        value={toLocalMidnight(selectedDate)}
        minimumDate={minimumDate ? toLocalMidnight(minimumDate) : undefined}
        maximumDate={maximumDate ? toLocalMidnight(maximumDate) : undefined}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.calendar}
      />
      <Button label="Use this date" variant="primary" onPress={() => onSelect(selectedDate)} />
    </>
  );
}

export function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <InlineCalendar {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
