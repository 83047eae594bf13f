import type { ReactNode } from "react";
import { isKeySubject } from "@/model/subjects";
import type { KeySubject, Subject } from "@/model/subjects";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Flex";
import { SPACING } from "@/ui/theme/tokens";
import { openSubject } from "../navigation";
import { getSubjectVisual } from "../visuals";

interface SubjectLinksProps {
  subjects: Subject[];
  onOpen?: (subject: KeySubject) => void;
}

/** Links to the page of each key subject in `subjects`. */
export function SubjectLinks({ subjects, onOpen = openSubject }: SubjectLinksProps): ReactNode {
  return subjects.filter(isKeySubject).map((subject) => {
    const { label, icon } = getSubjectVisual(subject);
    return (
      <Row key={subject} style={{ marginVertical: -SPACING.xs }}>
        <Button
          label={`Why ${label} matters`}
          icon={icon}
          variant="link"
          onPress={() => onOpen(subject)}
        />
      </Row>
    );
  });
}
