import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DateTile } from "@/components/DateTile";
import { openRecordForm } from "@/components/navigation";
import { getEntryTiming } from "@/engine/timeline/buildTimeline";
import type { TimelineEntry } from "@/engine/timeline/timelineEntry";
import { countDaysUntil, formatDate, formatDayOffset } from "@/model/dates";
import { INDICATIVE_DATE_LABEL, MILESTONE_KIND_LABELS } from "@/model/labels";
import { capitalizeText } from "@/model/text";
import { useToday } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Column, Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useTone } from "@/ui/theme/ThemeContext";
import type { ToneName } from "@/ui/theme/themes";
import { RADIUS, SPACING } from "@/ui/theme/tokens";

const KIND_LABELS: Record<TimelineEntry["kind"], string> = {
  ...MILESTONE_KIND_LABELS,
  ADMISSIONS_TEST: "Admissions test",
};
const KIND_TONES: Record<TimelineEntry["kind"], ToneName> = {
  EXAM: "cyan",
  RESULTS: "green",
  UCAS: "blue",
  RESIT: "purple",
  CUSTOM: "lime",
  ADMISSIONS_TEST: "pink",
};

export function TimelineRow({
  entry,
  isNext,
}: {
  entry: TimelineEntry;
  isNext: boolean;
}): ReactNode {
  const today = useToday();
  const { background, foreground } = useTone("primary");
  const isEditable = entry.source === "USER";
  const timing = getEntryTiming(entry, today);
  const fill = isNext ? "surface" : "tinted";
  const details = [entry.endDate && `Until ${formatDate(entry.endDate, "dayMonth")}.`, entry.note]
    .filter(Boolean)
    .join(" ");

  const content = (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.row, isNext && { backgroundColor: background }]}
    >
      <DateTile date={entry.date} isHighlighted={isNext} />
      <Column isFlexible>
        <Row isSpaceBetween align="flex-start">
          <AppText variant="bodyStrong">{entry.label}</AppText>
          {isEditable && <Icon name="pencil" color={foreground} />}
        </Row>
        {details !== "" && <AppText variant="secondary">{details}</AppText>}
        <AppText variant="caption">{INDICATIVE_DATE_LABEL}</AppText>
        <Row gap="xs" canWrap style={styles.badges}>
          {isNext && (
            <Badge
              label={capitalizeText(formatDayOffset(countDaysUntil(entry.date, today)))}
              tone="primary"
              fill="solid"
            />
          )}
          {timing === "IN_PROGRESS" && (
            <Badge label="In progress" tone="yellow" icon="calendar-clock" />
          )}
          {timing === "PAST" && <Badge label="Past" tone="grey" />}
          <Badge label={KIND_LABELS[entry.kind]} tone={KIND_TONES[entry.kind]} fill={fill} />
          {entry.isEstimated && <Badge label="Estimated date" tone="grey" fill={fill} />}
        </Row>
      </Column>
    </Row>
  );
  if (!isEditable) return content;
  return (
    <AppPressable
      label={`Edit ${entry.label}, ${formatDate(entry.date)}`}
      onPress={() => openRecordForm("milestones", entry.id)}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card - SPACING.xs,
  },
  badges: { marginTop: SPACING.xs },
});
