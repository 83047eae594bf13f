import { useState } from "react";
import type { ReactNode } from "react";
import { useWrite } from "@/components/feedback/useWrite";
import type { StudentPlan } from "@/model/plan";
import { describeRecordCounts } from "@/model/recordTypes";
import { normalizeText } from "@/model/text";
import { useActions } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { TextField } from "@/ui/fields/TextField";
import { Sheet } from "@/ui/sheets/Sheet";
import { useShowToast } from "@/ui/toast/OverlayContext";
import { useExportProfile } from "./useExportProfile";

export function DeleteProfileButton({ plan }: { plan: StudentPlan }): ReactNode {
  const { id, label } = plan.profile;
  const { deleteProfile } = useActions();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const exportProfile = useExportProfile();
  const [isOpen, setIsOpen] = useState(false);
  const [confirmation, setConfirmation] = useState("");

  function handleOpen(): void {
    setConfirmation("");
    setIsOpen(true);
  }

  async function handleDelete(): Promise<void> {
    setIsOpen(false);
    if (await runWrite(() => deleteProfile(id))) showToast(`${label}’s profile deleted`);
  }

  const isConfirmed = normalizeText(confirmation) === normalizeText(label);
  return (
    <>
      <Button
        label={`Delete ${label}’s profile`}
        icon="trash"
        variant="dangerOutline"
        onPress={handleOpen}
      />
      <Sheet
        isOpen={isOpen}
        title={`Delete ${label}’s profile?`}
        footer={
          <Button
            label="Delete profile"
            variant="danger"
            disabled={!isConfirmed}
            onPress={handleDelete}
          />
        }
        onClose={() => setIsOpen(false)}
      >
        <AppText variant="secondary">{`This removes ${describeRecordCounts(plan)}. It can’t be undone.`}</AppText>
        <Button label="Export a copy first" icon="copy" onPress={() => exportProfile(plan)} />
        <TextField
          label={`Type ${label} to confirm`}
          value={confirmation}
          onChange={setConfirmation}
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
}
