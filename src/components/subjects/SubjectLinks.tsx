import type { ReactNode } from "react";
import { SUBJECT_LABELS, isKeySubject } from "@/model/subjects";
import type { KeySubject, Subject } from "@/model/subjects";
import { Row } from "@/ui/Flex";
import { openSubject } from "../navigation";
import { SubjectChip } from "./SubjectChip";

interface SubjectLinksProps {
  subjects: Subject[];
  onOpen?: (subject: KeySubject) => void;
}

/** Links to the page of each key subject in `subjects`. */
export function SubjectLinks({ subjects, onOpen = openSubject }: SubjectLinksProps): ReactNode {
  const keySubjects = subjects.filter(isKeySubject);
  if (keySubjects.length === 0) return null;
  return (
    <Row canWrap>
      {keySubjects.map((subject) => (
        <SubjectChip
          key={subject}
          subject={subject}
          text={`Why ${SUBJECT_LABELS[subject]} matters`}
          trailingIcon="chevron-right"
          onPress={() => onOpen(subject)}
        />
      ))}
    </Row>
  );
}
