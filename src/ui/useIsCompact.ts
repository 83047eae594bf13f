import { useWindowDimensions } from "react-native";

const COMPACT_WIDTH = 360;

/** True on a narrow phone, or when large system text leaves as little room as one. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
