import { useState } from "react";
import type { ReactNode } from "react";
import { formatSubjects } from "@/model/labels";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/sheets/Sheet";
import { SubjectChecklist } from "./SubjectChecklist";
import type { SubjectChecklistProps } from "./SubjectChecklist";

interface SubjectPickerProps extends SubjectChecklistProps {
  buttonLabel: string;
  title: string;
}

/** A button that opens a searchable sheet for selecting several subjects. */
export function SubjectPicker({
  buttonLabel,
  title,
  selectedSubjects,
  onToggle,
}: SubjectPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const footer = (
    <>
      <AppText variant="caption" numberOfLines={2} isCentered>
        {formatSubjects(selectedSubjects) || "Nothing selected yet"}
      </AppText>
      <Button label="Done" variant="primary" onPress={() => setIsOpen(false)} />
    </>
  );
  return (
    <>
      <Button label={buttonLabel} icon="plus" variant="dashed" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={title}
        isFullHeight
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        <SubjectChecklist selectedSubjects={selectedSubjects} onToggle={onToggle} />
      </Sheet>
    </>
  );
}
