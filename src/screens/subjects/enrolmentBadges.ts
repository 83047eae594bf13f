import type { SubjectImpact } from "@/engine/impact/subjectImpact";
import type { BadgeProps } from "@/ui/Badge";

export const ENROLMENT_BADGES: Record<SubjectImpact["enrolment"], BadgeProps> = {
  TAKING: { label: "Taking", tone: "green", icon: "check" },
  AS_ONLY: { label: "AS only", tone: "yellow" },
  NOT_TAKEN: { label: "Not taking", tone: "grey" },
  NOT_OFFERED: { label: "Not taught", tone: "grey" },
  NOT_COUNTED: { label: "Not counted", tone: "grey" },
};
