import type { ReactNode } from "react";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive action. `onClose` is called for either answer. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
          <Button label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <AppText variant="secondary">{message}</AppText>
    </Sheet>
  );
}
