import { removeSubject } from "@/engine/impact/editRows";
import { MAX_SUBJECT_COUNT } from "@/model/limits";
import { getSubjectRow } from "@/model/subjectRows";
import type { SubjectRow } from "@/model/subjectRows";
import { hasSubject } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { useShowToast } from "@/ui/toast/OverlayContext";

/** Returns a function that adds or removes a subject. Adding one of `savedRows` restores its grades. */
export function useSubjectToggle(
  rows: readonly SubjectRow[],
  savedRows: readonly SubjectRow[],
  onChange: (rows: SubjectRow[]) => void,
): (subject: Subject) => void {
  const showToast = useShowToast();
  return (subject) => {
    if (hasSubject(rows, subject)) {
      onChange(removeSubject(rows, subject));
    } else if (rows.length < MAX_SUBJECT_COUNT) {
      onChange([...rows, getSubjectRow(subject, savedRows)]);
    } else {
      showToast(`You can have at most ${MAX_SUBJECT_COUNT} subjects. Remove one first.`);
    }
  };
}
