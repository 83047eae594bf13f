import type { ReactNode } from "react";
import { openSubject } from "@/components/navigation";
import { getSubjectVisual } from "@/components/visuals";
import { getTargetDemands } from "@/engine/impact/subjectImpact";
import type { SubjectImpact } from "@/engine/impact/subjectImpact";
import { getVerdict } from "@/engine/impact/verdict";
import { AppPressable } from "@/ui/AppPressable";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { RowContent } from "@/ui/ListRow";
import { useTheme } from "@/ui/theme/ThemeContext";
import { Tile } from "@/ui/Tile";
import { useIsCompact } from "@/ui/useIsCompact";
import { DemandGrid } from "./DemandGrid";
import { ENROLMENT_BADGES } from "./enrolmentBadges";

export function SubjectSummaryCard({
  impact,
  courseCount,
}: {
  impact: SubjectImpact;
  courseCount: number;
}): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { label, tone, icon } = getSubjectVisual(impact.subject);
  const { summary } = getVerdict(impact, courseCount);
  const targetDemands = getTargetDemands(impact);
  const badgeProps = ENROLMENT_BADGES[impact.enrolment];

  return (
    <AppPressable
      label={`${label}, ${badgeProps.label}, ${summary}`}
      onPress={() => openSubject(impact.subject)}
    >
      <Card>
        <RowContent
          title={label}
          subtitle={summary}
          leading={<Tile tone={tone} icon={icon} />}
          badges={isCompact && <Badge {...badgeProps} />}
          trailing={
            <Row gap="xs">
              {!isCompact && <Badge {...badgeProps} />}
              <Icon name="chevron-right" color={colors.textMuted} />
            </Row>
          }
        />
        {targetDemands.length > 0 && <DemandGrid areaDemands={targetDemands} tone={tone} />}
      </Card>
    </AppPressable>
  );
}
