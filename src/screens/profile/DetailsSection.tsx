import type { ReactNode } from "react";
import { CountedTextField } from "@/components/forms/CountedTextField";
import { DateField } from "@/components/forms/DateField";
import { useField } from "@/components/forms/useField";
import { ruleSet } from "@/data/ruleSet";
import { hasSubmissionOpened } from "@/engine/calendar/applicationDates";
import { AREAS, BOARDS } from "@/model/enums";
import { AREA_LABELS, BOARD_LABELS } from "@/model/labels";
import { MAX_LABEL_LENGTH } from "@/model/limits";
import { useToday } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { ScrollTarget } from "@/ui/fields/ScrollTarget";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import { SelectField } from "@/ui/fields/Select";
import { createOptions } from "@/ui/options";
import type { ProfileControl } from "./profileFormSchema";

interface DetailsSectionProps {
  control: ProfileControl;
  entryYears: number[];
  isAppliedDateTargeted: boolean;
}

export function DetailsSection({
  control,
  entryYears,
  isAppliedDateTargeted,
}: DetailsSectionProps): ReactNode {
  const today = useToday();
  const label = useField(control, "label");
  const entryYear = useField(control, "entryYear");
  const targetArea = useField(control, "targetArea");
  const board = useField(control, "board");
  const appliedDate = useField(control, "appliedDate");
  const openYears = entryYears.filter((year) => hasSubmissionOpened(year, ruleSet, today));

  function handleEntryYearChange(year: number): void {
    if (year !== entryYear.value) appliedDate.onChange("");
    entryYear.onChange(year);
  }

  return (
    <Card>
      <CountedTextField
        {...label}
        label="Student"
        placeholder="First name or nickname"
        autoCapitalize="words"
        maxLength={MAX_LABEL_LENGTH}
      />
      <SegmentedField
        {...entryYear}
        label="Starts university in"
        options={entryYears.map((year) => ({ value: year, label: String(year) }))}
        onChange={handleEntryYearChange}
      />
      <SelectField
        {...targetArea}
        label="Wants to study"
        options={createOptions(AREAS, AREA_LABELS)}
      />
      <SelectField
        {...board}
        label="Exam board"
        options={createOptions(BOARDS, BOARD_LABELS)}
        hint="If there are several, choose the main one."
      />
      {(openYears.includes(entryYear.value) || appliedDate.value !== "") && (
        <ScrollTarget isActive={isAppliedDateTargeted}>
          <DateField
            {...appliedDate}
            label="Date applied to UCAS"
            maximumDate={today}
            quickDates={[
              { value: "", label: "Not yet" },
              { value: today, label: "Today" },
            ]}
          />
        </ScrollTarget>
      )}
    </Card>
  );
}
