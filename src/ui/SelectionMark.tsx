import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "./theme/ThemeContext";
import { RADIUS, SIZE } from "./theme/tokens";
import { Tile } from "./Tile";

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  if (isSelected) return <Tile icon="check" tone="primary" fill="solid" shape="circle" />;
  return <View style={[styles.ring, { borderColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  ring: { width: SIZE.marker, height: SIZE.marker, borderWidth: 2, borderRadius: RADIUS.pill },
});
