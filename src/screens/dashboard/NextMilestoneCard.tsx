import { router } from "expo-router";
import type { ReactNode } from "react";
import { DateTile } from "@/components/DateTile";
import { ruleSet } from "@/data/ruleSet";
import { buildTimeline, findNextEntry } from "@/engine/timeline/buildTimeline";
import { countDaysUntil, formatDayOffset } from "@/model/dates";
import { INDICATIVE_DATE_LABEL } from "@/model/labels";
import { usePlan, useToday } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Flex";

export function NextMilestoneCard(): ReactNode {
  const today = useToday();
  const entry = findNextEntry(buildTimeline(usePlan(), ruleSet), today);
  if (!entry) return null;

  const countdown = `Next milestone, ${entry.isEstimated ? "expected " : ""}${formatDayOffset(countDaysUntil(entry.date, today))}`;
  return (
    <AppPressable
      label={`${entry.label}, ${countdown}, ${INDICATIVE_DATE_LABEL}`}
      onPress={() => router.navigate("/timeline")}
    >
      <Card>
        <Row gap="md">
          <DateTile date={entry.date} isHighlighted />
          <Column isFlexible>
            <AppText variant="bodyStrong">{entry.label}</AppText>
            <AppText variant="secondary">{countdown}</AppText>
            <AppText variant="caption">{INDICATIVE_DATE_LABEL}</AppText>
          </Column>
        </Row>
      </Card>
    </AppPressable>
  );
}
