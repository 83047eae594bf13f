import { useState } from "react";
import type { ReactNode } from "react";
import { OptionRow } from "../OptionRow";
import type { SegmentedControlProps } from "../SegmentedControl";
import { Sheet } from "../sheets/Sheet";
import { FieldContainer } from "./FieldContainer";
import type { FieldProps } from "./FieldContainer";
import { PickerButton } from "./PickerButton";

interface SelectProps<Value> extends SegmentedControlProps<Value> {
  /** Replaces the selected option's label on the button, where that label is too long. */
  valueText?: string;
  hasError?: boolean;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  valueText,
  hasError,
  onChange,
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleSelect(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText ?? selectedOption?.label}
        placeholder="Choose"
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isSelected={option === selectedOption}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function SelectField<Value extends string>({
  hint,
  error,
  ref,
  ...selectProps
}: SelectProps<Value> & FieldProps): ReactNode {
  return (
    <FieldContainer label={selectProps.label} hint={hint} error={error} ref={ref}>
      <Select {...selectProps} hasError={error !== undefined} />
    </FieldContainer>
  );
}
