import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate, getCalendarYear } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import { useToday } from "@/state/hooks";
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
  const currentYear = getCalendarYear(useToday());
  const year = getCalendarYear(date);
  const color = isHighlighted ? colors.onPrimary : undefined;
  return (
    <View accessible style={[styles.tile, isHighlighted && { backgroundColor: colors.primary }]}>
      <AppText variant="heading" role="none" color={color}>
        {formatDate(date, "day")}
      </AppText>
      <AppText variant="caption" color={color}>
        {formatDate(date, "month")}
      </AppText>
      {year !== currentYear && (
        <AppText variant="caption" color={color}>
          {year}
        </AppText>
      )}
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
