import type { ReactNode } from "react";
import { FormLayout } from "@/components/forms/FormLayout";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { openDashboard } from "@/components/navigation";
import { useToday } from "@/state/hooks";
import type { ProfileInput } from "@/state/profileActions";
import { ScrollTarget } from "@/ui/fields/ScrollTarget";
import { BudgetSection } from "./BudgetSection";
import { DetailsSection } from "./DetailsSection";
import { NEW_PROFILE_VALUES, createProfileFormSchema, getEntryYears } from "./profileFormSchema";
import type { ProfileFormValues } from "./profileFormSchema";
import { SubjectsSection } from "./SubjectsSection";

interface ProfileFormProps {
  title: string;
  onSave: (input: ProfileInput) => Promise<void>;
  defaultValues?: Partial<ProfileFormValues>;
  /** True when `defaultValues` already differ from the saved profile. */
  hasUnsavedDefaults?: boolean;
  /** The `ProfileSection` to scroll to on opening. */
  section?: string;
  canGoBack?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProfileForm({
  defaultValues = NEW_PROFILE_VALUES,
  section,
  children,
  ...layoutProps
}: ProfileFormProps): ReactNode {
  const today = useToday();
  const entryYears = getEntryYears(today, defaultValues.entryYear);
  const form = useSchemaForm(createProfileFormSchema(today, entryYears), defaultValues);

  return (
    <FormLayout {...layoutProps} form={form} saveLabel="Save profile" onExit={openDashboard}>
      {children}
      <DetailsSection
        control={form.control}
        isAppliedDateTargeted={section === "application"}
        entryYears={entryYears}
      />

      <ScrollTarget isActive={section === "subjects"}>
        <SubjectsSection control={form.control} initialRows={defaultValues.subjects ?? []} />
      </ScrollTarget>
      <ScrollTarget isActive={section === "budget"}>
        <BudgetSection control={form.control} />
      </ScrollTarget>
    </FormLayout>
  );
}
