import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { ComponentType, ReactNode } from "react";
import { MAX_RECORD_COUNTS } from "@/model/limits";
import { getRecords } from "@/model/plan";
import type { RecordByType, RecordType } from "@/model/plan";
import { CHILD_TYPE_NOUNS, describeFullList } from "@/model/recordTypes";
import { useServices } from "@/services/ServicesContext";
import { useActions, usePlan } from "@/state/hooks";
import { useUndoableDelete } from "../feedback/useUndoableDelete";
import { MessageScreen } from "../layout/MessageScreen";
import { navigateBack } from "../navigation";
import { NotFoundScreen } from "../NotFoundScreen";
import type { Deletion } from "./DeleteButton";

export interface RecordFormProps<EditedRecord> {
  /** Undefined for a new record. */
  record: EditedRecord | undefined;
  identity: { id: string; profileId: string };
  onSave: (record: EditedRecord) => Promise<void>;
  deletion: Deletion | undefined;
}

interface RecordEditorProps<Type extends RecordType> {
  recordType: Type;
  Form: ComponentType<RecordFormProps<RecordByType[Type]>>;
}

/** Connects `Form` to the record in the route's `id` parameter, or to a new record without one. */
export function RecordEditor<Type extends RecordType>({
  recordType,
  Form,
}: RecordEditorProps<Type>): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { generateId } = useServices();
  const plan = usePlan();
  const { saveRecord } = useActions();
  const deleteRecord = useUndoableDelete(recordType);

  const [newId] = useState(generateId);
  const records = getRecords(plan, recordType);
  // The form outlives a deleted record for the duration of the exit transition.
  const [initialRecords] = useState(records);
  const record = [...records, ...initialRecords].find((candidate) => candidate.id === id);

  const noun = CHILD_TYPE_NOUNS[recordType];
  if (id !== undefined && !record) return <NotFoundScreen noun={noun} />;
  if (!record && initialRecords.length >= MAX_RECORD_COUNTS[recordType]) {
    return (
      <MessageScreen
        illustration="cards"
        title={`No room for another ${noun}`}
        message={describeFullList(recordType)}
        action={{ label: "Back to the list", onPress: navigateBack }}
      />
    );
  }
  return (
    <Form
      key={id}
      record={record}
      identity={{ id: id ?? newId, profileId: plan.profile.id }}
      onSave={(newRecord) => saveRecord(recordType, newRecord)}
      deletion={record && { label: `Delete ${noun}`, onDelete: () => deleteRecord(record) }}
    />
  );
}
