import type { CalendarDate } from "@/model/dates";
import type { MilestoneKind } from "@/model/enums";
import type { ResolvedDate } from "../calendar/resolveDate";

/** A stored milestone (`USER`), or one derived from the RuleSet (`RULES`). */
export interface TimelineEntry extends ResolvedDate {
  id: string;
  label: string;
  kind: MilestoneKind | "ADMISSIONS_TEST";
  source: "RULES" | "USER";
  /** The last day of an entry that spans several days. */
  endDate?: CalendarDate;
  note?: string;
}

export type RulesEntry = Omit<TimelineEntry, "source">;
