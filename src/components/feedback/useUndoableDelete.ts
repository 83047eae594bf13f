import type { RecordByType, RecordType } from "@/model/plan";
import { CHILD_TYPE_NOUNS } from "@/model/recordTypes";
import { capitalizeText } from "@/model/text";
import { useActions } from "@/state/hooks";
import { useShowToast } from "@/ui/toast/OverlayContext";
import { useWrite } from "./useWrite";

/** Returns a function that deletes a record and offers Undo. It rejects when the write fails. */
export function useUndoableDelete<Type extends RecordType>(
  recordType: Type,
): (record: RecordByType[Type]) => Promise<void> {
  const { deleteRecord } = useActions();
  const runWrite = useWrite();
  const showToast = useShowToast();

  return async (record) => {
    const restoreRecord = await deleteRecord(recordType, record);
    showToast(
      `${capitalizeText(CHILD_TYPE_NOUNS[recordType])} deleted`,
      () => void runWrite(restoreRecord),
    );
  };
}
