import { useState } from "react";
import type { ComponentType, ReactNode } from "react";
import { isCalendarDate } from "@/model/dates";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/sheets/Sheet";
import type { DatePickerProps } from "./Services";

interface SheetDatePickerProps extends DatePickerProps {
  /** Receives the unconfirmed date as `value`, and reports each change through `onSelect`. */
  Calendar: ComponentType<DatePickerProps>;
}

function SheetContent({ Calendar, ...props }: SheetDatePickerProps): ReactNode {
  const [date, setDate] = useState(props.value);
  return (
    <>
      <Calendar {...props} value={date} onSelect={setDate} />
      <Button
        label="Use this date"
        variant="primary"
        disabled={!isCalendarDate(date)}
        onPress={() => props.onSelect(date)}
      />
    </>
  );
}

/** Shows `Calendar` in a sheet, and calls `onSelect` only when the date is confirmed. */
export function SheetDatePicker(props: SheetDatePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </Sheet>
  );
}
