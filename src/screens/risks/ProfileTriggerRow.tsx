import type { ReactNode } from "react";
import { openProfileForm } from "@/components/navigation";
import type { ProfileSection } from "@/components/navigation";
import { getSubjectVisual } from "@/components/visuals";
import { formatDate } from "@/model/dates";
import { AREA_LABELS, BOARD_LABELS, BUDGET_BAND_LABELS, FEE_STATUS_LABELS } from "@/model/labels";
import type { StudentPlan, SubjectChoice } from "@/model/plan";
import type { ProfileTrigger } from "@/model/risk";
import { formatMoney } from "@/model/text";
import { usePlan } from "@/state/hooks";
import { Badge } from "@/ui/Badge";
import type { BadgeProps } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";

interface TriggerInput {
  section: ProfileSection;
  title: string;
  value?: string;
  badges?: BadgeProps[];
}

function getSubjectBadges(
  subjects: SubjectChoice[],
  gradeField?: "predictedGrade" | "targetGrade",
): BadgeProps[] {
  return subjects.map((choice) => {
    const visual = getSubjectVisual(choice.subject);
    const name = choice.sitting === "AS" ? `${visual.label} (AS)` : visual.label;
    if (!gradeField) return { ...visual, label: name };
    return {
      ...visual,
      label: `${name}: ${choice[gradeField] === "NONE" ? "none" : choice[gradeField]}`,
    };
  });
}

function getTriggerInputs({
  profile,
  subjects,
}: StudentPlan): Record<ProfileTrigger, TriggerInput> {
  const budget =
    profile.budgetGBP === undefined
      ? `${BUDGET_BAND_LABELS[profile.budgetBand]} band`
      : formatMoney(profile.budgetGBP);
  return {
    subjects: { section: "subjects", title: "Your subjects", badges: getSubjectBadges(subjects) },
    predictedGrades: {
      section: "subjects",
      title: "Your predicted grades",
      badges: getSubjectBadges(subjects, "predictedGrade"),
    },
    targetGrades: {
      section: "subjects",
      title: "Your target grades",
      badges: getSubjectBadges(subjects, "targetGrade"),
    },
    targetArea: {
      section: "details",
      title: "Wants to study",
      value: AREA_LABELS[profile.targetArea],
    },
    entryYear: {
      section: "details",
      title: "Starts university in",
      value: String(profile.entryYear),
    },
    board: { section: "details", title: "Exam board", value: BOARD_LABELS[profile.board] },
    appliedDate: {
      section: "application",
      title: "Date applied",
      value: profile.appliedDate ? formatDate(profile.appliedDate) : "Not recorded",
    },
    budget: {
      section: "budget",
      title: "Your budget",
      value: `${budget}, ${FEE_STATUS_LABELS[profile.feeStatus].toLowerCase()} fees`,
    },
  };
}

export function ProfileTriggerRow({ trigger }: { trigger: ProfileTrigger }): ReactNode {
  const { section, title, value, badges } = getTriggerInputs(usePlan())[trigger];
  return (
    <ListRow
      title={title}
      subtitle={value}
      label={badges && [title, ...badges.map(({ label }) => label)].join(", ")}
      badges={badges?.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      onPress={() => openProfileForm(section)}
    />
  );
}
