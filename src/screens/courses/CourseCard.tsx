import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openRecordForm } from "@/components/navigation";
import { SubjectLinks } from "@/components/subjects/SubjectLinks";
import { getStatusVisual } from "@/components/visuals";
import type { CourseAssessment } from "@/engine/courses/assessCourse";
import { formatAreaAndTier } from "@/model/labels";
import type { CourseTarget } from "@/model/plan";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { RowContent } from "@/ui/ListRow";
import { useTheme } from "@/ui/theme/ThemeContext";
import { SPACING } from "@/ui/theme/tokens";
import { useIsCompact } from "@/ui/useIsCompact";
import { GradeComparison } from "./GradeComparison";

export function CourseCard({
  course,
  assessment,
}: {
  course: CourseTarget;
  assessment: CourseAssessment;
}): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const status = getStatusVisual(assessment.status);
  const badge = <Badge {...status} />;
  return (
    <View style={styles.item}>
      <Card>
        <AppPressable
          label={`${course.name}, ${status.label}. ${assessment.reason}`}
          onPress={() => openRecordForm("courses", course.id)}
          style={styles.content}
        >
          <RowContent
            title={course.name}
            subtitle={formatAreaAndTier(course)}
            badges={isCompact && badge}
            trailing={!isCompact && <View style={styles.status}>{badge}</View>}
          />
          {assessment.offer.length > 0 && <GradeComparison assessment={assessment} />}
          <Divider />
          <AppText variant="secondary" color={colors.text}>
            {assessment.reason}
          </AppText>
        </AppPressable>
        <SubjectLinks subjects={assessment.missingSubjects} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  content: { gap: SPACING.md },
  status: { alignSelf: "flex-start" },
});
