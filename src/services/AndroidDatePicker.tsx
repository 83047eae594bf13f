import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { toCalendarDate, toLocalMidnight } from "@/model/dates";
import type { DatePickerProps } from "./Services";

/** Opens the system dialog imperatively, because the component form reopens it on each render. */
export function AndroidDatePicker({
  isOpen,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: toLocalMidnight(value),
      maximumDate: maximumDate ? toLocalMidnight(maximumDate) : undefined,
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}
