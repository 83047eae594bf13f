import { useDeferredValue } from "react";
import type { ReactNode } from "react";

/** Mounts and updates `children` at low priority. For content that starts below the first screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
