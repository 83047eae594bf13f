import type { ReactNode } from "react";
import { useActions } from "@/state/hooks";
import { ProfileForm } from "./ProfileForm";

export function NewProfileScreen({
  canGoBack,
  children,
}: {
  canGoBack?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { createProfile } = useActions();
  return (
    <ProfileForm title="Whose route is this?" canGoBack={canGoBack} onSave={createProfile}>
      {children}
    </ProfileForm>
  );
}
