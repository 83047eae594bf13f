import type { ReactNode } from "react";
import { FormLayout } from "@/components/forms/FormLayout";
import { RecordEditor } from "@/components/forms/RecordEditor";
import type { RecordFormProps } from "@/components/forms/RecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { CourseTarget } from "@/model/plan";
import { usePlanProperty } from "@/state/hooks";
import { Deferred } from "@/ui/Deferred";
import { CourseDetailsSection } from "./CourseDetailsSection";
import { courseFormSchema } from "./courseFormSchema";
import { CourseSubjectsSection } from "./CourseSubjectsSection";

function CourseForm({
  record,
  identity,
  onSave,
  deletion,
}: RecordFormProps<CourseTarget>): ReactNode {
  const { targetArea } = usePlanProperty("profile");
  const defaultValues: CourseTarget = record ?? {
    ...identity,
    name: "",
    area: targetArea,
    tier: "SELECTIVE",
    typicalOffer: "",
    requiredSubjects: [],
    preferredSubjects: [],
    isVerified: false,
    hasEarlyDeadline: false,
  };
  const form = useSchemaForm(courseFormSchema, defaultValues);
  const confirmation = {
    title: "Delete this course?",
    message: `${defaultValues.name} and its risks will be removed. Your tasks stay.`,
  };

  return (
    <FormLayout
      title={record ? "Edit course" : "New course"}
      form={form}
      saveLabel="Save course"
      onSave={onSave}
      deletion={deletion && { ...deletion, confirmation }}
    >
      <CourseDetailsSection control={form.control} />
      <Deferred>
        <CourseSubjectsSection control={form.control} />
      </Deferred>
    </FormLayout>
  );
}

export function CourseFormScreen(): ReactNode {
  return <RecordEditor recordType="courses" Form={CourseForm} />;
}
