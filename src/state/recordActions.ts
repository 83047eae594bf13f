import { upsertById } from "@/model/collections";
import { InputError } from "@/model/InputError";
import { MAX_RECORD_COUNTS } from "@/model/limits";
import { getRecords } from "@/model/plan";
import type { RecordByType, RecordType } from "@/model/plan";
import { describeFullList } from "@/model/recordTypes";
import { getPlan, replacePlan } from "./appState";
import type { ActionContext } from "./appState";

/** Each action targets `record.profileId`, whichever profile is active when its turn comes. */
export interface RecordActions {
  saveRecord: <Type extends RecordType>(
    recordType: Type,
    record: RecordByType[Type],
  ) => Promise<void>;
  /** Resolves to a function that restores the record at its former index. */
  deleteRecord: <Type extends RecordType>(
    recordType: Type,
    record: RecordByType[Type],
  ) => Promise<() => Promise<void>>;
}

/** Queues a write of `getNewRecords(records)`. Returning `records` itself skips the write. */
export function updateRecords<Type extends RecordType>(
  { services, getState, updateState, enqueueOperation }: ActionContext,
  profileId: string,
  recordType: Type,
  getNewRecords: (records: RecordByType[Type][]) => RecordByType[Type][],
): Promise<void> {
  return enqueueOperation(async () => {
    const plan = getPlan(getState(), profileId);
    const records = getRecords(plan, recordType);
    const newRecords = getNewRecords(records);
    if (newRecords === records) return;
    if (newRecords.length > MAX_RECORD_COUNTS[recordType]) {
      throw new InputError(describeFullList(recordType));
    }
    await services.repository.saveRecords(profileId, recordType, newRecords);
    updateState({ plans: replacePlan(getState(), { ...plan, [recordType]: newRecords }) });
  });
}

export function createRecordActions(context: ActionContext): RecordActions {
  return {
    saveRecord: (recordType, record) =>
      updateRecords(context, record.profileId, recordType, (records) =>
        upsertById(records, record),
      ),

    async deleteRecord(recordType, record) {
      let index = 0;
      await updateRecords(context, record.profileId, recordType, (records) => {
        index = records.findIndex(({ id }) => id === record.id);
        return records.filter(({ id }) => id !== record.id);
      });

      return () =>
        updateRecords(context, record.profileId, recordType, (records) => {
          if (records.some(({ id }) => id === record.id)) return records;
          return [...records.slice(0, index), record, ...records.slice(index)];
        });
    },
  };
}
