import type { ReactNode } from "react";
import { CountedTextField } from "@/components/forms/CountedTextField";
import { DateField } from "@/components/forms/DateField";
import { FormLayout } from "@/components/forms/FormLayout";
import { RecordEditor } from "@/components/forms/RecordEditor";
import type { RecordFormProps } from "@/components/forms/RecordEditor";
import { useField } from "@/components/forms/useField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { addCalendarDays } from "@/model/dates";
import { ASSIGNEES } from "@/model/enums";
import { ASSIGNEE_LABELS } from "@/model/labels";
import { MAX_TITLE_LENGTH } from "@/model/limits";
import type { Task } from "@/model/plan";
import { useEvaluation, useToday } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import { createOptions } from "@/ui/options";
import { LinkedRiskField } from "./LinkedRiskField";
import { applyRiskSelection, getRiskSelection } from "./riskSelection";
import { createTaskFormSchema } from "./taskFormSchema";

function TaskForm({ record, identity, onSave, deletion }: RecordFormProps<Task>): ReactNode {
  const today = useToday();
  const { risks } = useEvaluation();
  const task: Task = record ?? {
    ...identity,
    title: "",
    dueDate: today,
    assignee: "STUDENT",
    status: "OPEN",
  };
  const form = useSchemaForm(createTaskFormSchema(today, record?.dueDate), {
    ...task,
    riskSelection: getRiskSelection(task, risks),
  });
  const title = useField(form.control, "title");
  const dueDate = useField(form.control, "dueDate");
  const assignee = useField(form.control, "assignee");
  const linkedRisk = useField(form.control, "riskSelection");
  const quickDates = [
    { value: today, label: "Today" },
    { value: addCalendarDays(today, 1), label: "Tomorrow" },
    { value: addCalendarDays(today, 7), label: "In a week" },
  ];

  return (
    <FormLayout
      title={record ? "Edit task" : "New task"}
      form={form}
      saveLabel="Save task"
      onSave={({ riskSelection, ...fields }) =>
        onSave(applyRiskSelection({ ...task, ...fields }, riskSelection, risks))
      }
      deletion={deletion}
    >
      <Card>
        <CountedTextField
          {...title}
          label="What needs doing?"
          placeholder="For example, book an open day"
          maxLength={MAX_TITLE_LENGTH}
        />
        <DateField {...dueDate} label="Due" quickDates={quickDates} />
        <SegmentedField
          {...assignee}
          label="Who"
          options={createOptions(ASSIGNEES, ASSIGNEE_LABELS)}
        />
        <LinkedRiskField
          selection={linkedRisk.value}
          risks={risks}
          onChange={linkedRisk.onChange}
        />
      </Card>
    </FormLayout>
  );
}

export function TaskFormScreen(): ReactNode {
  return <RecordEditor recordType="tasks" Form={TaskForm} />;
}
