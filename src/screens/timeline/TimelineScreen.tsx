import { useState } from "react";
import type { ReactNode } from "react";
import { ListLayout } from "@/components/layout/ListLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openProfileForm, openRecordForm } from "@/components/navigation";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { ruleSet } from "@/data/ruleSet";
import { isEntryYearArchived } from "@/engine/calendar/schoolYear";
import { buildTimeline, getEntryTiming } from "@/engine/timeline/buildTimeline";
import { BOARD_LABELS } from "@/model/labels";
import { usePlan, useToday } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { CardSegment } from "@/ui/CardSegment";
import { Row } from "@/ui/Flex";
import { Notice } from "@/ui/Notice";
import { SIZE, SPACING } from "@/ui/theme/tokens";
import { BoardNotes } from "./BoardNotes";
import { getTimelineItems } from "./timelineItems";
import { TimelineRow } from "./TimelineRow";

export function TimelineScreen(): ReactNode {
  const plan = usePlan();
  const today = useToday();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { board, entryYear } = plan.profile;

  const entries = buildTimeline(plan, ruleSet);
  const currentEntries = entries.filter((entry) => getEntryTiming(entry, today) !== "PAST");
  const pastCount = entries.length - currentEntries.length;
  const canCollapsePast = pastCount > 0 && currentEntries.length > 0;
  const visibleEntries = canCollapsePast && !isPastExpanded ? currentEntries : entries;

  const header = (
    <>
      <ScreenTitle
        title="Timeline"
        subtitle={`${BOARD_LABELS[board]}, ${entryYear} entry`}
        addAction={{ label: "Add a milestone", onPress: () => openRecordForm("milestones") }}
      />
      {isEntryYearArchived(entryYear, today) ? (
        <Notice
          tone="grey"
          icon="archive"
          title={`Archive: ${entryYear} entry has passed`}
          message="Deadline and evidence checks have stopped. Change the entry year to plan another application."
        >
          <Button label="Change the entry year" onPress={() => openProfileForm("details")} />
        </Notice>
      ) : (
        <BoardNotes profile={plan.profile} />
      )}
    </>
  );
  const pastToggle = canCollapsePast && (
    <Button
      label={isPastExpanded ? "Hide past" : `Show ${pastCount} past`}
      aria-expanded={isPastExpanded}
      variant="link"
      onPress={() => setIsPastExpanded(!isPastExpanded)}
    />
  );
  return (
    <ListLayout
      items={getTimelineItems(visibleEntries, entryYear, today)}
      initialItemCount={5}
      header={header}
      footer={<OfficialSourcesFooter />}
      renderItem={({ entry, isNext, heading, position }, index) => (
        <>
          {heading !== undefined && (
            <Row isSpaceBetween style={{ minHeight: SIZE.touchTarget, marginTop: -SPACING.sm }}>
              <AppText variant="heading">{heading}</AppText>
              {index === 0 && pastToggle}
            </Row>
          )}
          <CardSegment {...position} isFullBleed>
            <TimelineRow entry={entry} isNext={isNext} />
          </CardSegment>
        </>
      )}
    />
  );
}
