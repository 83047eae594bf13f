import { useState } from "react";
import type { ReactNode } from "react";
import { parseBackup } from "@/backup/backup";
import { KeyboardLayout } from "@/components/forms/KeyboardLayout";
import { useFormExit } from "@/components/forms/useFormExit";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openDashboard } from "@/components/navigation";
import { InputError } from "@/model/InputError";
import type { StudentPlan } from "@/model/plan";
import { useActions, useAppState } from "@/state/hooks";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { TextField } from "@/ui/fields/TextField";
import { StepList } from "@/ui/StepList";
import { useShowToast } from "@/ui/toast/OverlayContext";
import { ImportConflictSheet } from "./ImportConflictSheet";
import type { ImportConflict } from "./ImportConflictSheet";

export function ImportScreen(): ReactNode {
  const plans = useAppState((state) => state.plans);
  const { importPlan, importPlanAsCopy } = useActions();
  const showToast = useShowToast();
  // The pasted text still exists at its source, so leaving needs no confirmation.
  const { writeAndExit } = useFormExit(false, openDashboard);
  const [text, setText] = useState("");
  const [conflict, setConflict] = useState<ImportConflict>();

  async function savePlan(
    plan: StudentPlan,
    writePlan: (plan: StudentPlan) => Promise<void>,
  ): Promise<void> {
    setConflict(undefined);
    await writeAndExit(async () => {
      await writePlan(plan);
      showToast(`${plan.profile.label}’s profile imported`);
    });
  }

  function handleParsedPlan(importedPlan: StudentPlan): void {
    const savedPlan = plans.find(({ profile }) => profile.id === importedPlan.profile.id);
    if (savedPlan) setConflict({ savedPlan, importedPlan });
    else void savePlan(importedPlan, importPlan);
  }

  function handleImport(): void {
    try {
      handleParsedPlan(parseBackup(text));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      showToast(`Not imported. ${error.message}`);
    }
  }

  return (
    <KeyboardLayout
      footer={<Button label="Import profile" variant="primary" onPress={handleImport} />}
    >
      <ScreenTitle
        title="Import a profile"
        subtitle="Everything is checked before anything is saved."
      />
      <Card>
        <TextField
          label="Exported text"
          placeholder="Press and hold, then choose Paste"
          value={text}
          onChange={setText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card title="Moving from another phone">
        <StepList
          steps={[
            {
              title: "Export it there",
              body: "In Settings, choose Export to clipboard.",
              marker: { text: "1", tone: "primary" },
            },
            {
              title: "Send it to yourself",
              body: "Paste the text into a note or an email.",
              marker: { text: "2", tone: "primary" },
            },
            {
              title: "Paste it here",
              body: "Copy all of it, from the first { to the last }.",
              marker: { text: "3", tone: "primary" },
            },
          ]}
        />
      </Card>
      <ImportConflictSheet
        conflict={conflict}
        onKeepBoth={(plan) => savePlan(plan, importPlanAsCopy)}
        onReplace={(plan) => savePlan(plan, importPlan)}
        onClose={() => setConflict(undefined)}
      />
    </KeyboardLayout>
  );
}
