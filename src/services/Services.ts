import type { ComponentType } from "react";
import type { CalendarDate } from "@/model/dates";
import type { LogWarning } from "@/storage/keyValueSession";
import type { PlanRepository } from "@/storage/PlanRepository";

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  /** Called on confirmation. The caller then sets `isOpen` to false. */
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Everything that the app takes from the device. */
export interface Services {
  repository: PlanRepository;
  getCurrentTime: () => Date;
  generateId: () => string;
  /** Rejects when the clipboard refuses `text`. */
  copyToClipboard: (text: string) => Promise<void>;
  playCompletionHaptic: () => Promise<void>;
  logWarning: LogWarning;
  DatePicker: ComponentType<DatePickerProps>;
}
