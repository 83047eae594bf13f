import type { ReactNode } from "react";
import type { StudentPlan } from "@/model/plan";
import { describeRecordCounts } from "@/model/recordTypes";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { RowContent } from "@/ui/ListRow";
import { Sheet } from "@/ui/sheets/Sheet";
import { useLastDefinedValue } from "@/ui/sheets/useLastDefinedValue";

export interface ImportConflict {
  savedPlan: StudentPlan;
  importedPlan: StudentPlan;
}

interface ImportConflictSheetProps {
  /** Undefined closes the sheet. */
  conflict: ImportConflict | undefined;
  onKeepBoth: (importedPlan: StudentPlan) => void;
  onReplace: (importedPlan: StudentPlan) => void;
  onClose: () => void;
}

export function ImportConflictSheet({
  conflict,
  onKeepBoth,
  onReplace,
  onClose,
}: ImportConflictSheetProps): ReactNode {
  const visibleConflict = useLastDefinedValue(conflict);
  if (!visibleConflict) return null;

  const { savedPlan, importedPlan } = visibleConflict;
  const footer = (
    <>
      <Button label="Keep both" variant="primary" onPress={() => onKeepBoth(importedPlan)} />
      <Button label="Replace it" variant="dangerOutline" onPress={() => onReplace(importedPlan)} />
    </>
  );
  return (
    <Sheet
      isOpen={conflict !== undefined}
      title={`${savedPlan.profile.label} is already here`}
      footer={footer}
      onClose={onClose}
    >
      <RowContent title="On this phone" subtitle={describeRecordCounts(savedPlan)} />
      <RowContent title="In the export" subtitle={describeRecordCounts(importedPlan)} />
      <AppText variant="secondary">
        Replacing removes the version on this phone, and can’t be undone.
      </AppText>
    </Sheet>
  );
}
