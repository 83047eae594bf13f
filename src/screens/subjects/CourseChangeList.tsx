import { useState } from "react";
import type { ReactNode } from "react";
import type { CourseCheck } from "@/engine/courses/checkCourse";
import { isChanged } from "@/engine/impact/compareSubjects";
import type { Change } from "@/engine/impact/compareSubjects";
import { describeRemainingRisk } from "@/engine/impact/toggleSubject";
import { Button } from "@/ui/Button";
import { DividedList } from "@/ui/Divider";
import { StatusChangeRow } from "./StatusChangeRow";

const COLLAPSED_ROW_COUNT = 6;

/** Lists changed courses first, and collapses a long list. */
export function CourseChangeList({ changes }: { changes: Change<CourseCheck>[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedChanges = [...changes].sort(
    (first, second) => Number(isChanged(second)) - Number(isChanged(first)),
  );
  const visibleChanges = isExpanded ? sortedChanges : sortedChanges.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <DividedList>
      {visibleChanges.map((change) => (
        <StatusChangeRow
          key={change.after.course.id}
          name={change.after.course.name}
          before={change.before.status}
          after={change.after.status}
          note={describeRemainingRisk(change)}
        />
      ))}
      {visibleChanges.length < changes.length && (
        <Button
          label={`Show all ${changes.length} courses`}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DividedList>
  );
}
