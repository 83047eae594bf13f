import { useState } from "react";
import type { ReactNode } from "react";
import { getSubjectVisual } from "@/components/visuals";
import { formatSubjects } from "@/model/labels";
import { MAX_REQUIREMENT_COUNT } from "@/model/limits";
import type { Requirement } from "@/model/plan";
import { capitalizeText } from "@/model/text";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { DividedList } from "@/ui/Divider";
import { ListRow } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";
import { RequirementSheet } from "./RequirementSheet";

const EMPTY_REQUIREMENT: Requirement = { anyOf: [] };

interface RequirementListProps {
  requirements: Requirement[];
  onChange: (requirements: Requirement[]) => void;
}

function describeRequirement({ anyOf, minimumGrade }: Requirement): string {
  const gradePhrase = minimumGrade ? `at least ${minimumGrade}` : "no set grade";
  return anyOf.length > 1 ? `Any one, ${gradePhrase}` : capitalizeText(gradePhrase);
}

export function RequirementList({ requirements, onChange }: RequirementListProps): ReactNode {
  /** Equals `requirements.length` for a new requirement, and is undefined while the sheet is closed. */
  const [editedIndex, setEditedIndex] = useState<number>();
  const [draft, setDraft] = useState(EMPTY_REQUIREMENT);

  function handleEdit(index: number): void {
    setDraft(requirements[index] ?? EMPTY_REQUIREMENT);
    setEditedIndex(index);
  }

  /** A requirement without subjects is removed. */
  function handleFinish(requirement: Requirement): void {
    const newRequirements = [...requirements, EMPTY_REQUIREMENT].map((other, index) =>
      index === editedIndex ? requirement : other,
    );
    onChange(newRequirements.filter(({ anyOf }) => anyOf.length > 0));
    setEditedIndex(undefined);
  }

  return (
    <>
      <DividedList>
        {requirements.map((requirement, index) => (
          <ListRow
            key={index}
            title={formatSubjects(requirement.anyOf, "or")}
            subtitle={describeRequirement(requirement)}
            leading={<Tile {...getSubjectVisual(requirement.anyOf[0] ?? "OTHER")} />}
            onPress={() => handleEdit(index)}
          />
        ))}
      </DividedList>
      {requirements.length < MAX_REQUIREMENT_COUNT ? (
        <Button
          label="Add a required subject"
          icon="plus"
          variant="dashed"
          onPress={() => handleEdit(requirements.length)}
        />
      ) : (
        <AppText variant="secondary">{`A course holds at most ${MAX_REQUIREMENT_COUNT} requirements.`}</AppText>
      )}
      <RequirementSheet
        isOpen={editedIndex !== undefined}
        requirement={draft}
        onChange={setDraft}
        onClose={() => handleFinish(draft)}
        onRemove={() => handleFinish(EMPTY_REQUIREMENT)}
      />
    </>
  );
}
