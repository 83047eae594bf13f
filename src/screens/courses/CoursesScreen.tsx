import type { ReactNode } from "react";
import { ListLayout } from "@/components/layout/ListLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openRecordForm } from "@/components/navigation";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import type { CourseAssessment } from "@/engine/courses/assessCourse";
import { COURSE_STATUSES } from "@/model/enums";
import { COURSE_STATUS_LABELS } from "@/model/labels";
import { useEvaluation, usePlanProperty } from "@/state/hooks";
import { EmptyState } from "@/ui/EmptyState";
import { CourseCard } from "./CourseCard";
import { TierSummaryCard } from "./TierSummaryCard";

/** Formats "1 open, 2 blocked". */
function summarizeStatuses(assessments: CourseAssessment[]): string {
  return COURSE_STATUSES.flatMap((status) => {
    const courseCount = assessments.filter((assessment) => assessment.status === status).length;
    return courseCount > 0 ? `${courseCount} ${COURSE_STATUS_LABELS[status].toLowerCase()}` : [];
  }).join(", ");
}

export function CoursesScreen(): ReactNode {
  const courses = usePlanProperty("courses");
  const { courseAssessments } = useEvaluation();
  const addAction = { label: "Add a course", onPress: () => openRecordForm("courses") };
  const items = courses.flatMap((course, index) => {
    const assessment = courseAssessments[index];
    return assessment ? { id: course.id, course, assessment } : [];
  });

  const header =
    courses.length > 0 ? (
      <>
        <ScreenTitle
          title="Courses"
          subtitle={summarizeStatuses(courseAssessments)}
          addAction={addAction}
        />
        <TierSummaryCard />
      </>
    ) : (
      <>
        <ScreenTitle title="Courses" />
        <TierSummaryCard />
        <EmptyState
          illustration="cards"
          title="Add a course you like"
          message="We’ll check its subjects and typical offer against yours."
          action={{ ...addAction, icon: "plus" }}
        />
      </>
    );
  return (
    <ListLayout
      items={items}
      initialItemCount={3}
      header={header}
      footer={<OfficialSourcesFooter />}
      renderItem={({ course, assessment }) => (
        <CourseCard course={course} assessment={assessment} />
      )}
    />
  );
}
