import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import { AppText } from "@/ui/AppText";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SIZE, SPACING } from "@/ui/theme/tokens";

export function DateTile({
  date,
  isHighlighted,
}: {
  date: CalendarDate;
  isHighlighted: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const color = isHighlighted ? colors.onPrimary : undefined;
  return (
    <View style={[styles.tile, isHighlighted && { backgroundColor: colors.primary }]}>
      <AppText variant="heading" role="none" color={color}>
        {formatDate(date, "day")}
      </AppText>
      <AppText variant="caption" color={color}>
        {formatDate(date, "month")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    minWidth: SIZE.control,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
