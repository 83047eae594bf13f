import type { ReactNode } from "react";
import { SubjectChecklist } from "@/components/subjects/SubjectChecklist";
import { toggleValue } from "@/model/collections";
import { GRADES } from "@/model/grades";
import type { Grade } from "@/model/grades";
import { formatSubjects } from "@/model/labels";
import type { Requirement } from "@/model/plan";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { EqualColumns } from "@/ui/EqualColumns";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import type { Option } from "@/ui/options";
import { Sheet } from "@/ui/sheets/Sheet";

const GRADE_OPTIONS: Option<Grade | undefined>[] = [
  { value: undefined, label: "Any" },
  ...GRADES.filter((grade) => grade !== "U").map((grade) => ({ value: grade, label: grade })),
];

interface RequirementSheetProps {
  isOpen: boolean;
  requirement: Requirement;
  onChange: (requirement: Requirement) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function RequirementSheet({
  isOpen,
  requirement,
  onChange,
  onRemove,
  onClose,
}: RequirementSheetProps): ReactNode {
  const { anyOf, minimumGrade } = requirement;
  const footer = (
    <>
      <AppText variant="caption" numberOfLines={2} isCentered>
        {anyOf.length > 1
          ? `Any one of ${formatSubjects(anyOf, "or")}`
          : "Tick several only if any one of them will do."}
      </AppText>
      <EqualColumns minWidth={100}>
        <Button label="Remove" variant="dangerOutline" onPress={onRemove} />
        <Button label="Done" variant="primary" onPress={onClose} />
      </EqualColumns>
    </>
  );
  return (
    <Sheet isOpen={isOpen} title="Required subject" isFullHeight footer={footer} onClose={onClose}>
      <SegmentedField
        label="Minimum grade"
        options={GRADE_OPTIONS}
        value={minimumGrade}
        onChange={(grade) => onChange({ anyOf, minimumGrade: grade })}
      />
      <SubjectChecklist
        selectedSubjects={anyOf}
        onToggle={(subject) => onChange({ ...requirement, anyOf: toggleValue(anyOf, subject) })}
      />
    </Sheet>
  );
}
