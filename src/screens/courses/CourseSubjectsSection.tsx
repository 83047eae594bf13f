import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useField } from "@/components/forms/useField";
import { RemovableSubject } from "@/components/subjects/SubjectChip";
import { SubjectLinks } from "@/components/subjects/SubjectLinks";
import { SubjectPicker } from "@/components/subjects/SubjectPicker";
import { ruleSet } from "@/data/ruleSet";
import { getEffectiveGate, getListedSubjects } from "@/engine/gates/subjectGate";
import { describeGate } from "@/engine/wording/subjectPhrases";
import { toggleValue } from "@/model/collections";
import { formatAreaAndTier } from "@/model/labels";
import { isKeySubject } from "@/model/subjects";
import { useEvaluation } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { SwitchField } from "@/ui/fields/SwitchField";
import { Row } from "@/ui/Flex";
import { Notice } from "@/ui/Notice";
import type { CourseControl } from "./courseFormSchema";
import { RequirementList } from "./RequirementList";

/** Prefills an empty list on verifying, and removes an unedited prefill on unverifying. */
function syncWithGate<Item>(list: Item[], gateList: Item[], isVerified: boolean): Item[] {
  if (isVerified) return list.length === 0 ? gateList : list;
  return JSON.stringify(list) === JSON.stringify(gateList) ? [] : list;
}

export function CourseSubjectsSection({ control }: { control: CourseControl }): ReactNode {
  const { student } = useEvaluation();
  const [area, tier] = useWatch({ control, name: ["area", "tier"] });
  const required = useField(control, "requiredSubjects");
  const preferred = useField(control, "preferredSubjects");
  const isVerified = useField(control, "isVerified");

  const gate = getEffectiveGate({ area, tier }, student, ruleSet);
  const ownLists = { requiredSubjects: required.value, preferredSubjects: preferred.value };
  const keySubjects = getListedSubjects(isVerified.value ? [ownLists] : [gate, ownLists]).filter(
    isKeySubject,
  );

  function handleVerifiedChange(value: boolean): void {
    isVerified.onChange(value);
    required.onChange(syncWithGate(required.value, gate.requiredSubjects, value));
    preferred.onChange(syncWithGate(preferred.value, gate.preferredSubjects, value));
  }

  return (
    <>
      <Card title="Required subjects">
        {!isVerified.value && (
          <Notice
            tone="grey"
            icon="info"
            title={formatAreaAndTier({ area, tier })}
            message={
              area === "OTHER"
                ? "Waypost has no subject rules for this area. Add them from the course page."
                : describeGate(gate)
            }
          />
        )}
        <RequirementList requirements={required.value} onChange={required.onChange} />
        <Divider />
        <SwitchField
          label="I’ve checked the course page"
          hint="Use only my lists, not the usual rules for this tier."
          value={isVerified.value}
          onChange={handleVerifiedChange}
        />
      </Card>
      <Card title="Preferred subjects">
        {preferred.value.length > 0 && (
          <Row canWrap>
            {preferred.value.map((subject) => (
              <RemovableSubject
                key={subject}
                subject={subject}
                onRemove={() => preferred.onChange(toggleValue(preferred.value, subject))}
              />
            ))}
          </Row>
        )}
        <SubjectPicker
          buttonLabel="Add a preferred subject"
          title="Preferred subjects"
          selectedSubjects={preferred.value}
          onToggle={(subject) => preferred.onChange(toggleValue(preferred.value, subject))}
        />
      </Card>
      {keySubjects.length > 0 && (
        <Card title="About these subjects">
          <SubjectLinks subjects={keySubjects} />
        </Card>
      )}
    </>
  );
}
