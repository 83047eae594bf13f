import type { ControllerFieldState, RefCallBack } from "react-hook-form";

interface ControllerState<Value> {
  field: { value: Value; onChange: (value: NoInfer<Value>) => void; ref: RefCallBack };
  fieldState: ControllerFieldState;
}

/** Maps the render argument of a `Controller` to the props of a field component. */
export function getFieldProps<Value>({
  field,
  fieldState,
}: ControllerState<Value>): ControllerState<Value>["field"] & { error?: string } {
  return {
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}
