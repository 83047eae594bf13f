import type { ReactNode } from "react";
import { getSubjectVisual } from "@/components/visuals";
import type { Sitting } from "@/model/enums";
import { OPTIONAL_GRADES } from "@/model/grades";
import type { SubjectRow } from "@/model/subjectRows";
import type { Subject } from "@/model/subjects";
import { AppText } from "@/ui/AppText";
import { EqualColumns } from "@/ui/EqualColumns";
import { Select } from "@/ui/fields/Select";
import { Column } from "@/ui/Flex";
import { IconButton } from "@/ui/IconButton";
import { RowContent } from "@/ui/ListRow";
import type { Option } from "@/ui/options";
import { Tile } from "@/ui/Tile";

const SITTING_OPTIONS: Option<Sitting>[] = [
  { value: "FULL", label: "Full A-level" },
  { value: "A2", label: "A2", description: "AS already sat, completing the A-level" },
  { value: "AS", label: "AS only, not continuing", description: "Doesn’t count as a full A-level" },
];

const GRADE_FIELDS = [
  { field: "predictedGrade", caption: "Predicted" },
  { field: "targetGrade", caption: "Target" },
] as const;

interface SubjectRowEditorProps {
  row: SubjectRow;
  onChange: (row: SubjectRow) => void;
  onRemove: (subject: Subject) => void;
}

export function SubjectRowEditor({ row, onChange, onRemove }: SubjectRowEditorProps): ReactNode {
  const { label, tone, icon } = getSubjectVisual(row.subject);
  const gradeOptions = OPTIONAL_GRADES.filter(
    (grade) => row.sitting !== "AS" || grade !== "A*",
  ).map((grade) => ({
    value: grade,
    label: grade === "NONE" ? "Not known yet" : grade,
  }));

  return (
    <Column gap="sm">
      <RowContent
        title={label}
        leading={<Tile tone={tone} icon={icon} />}
        trailing={
          <IconButton icon="x" label={`Remove ${label}`} onPress={() => onRemove(row.subject)} />
        }
      />
      <EqualColumns minWidth={76}>
        {GRADE_FIELDS.map(({ field, caption }) => (
          <Column key={field} gap="xs">
            <AppText variant="caption">{caption}</AppText>
            <Select
              label={`${label} ${caption.toLowerCase()} grade`}
              options={gradeOptions}
              value={row[field]}
              valueText={row[field] === "NONE" ? "–" : row[field]}
              onChange={(grade) => onChange({ ...row, [field]: grade })}
            />
          </Column>
        ))}
        <Column gap="xs">
          <AppText variant="caption">Sitting</AppText>
          <Select
            label={`${label} sitting`}
            options={SITTING_OPTIONS}
            value={row.sitting}
            valueText={row.sitting === "FULL" ? "Full" : row.sitting}
            onChange={(sitting) => onChange({ ...row, sitting })}
          />
        </Column>
      </EqualColumns>
    </Column>
  );
}
