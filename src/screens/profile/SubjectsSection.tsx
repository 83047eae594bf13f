import type { ReactNode } from "react";
import { useField } from "@/components/forms/useField";
import { SubjectPicker } from "@/components/subjects/SubjectPicker";
import { useSubjectToggle } from "@/components/subjects/useSubjectToggle";
import { MAX_SUBJECT_COUNT, MIN_SUBJECT_COUNT } from "@/model/limits";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { FieldContainer } from "@/ui/fields/FieldContainer";
import { SwitchField } from "@/ui/fields/SwitchField";
import type { ProfileControl } from "./profileFormSchema";
import { SubjectRowEditor } from "./SubjectRowEditor";

export function SubjectsSection({
  control,
  initialRows,
}: {
  control: ProfileControl;
  initialRows: SubjectRow[];
}): ReactNode {
  const { value: rows, onChange, ...errorProps } = useField(control, "subjects");
  const isFurtherMathsOffered = useField(control, "isFurtherMathsOffered");
  const toggleSubject = useSubjectToggle(rows, initialRows, onChange);
  const hasFurtherMaths = hasSubject(rows, "FURTHER_MATHS");

  function handleRowChange(newRow: SubjectRow): void {
    onChange(rows.map((row) => (row.subject === newRow.subject ? newRow : row)));
  }

  return (
    <Card title="Subjects">
      <DividedList>
        <SwitchField
          label="Taking Further Maths"
          value={hasFurtherMaths}
          onChange={() => toggleSubject("FURTHER_MATHS")}
        />
        {!hasFurtherMaths && (
          <SwitchField
            label="School teaches Further Maths"
            hint="Some courses waive it if not."
            value={isFurtherMathsOffered.value}
            onChange={isFurtherMathsOffered.onChange}
          />
        )}
        {rows.map((row) => (
          <SubjectRowEditor
            key={row.subject}
            row={row}
            onChange={handleRowChange}
            onRemove={toggleSubject}
          />
        ))}
      </DividedList>
      <FieldContainer
        {...errorProps}
        hint={`Choose ${MIN_SUBJECT_COUNT} to ${MAX_SUBJECT_COUNT}. Grades can wait.`}
      >
        <SubjectPicker
          buttonLabel="Add a subject"
          title="Choose subjects"
          selectedSubjects={rows.map((row) => row.subject)}
          onToggle={toggleSubject}
        />
      </FieldContainer>
    </Card>
  );
}
