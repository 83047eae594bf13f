export const BOARDS = ["CAIE", "PEARSON_IAL", "AQA", "OCR", "EDEXCEL", "OTHER"] as const;
export type Board = (typeof BOARDS)[number];

export const AREAS = [
  "MEDICINE",
  "ENGINEERING",
  "MATHS",
  "CS",
  "ECONOMICS",
  "PHYSICS",
  "CHEMISTRY",
  "LAW",
  "OTHER",
] as const;
export type Area = (typeof AREAS)[number];

export const TIERS = ["TOP", "SELECTIVE", "BROAD"] as const;
export type Tier = (typeof TIERS)[number];

export const SITTINGS = ["FULL", "A2", "AS"] as const;
export type Sitting = (typeof SITTINGS)[number];

export const BUDGET_BANDS = ["LOW", "MID", "HIGH"] as const;
export type BudgetBand = (typeof BUDGET_BANDS)[number];

export const FEE_STATUSES = ["HOME", "OVERSEAS"] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export const ASSIGNEES = ["STUDENT", "PARENT"] as const;
export type Assignee = (typeof ASSIGNEES)[number];

export const QUESTIONS = ["Q1", "Q2", "Q3"] as const;
export type Question = (typeof QUESTIONS)[number];

export const MILESTONE_KINDS = ["CUSTOM", "EXAM", "RESULTS", "UCAS", "RESIT"] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const SCHOOL_YEARS = ["BEFORE_YEAR_12", "YEAR_12", "YEAR_13", "AFTER_YEAR_13"] as const;
export type SchoolYear = (typeof SCHOOL_YEARS)[number];

/** Ordered from best to worst. */
export const COURSE_STATUSES = ["OPEN", "AT_RISK", "BLOCKED"] as const;
export type CourseStatus = (typeof COURSE_STATUSES)[number];
