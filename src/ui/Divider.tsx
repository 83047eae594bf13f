import { Children } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "./theme/ThemeContext";

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}

/** Renders a `Divider` between each pair of `children`. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.map(Children.toArray(children), (child, index) => (
    <>
      {index > 0 && <Divider />}
      {child}
    </>
  ));
}
