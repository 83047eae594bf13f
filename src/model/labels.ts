import type {
  Area,
  Assignee,
  Board,
  BudgetBand,
  CourseStatus,
  FeeStatus,
  MilestoneKind,
  SchoolYear,
  Tier,
} from "./enums";
import type { RiskCategory, Severity } from "./risk";
import { SUBJECT_LABELS } from "./subjects";
import type { Subject } from "./subjects";
import { formatList } from "./text";

export const INDICATIVE_DATE_LABEL = "indicative — confirm with board/centre";

export const BOARD_LABELS: Record<Board, string> = {
  CAIE: "Cambridge International",
  PEARSON_IAL: "Pearson IAL",
  AQA: "AQA",
  OCR: "OCR",
  EDEXCEL: "Edexcel (UK)",
  OTHER: "Other board",
};

export const AREA_LABELS: Record<Area, string> = {
  MEDICINE: "Medicine",
  ENGINEERING: "Engineering",
  MATHS: "Maths",
  CS: "Computing",
  ECONOMICS: "Economics",
  PHYSICS: "Physics",
  CHEMISTRY: "Chemistry",
  LAW: "Law",
  OTHER: "Other area",
};

export const TIER_LABELS: Record<Tier, string> = {
  TOP: "Top-selective",
  SELECTIVE: "Selective",
  BROAD: "Broad",
};

export const BUDGET_BAND_LABELS: Record<BudgetBand, string> = {
  LOW: "Low",
  MID: "Mid",
  HIGH: "High",
};

export const FEE_STATUS_LABELS: Record<FeeStatus, string> = { HOME: "Home", OVERSEAS: "Overseas" };

export const ASSIGNEE_LABELS: Record<Assignee, string> = { STUDENT: "Student", PARENT: "Parent" };

export const MILESTONE_KIND_LABELS: Record<MilestoneKind, string> = {
  CUSTOM: "Personal",
  EXAM: "Exam",
  RESULTS: "Results",
  UCAS: "UCAS",
  RESIT: "Resit",
};

export const SCHOOL_YEAR_LABELS: Record<SchoolYear, string> = {
  BEFORE_YEAR_12: "Before Year 12",
  YEAR_12: "Year 12",
  YEAR_13: "Year 13",
  AFTER_YEAR_13: "After Year 13",
};

export const COURSE_STATUS_LABELS: Record<CourseStatus, string> = {
  OPEN: "Open",
  AT_RISK: "At risk",
  BLOCKED: "Blocked",
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  CRITICAL: "Critical",
  HIGH: "High",
  MEDIUM: "Medium",
  LOW: "Low",
};

export const RISK_CATEGORY_LABELS: Record<RiskCategory, string> = {
  SUBJECT_GATE: "Subject gate",
  GRADES: "Grades",
  TIMELINE: "Board/timeline",
  BUDGET: "Budget",
  EVIDENCE: "Evidence",
};

export function formatSubjects(
  subjects: readonly Subject[],
  conjunction: "and" | "or" = "and",
): string {
  return formatList(
    subjects.map((subject) => SUBJECT_LABELS[subject]),
    conjunction,
  );
}

/** Formats "Engineering, top-selective". */
export function formatAreaAndTier({ area, tier }: { area: Area; tier: Tier }): string {
  return `${AREA_LABELS[area]}, ${TIER_LABELS[tier].toLowerCase()}`;
}
