import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { Button } from "@/ui/Button";
import { ConfirmSheet } from "@/ui/sheets/ConfirmSheet";
import { ScreenTitle } from "../layout/ScreenTitle";
import { navigateBack } from "../navigation";
import { DeleteButton } from "./DeleteButton";
import type { Deletion } from "./DeleteButton";
import { KeyboardLayout } from "./KeyboardLayout";
import { useFormExit } from "./useFormExit";

interface FormLayoutProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  /** A rejection shows a toast and leaves the form and its input in place. */
  onSave: (output: Output) => Promise<void>;
  onExit?: () => void;
  deletion?: Deletion;
  /** True when the default values of `form` are themselves unsaved. */
  hasUnsavedDefaults?: boolean;
  canGoBack?: boolean;
  children: ReactNode;
}

export function FormLayout<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  onExit = navigateBack,
  deletion,
  hasUnsavedDefaults = false,
  canGoBack,
  children,
}: FormLayoutProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const { writeAndExit, isDiscardPending, confirmDiscard, cancelDiscard } = useFormExit(
    isDirty || hasUnsavedDefaults,
    onExit,
  );
  const handleSave = form.handleSubmit((output) => writeAndExit(() => onSave(output)));

  return (
    <KeyboardLayout
      canGoBack={canGoBack}
      footer={<Button label={saveLabel} variant="primary" onPress={handleSave} />}
    >
      <ScreenTitle title={title} />
      {children}
      {deletion && <DeleteButton {...deletion} onDelete={() => writeAndExit(deletion.onDelete)} />}
      <ConfirmSheet
        isOpen={isDiscardPending}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={confirmDiscard}
        onClose={cancelDiscard}
      />
    </KeyboardLayout>
  );
}
