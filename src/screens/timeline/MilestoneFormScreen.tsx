import type { ReactNode } from "react";
import * as v from "valibot";
import { CountedTextField } from "@/components/forms/CountedTextField";
import { DateField } from "@/components/forms/DateField";
import { FormLayout } from "@/components/forms/FormLayout";
import { RecordEditor } from "@/components/forms/RecordEditor";
import type { RecordFormProps } from "@/components/forms/RecordEditor";
import { useField } from "@/components/forms/useField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { MILESTONE_KINDS } from "@/model/enums";
import { createTrimmedSchema } from "@/model/fieldSchemas";
import { MILESTONE_KIND_LABELS } from "@/model/labels";
import { MAX_TITLE_LENGTH } from "@/model/limits";
import { milestoneSchema } from "@/model/plan";
import type { Milestone } from "@/model/plan";
import { useToday } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { SelectField } from "@/ui/fields/Select";
import { createOptions } from "@/ui/options";

const milestoneFormSchema = v.object({
  ...milestoneSchema.entries,
  label: createTrimmedSchema(milestoneSchema.entries.label),
});

function MilestoneForm({ record, identity, ...actions }: RecordFormProps<Milestone>): ReactNode {
  const today = useToday();
  const defaultValues: Milestone = record ?? {
    ...identity,
    label: "",
    date: today,
    kind: "CUSTOM",
    source: "USER",
  };
  const form = useSchemaForm(milestoneFormSchema, defaultValues);
  const label = useField(form.control, "label");
  const date = useField(form.control, "date");
  const kind = useField(form.control, "kind");

  return (
    <FormLayout
      {...actions}
      title={record ? "Edit milestone" : "New milestone"}
      form={form}
      saveLabel="Save milestone"
    >
      <Card>
        <CountedTextField
          {...label}
          label="What is happening?"
          placeholder="For example, mock exams"
          maxLength={MAX_TITLE_LENGTH}
        />
        <DateField {...date} label="Date" />
        <SelectField
          {...kind}
          label="Type"
          options={createOptions(MILESTONE_KINDS, MILESTONE_KIND_LABELS)}
        />
      </Card>
    </FormLayout>
  );
}

export function MilestoneFormScreen(): ReactNode {
  return <RecordEditor recordType="milestones" Form={MilestoneForm} />;
}
