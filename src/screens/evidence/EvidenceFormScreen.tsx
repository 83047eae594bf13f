import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import * as v from "valibot";
import { CountedTextField } from "@/components/forms/CountedTextField";
import { DateField } from "@/components/forms/DateField";
import { FormLayout } from "@/components/forms/FormLayout";
import { RecordEditor } from "@/components/forms/RecordEditor";
import type { RecordFormProps } from "@/components/forms/RecordEditor";
import { useField } from "@/components/forms/useField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { ruleSet } from "@/data/ruleSet";
import { QUESTIONS } from "@/model/enums";
import { createTrimmedSchema } from "@/model/fieldSchemas";
import { MAX_DESCRIPTION_LENGTH, MAX_REFLECTION_LENGTH, MAX_TITLE_LENGTH } from "@/model/limits";
import { evidenceItemSchema } from "@/model/plan";
import type { EvidenceItem } from "@/model/plan";
import { useToday } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { SelectField } from "@/ui/fields/Select";
import { QuestionPrompts } from "./QuestionPrompts";

const { questions } = ruleSet.personalStatement;
const QUESTION_OPTIONS = QUESTIONS.map((value) => ({
  value,
  label: questions[value].title,
  description: questions[value].officialWording,
}));

const evidenceFormSchema = v.object({
  ...evidenceItemSchema.entries,
  title: createTrimmedSchema(evidenceItemSchema.entries.title),
  description: createTrimmedSchema(evidenceItemSchema.entries.description),
  reflection: createTrimmedSchema(evidenceItemSchema.entries.reflection),
});

function EvidenceForm({ record, identity, ...actions }: RecordFormProps<EvidenceItem>): ReactNode {
  const params = useLocalSearchParams();
  const today = useToday();
  const initialQuestion = QUESTIONS.find((candidate) => candidate === params.question) ?? "Q1";
  const defaultValues = record ?? {
    ...identity,
    title: "",
    question: initialQuestion,
    date: today,
    description: "",
    reflection: "",
  };
  const form = useSchemaForm(evidenceFormSchema, defaultValues);
  const question = useField(form.control, "question");
  const title = useField(form.control, "title");
  const date = useField(form.control, "date");
  const description = useField(form.control, "description");
  const reflection = useField(form.control, "reflection");

  return (
    <FormLayout
      {...actions}
      title={record ? "Edit evidence" : "New evidence"}
      form={form}
      saveLabel="Save evidence"
    >
      <Card>
        <SelectField {...question} label="Question" options={QUESTION_OPTIONS} />
        <QuestionPrompts question={question.value} />
      </Card>
      <Card>
        <CountedTextField
          {...title}
          label="Title"
          placeholder="A few words to remember it by"
          maxLength={MAX_TITLE_LENGTH}
        />
        <DateField {...date} label="Date" />
        <CountedTextField
          {...description}
          label="Description"
          placeholder="What did you do?"
          multiline
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
        <CountedTextField
          {...reflection}
          label="Reflection"
          hint={questions[question.value].reflectionPrompt}
          multiline
          maxLength={MAX_REFLECTION_LENGTH}
        />
      </Card>
    </FormLayout>
  );
}

export function EvidenceFormScreen(): ReactNode {
  return <RecordEditor recordType="evidenceItems" Form={EvidenceForm} />;
}
