import { getSchoolYear } from "@/engine/calendar/schoolYear";
import { findNextEntry } from "@/engine/timeline/buildTimeline";
import type { TimelineEntry } from "@/engine/timeline/timelineEntry";
import type { CalendarDate } from "@/model/dates";
import { SCHOOL_YEARS } from "@/model/enums";
import { SCHOOL_YEAR_LABELS } from "@/model/labels";
import type { SegmentPosition } from "@/ui/CardSegment";

export interface TimelineItem {
  id: string;
  entry: TimelineEntry;
  isNext: boolean;
  /** Set on the first item of each school year. */
  heading: string | undefined;
  position: SegmentPosition;
}

/** Flattens `entries` into list items, grouped into one card for each school year. */
export function getTimelineItems(
  entries: TimelineEntry[],
  entryYear: number,
  today: CalendarDate,
): TimelineItem[] {
  const nextEntry = findNextEntry(entries, today);
  return SCHOOL_YEARS.flatMap((schoolYear) => {
    const group = entries.filter((entry) => getSchoolYear(entry.date, entryYear) === schoolYear);
    return group.map((entry, index) => ({
      id: `${entry.source}:${entry.id}`,
      entry,
      isNext: entry === nextEntry,
      heading: index === 0 ? SCHOOL_YEAR_LABELS[schoolYear] : undefined,
      position: {
        isFirst: index === 0,
        isLast: index === group.length - 1,
        hasDivider: index > 0 && entry !== nextEntry && group[index - 1] !== nextEntry,
      },
    }));
  });
}
