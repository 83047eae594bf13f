import { router } from "expo-router";
import type { Question } from "@/model/enums";
import type { RecordType } from "@/model/plan";
import type { KeySubject } from "@/model/subjects";

export type ProfileSection = "details" | "application" | "subjects" | "budget";

const FORM_PATHS = {
  courses: "/course",
  tasks: "/task",
  milestones: "/milestone",
  evidenceItems: "/evidence-item",
} as const;

export function openDashboard(): void {
  router.dismissTo("/");
}

/** A screen opened by a link may have no screen beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Opens the form for record `id`, or for a new record when `id` is omitted. */
export function openRecordForm(recordType: RecordType, id?: string): void {
  router.navigate({ pathname: FORM_PATHS[recordType], params: { id } });
}

export function openNewEvidenceForm(question: Question): void {
  router.navigate({ pathname: FORM_PATHS.evidenceItems, params: { question } });
}

export function openProfileForm(section: ProfileSection): void {
  router.navigate({ pathname: "/profile/edit", params: { section } });
}

export function openRisk(id: string): void {
  router.navigate({ pathname: "/risk", params: { id } });
}

export function openSubject(subject: KeySubject): void {
  router.navigate({ pathname: "/subjects/[subject]", params: { subject } });
}
