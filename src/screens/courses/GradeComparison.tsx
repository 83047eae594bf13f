import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CourseAssessment } from "@/engine/courses/assessCourse";
import type { Grade } from "@/model/grades";
import { spellNumber } from "@/model/text";
import { AppText } from "@/ui/AppText";
import { Column, Row } from "@/ui/Flex";
import { useTone } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";

const GRADE_TILE_SIZE = 36;

/** A shortfall has an outline as well as a colour. */
function GradeTile({
  grade,
  hasShortfall = false,
}: {
  grade: Grade;
  hasShortfall?: boolean;
}): ReactNode {
  const { background, foreground } = useTone(hasShortfall ? "orange" : "grey");
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: background, borderColor: hasShortfall ? foreground : background },
      ]}
    >
      <AppText variant="bodyStrong" color={foreground}>
        {grade}
      </AppText>
    </View>
  );
}

function GradeGroup({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={styles.group}>
      <AppText variant="caption">{caption}</AppText>
      <Row gap="xs">{children}</Row>
    </Column>
  );
}

export function GradeComparison({
  assessment: { offer, gradeComparisons },
}: {
  assessment: CourseAssessment;
}): ReactNode {
  return (
    <Row canWrap>
      <GradeGroup caption="Typical offer">
        {offer.map((grade, index) => (
          <GradeTile key={index} grade={grade} />
        ))}
      </GradeGroup>
      {gradeComparisons.length > 0 && (
        <GradeGroup caption={`Your best ${spellNumber(gradeComparisons.length)}`}>
          {gradeComparisons.map(({ subject, grade, shortfall }) => (
            <GradeTile key={subject} grade={grade} hasShortfall={shortfall > 0} />
          ))}
        </GradeGroup>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: GRADE_TILE_SIZE,
    minHeight: GRADE_TILE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
});
