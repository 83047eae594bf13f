import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/ui/theme/ThemeContext";

/** Fills the window, and keeps `children` clear of the system bars and display cut-outs. */
export function SafeArea({
  hasBottomInset = true,
  children,
}: {
  hasBottomInset?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasBottomInset ? bottom : 0,
  };
  return (
    <View style={[{ flex: 1, backgroundColor: colors.background }, insetStyle]}>{children}</View>
  );
}
