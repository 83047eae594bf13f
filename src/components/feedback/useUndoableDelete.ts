import type { RecordByType, RecordType } from "@/model/plan";
import { CHILD_TYPE_NOUNS } from "@/model/recordTypes";
import { capitalizeText } from "@/model/text";
import { useActions } from "@/state/hooks";
import { useUndoToast } from "./useUndoToast";

/** Returns a function that deletes a record and offers Undo. It rejects when the write fails. */
export function useUndoableDelete<Type extends RecordType>(
  recordType: Type,
): (record: RecordByType[Type]) => Promise<void> {
  const { deleteRecord } = useActions();
  const showUndoToast = useUndoToast();

  return async (record) => {
    const restoreRecord = await deleteRecord(recordType, record);
    showUndoToast(`${capitalizeText(CHILD_TYPE_NOUNS[recordType])} deleted`, restoreRecord);
  };
}
