import type { ReactNode } from "react";
import { useActions, useAppState } from "@/state/hooks";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { useCopyText } from "./feedback/useCopyText";
import { useWrite } from "./feedback/useWrite";

/** Reports stored data that failed validation. With `isPermanent` it also shows after dismissal. */
export function DamagedDataNotice({ isPermanent }: { isPermanent?: boolean }): ReactNode {
  const damagedEntries = useAppState((state) => state.damagedEntries);
  const dismissedKeys = useAppState((state) => state.preferences.dismissedDamagedKeys);
  const { updatePreferences } = useActions();
  const copyText = useCopyText();
  const runWrite = useWrite();

  const damagedKeys = damagedEntries.map(({ key }) => key);
  if (!damagedKeys.some((key) => isPermanent || !dismissedKeys.includes(key))) return null;

  const damagedText = damagedEntries.map(({ key, text }) => `${key}\n${text}`).join("\n\n");
  return (
    <Notice
      tone="orange"
      icon="triangle-alert"
      title="Some saved data couldn’t be read"
      message="It isn’t shown in the app, so check your plan for gaps. Waypost has kept the damaged text, and you can copy it here or from Settings."
    >
      <Button
        label="Copy damaged data"
        icon="copy"
        onPress={() => copyText(damagedText, "Damaged data copied")}
      />
      {!isPermanent && (
        <Button
          label="Dismiss"
          onPress={() => runWrite(() => updatePreferences({ dismissedDamagedKeys: damagedKeys }))}
        />
      )}
    </Notice>
  );
}
