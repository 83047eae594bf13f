import { useState } from "react";
import type { ReactNode } from "react";
import { formatDate } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import type { DatePickerProps } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import { useToday } from "@/state/hooks";
import { FieldContainer } from "@/ui/fields/FieldContainer";
import type { FieldProps } from "@/ui/fields/FieldContainer";
import { PickerButton } from "@/ui/fields/PickerButton";
import type { Option } from "@/ui/options";
import { SegmentedControl } from "@/ui/SegmentedControl";

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, "maximumDate"> {
  /** Empty when no date is set. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  quickDates?: Option<CalendarDate>[];
}

export function DateField({
  label,
  hint,
  error,
  ref,
  value,
  onChange,
  quickDates,
  maximumDate,
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldContainer label={label} hint={hint} error={error} ref={ref}>
      {quickDates && (
        <SegmentedControl
          label="Quick dates"
          options={quickDates}
          value={value}
          onChange={onChange}
        />
      )}
      <PickerButton
        label={label}
        valueText={value === "" ? undefined : formatDate(value, "full")}
        placeholder="Choose a date"
        icon="calendar-days"
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        maximumDate={maximumDate}
        isOpen={isOpen}
        title={label}
        value={value || today}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
      />
    </FieldContainer>
  );
}
