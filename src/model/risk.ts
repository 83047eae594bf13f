import type { Question } from "./enums";
import type { Subject } from "./subjects";

/** Ordered from most to least severe. */
export const SEVERITIES = ["CRITICAL", "HIGH", "MEDIUM", "LOW"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const RISK_CATEGORIES = [
  "SUBJECT_GATE",
  "GRADES",
  "TIMELINE",
  "BUDGET",
  "EVIDENCE",
] as const;
export type RiskCategory = (typeof RISK_CATEGORIES)[number];

export const PROFILE_TRIGGERS = [
  "subjects",
  "predictedGrades",
  "targetGrades",
  "targetArea",
  "entryYear",
  "board",
  "appliedDate",
  "budget",
] as const;
export type ProfileTrigger = (typeof PROFILE_TRIGGERS)[number];

/** Identifies an input that raised a risk: a profile field, a course id or a question. */
export type Trigger = ProfileTrigger | `course:${string}` | `evidence:${Question}`;

export interface Risk {
  /** `ruleId` plus the subject, course, date or question; stable between evaluations. */
  id: string;
  ruleId: string;
  severity: Severity;
  category: RiskCategory;
  title: string;
  cause: string;
  impact: string;
  remedy: string;
  /** The remedy in at most `MAX_TITLE_LENGTH` characters. */
  taskTitle: string;
  triggers: Trigger[];
  relatedSubjects: Subject[];
}
