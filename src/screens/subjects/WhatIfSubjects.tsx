import type { ReactNode } from "react";
import { RemovableSubject } from "@/components/subjects/SubjectChip";
import { SubjectPicker } from "@/components/subjects/SubjectPicker";
import { useSubjectToggle } from "@/components/subjects/useSubjectToggle";
import { addFullSubject } from "@/engine/impact/editRows";
import type { SubjectRow } from "@/model/subjectRows";
import { SUBJECT_LABELS } from "@/model/subjects";
import { Button } from "@/ui/Button";
import { FieldContainer } from "@/ui/fields/FieldContainer";
import { Row } from "@/ui/Flex";

interface WhatIfSubjectsProps {
  rows: SubjectRow[];
  savedRows: SubjectRow[];
  error: string | undefined;
  onChange: (rows: SubjectRow[]) => void;
}

export function WhatIfSubjects({
  rows,
  savedRows,
  error,
  onChange,
}: WhatIfSubjectsProps): ReactNode {
  const toggleSubject = useSubjectToggle(rows, savedRows, onChange);
  return (
    <FieldContainer error={error}>
      <Row canWrap>
        {rows.map(({ subject, sitting }) => (
          <RemovableSubject
            key={subject}
            subject={subject}
            isAsOnly={sitting === "AS"}
            onRemove={toggleSubject}
          />
        ))}
        <SubjectPicker
          buttonLabel="Add"
          title="Choose subjects"
          selectedSubjects={rows.map((row) => row.subject)}
          onToggle={toggleSubject}
        />
        {rows
          .filter(({ sitting }) => sitting === "AS")
          .map(({ subject }) => (
            <Button
              key={subject}
              label={`Continue ${SUBJECT_LABELS[subject]} past AS`}
              variant="dashed"
              onPress={() => onChange(addFullSubject(rows, subject))}
              style={{ maxWidth: "100%" }}
            />
          ))}
      </Row>
    </FieldContainer>
  );
}
