import type { ReactNode } from "react";
import { ruleSet } from "@/data/ruleSet";
import { checkTier, getMissingSubjects } from "@/engine/gates/checkSubjects";
import type { StudentSubjects } from "@/engine/gates/studentSubjects";
import type { AreaTier } from "@/engine/gates/subjectGate";
import { getEffectiveGate } from "@/engine/gates/subjectGate";
import { describeGate, describeTierCheck } from "@/engine/wording/subjectPhrases";
import { formatAreaAndTier } from "@/model/labels";
import type { KeySubject } from "@/model/subjects";
import { AppText } from "@/ui/AppText";
import { RowContent } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/sheets/Sheet";
import { useLastDefinedValue } from "@/ui/sheets/useLastDefinedValue";
import { openSubject } from "../navigation";
import { getStatusVisual } from "../visuals";
import { SubjectLinks } from "./SubjectLinks";

interface TierSheetProps {
  /** Undefined closes the sheet. */
  areaTier: AreaTier | undefined;
  student: StudentSubjects;
  onClose: () => void;
}

/** Explains the status of one tier. */
export function TierSheet({ areaTier, student, onClose }: TierSheetProps): ReactNode {
  const visibleTier = useLastDefinedValue(areaTier);
  if (!visibleTier) return null;

  function handleOpenSubject(subject: KeySubject): void {
    onClose();
    openSubject(subject);
  }

  const check = checkTier(visibleTier, student, ruleSet);
  const { label, tone, icon } = getStatusVisual(check.status);
  return (
    <Sheet isOpen={areaTier !== undefined} title={formatAreaAndTier(check)} onClose={onClose}>
      <Notice tone={tone} icon={icon} title={label} message={describeTierCheck(check)} />
      <RowContent
        title="What this tier asks for"
        subtitle={describeGate(getEffectiveGate(check, student, ruleSet))}
      />
      <SubjectLinks subjects={getMissingSubjects(check)} onOpen={handleOpenSubject} />
      <AppText variant="caption">
        This is Waypost’s rule of thumb. Each course page decides.
      </AppText>
    </Sheet>
  );
}
