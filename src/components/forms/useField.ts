import { useController } from "react-hook-form";
import type { Control, FieldPath, FieldPathValue, FieldValues, RefCallBack } from "react-hook-form";

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: RefCallBack;
}

/** Binds field `name` to the props of a field component. Call order decides the "first" error. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): BoundField<FieldPathValue<Values, Name>> {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  return { value, onChange, ref, error: fieldState.error?.message };
}
