import { useState } from "react";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { ConfirmSheet } from "@/ui/sheets/ConfirmSheet";

export interface Deletion {
  label: string;
  onDelete: () => Promise<void>;
  /** When set, `onDelete` is called only after the user confirms. */
  confirmation?: { title: string; message: string };
}

export function DeleteButton({ label, onDelete, confirmation }: Deletion): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash"
        variant="dangerOutline"
        onPress={confirmation ? () => setIsConfirming(true) : onDelete}
      />
      {confirmation && (
        <ConfirmSheet
          {...confirmation}
          isOpen={isConfirming}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
