import type { ReactNode } from "react";
import { SegmentedControl } from "../SegmentedControl";
import type { SegmentedControlProps } from "../SegmentedControl";
import { FieldContainer } from "./FieldContainer";
import type { FieldProps } from "./FieldContainer";

export function SegmentedField<Value>({
  hint,
  error,
  ref,
  ...controlProps
}: SegmentedControlProps<Value> & FieldProps): ReactNode {
  return (
    <FieldContainer label={controlProps.label} hint={hint} error={error} ref={ref}>
      <SegmentedControl {...controlProps} />
    </FieldContainer>
  );
}
