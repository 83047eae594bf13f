import type { CourseStatus } from "@/model/enums";
import { COURSE_STATUS_LABELS, SEVERITY_LABELS } from "@/model/labels";
import type { Severity } from "@/model/risk";
import { SUBJECT_LABELS, isKeySubject } from "@/model/subjects";
import type { KeySubject, Subject } from "@/model/subjects";
import type { IconName } from "@/ui/Icon";
import type { ToneName } from "@/ui/theme/themes";

/** A value is always shown as an icon, a label and a colour together. */
interface Visual {
  label: string;
  tone: ToneName;
  icon: IconName;
}
type VisualStyle = Omit<Visual, "label">;

const SEVERITY_STYLES: Record<Severity, VisualStyle> = {
  CRITICAL: { tone: "red", icon: "octagon-alert" },
  HIGH: { tone: "orange", icon: "triangle-alert" },
  MEDIUM: { tone: "yellow", icon: "circle-alert" },
  LOW: { tone: "grey", icon: "info" },
};

const STATUS_STYLES: Record<CourseStatus, VisualStyle> = {
  OPEN: { tone: "green", icon: "check" },
  AT_RISK: { tone: "yellow", icon: "circle-alert" },
  BLOCKED: { tone: "red", icon: "lock" },
};

const SUBJECT_STYLES: Record<KeySubject | "OTHER", VisualStyle> = {
  MATHS: { tone: "blue", icon: "pi" },
  FURTHER_MATHS: { tone: "purple", icon: "sigma" },
  PHYSICS: { tone: "cyan", icon: "atom" },
  CHEMISTRY: { tone: "pink", icon: "flask-conical" },
  BIOLOGY: { tone: "lime", icon: "dna" },
  OTHER: { tone: "grey", icon: "book-open" },
};

export function getSeverityVisual(severity: Severity): Visual {
  return { label: SEVERITY_LABELS[severity], ...SEVERITY_STYLES[severity] };
}

export function getStatusVisual(status: CourseStatus): Visual {
  return { label: COURSE_STATUS_LABELS[status], ...STATUS_STYLES[status] };
}

export function getSubjectVisual(subject: Subject): Visual {
  return {
    label: SUBJECT_LABELS[subject],
    ...SUBJECT_STYLES[isKeySubject(subject) ? subject : "OTHER"],
  };
}
