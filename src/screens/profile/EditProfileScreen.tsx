import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { decodeSubjectsParam } from "@/components/subjects/subjectsParam";
import { useActions, usePlan } from "@/state/hooks";
import { ProfileForm } from "./ProfileForm";
import { getProfileFormValues } from "./profileFormSchema";

export function EditProfileScreen(): ReactNode {
  const { section, subjects } = useLocalSearchParams<{ section?: string; subjects?: string }>();
  const plan = usePlan();
  const { updateProfile } = useActions();
  return (
    <ProfileForm
      key={plan.profile.id}
      title="Edit profile"
      section={section}
      defaultValues={{
        ...getProfileFormValues(plan),
        subjects: decodeSubjectsParam(subjects, plan.subjects),
      }}
      hasUnsavedDefaults={subjects !== undefined}
      onSave={(input) => updateProfile(plan.profile.id, input)}
    />
  );
}
