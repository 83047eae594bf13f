import { useState } from "react";

/** Returns the latest defined `value`, so that a sheet keeps its content while it closes. */
export function useLastDefinedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return lastValue;
}
