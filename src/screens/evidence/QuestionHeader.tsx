import type { ReactNode } from "react";
import { ruleSet } from "@/data/ruleSet";
import { getQuestionNumber } from "@/engine/evidence/coverage";
import type { QuestionCoverage } from "@/engine/evidence/coverage";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import type { BadgeProps } from "@/ui/Badge";
import { Column, Row } from "@/ui/Flex";
import { Meter } from "@/ui/Meter";
import { useTheme } from "@/ui/theme/ThemeContext";
import { Tile } from "@/ui/Tile";

function getCoverageBadge({ items, missingCount }: QuestionCoverage): BadgeProps {
  if (missingCount === 0) return { label: "Covered", tone: "green", icon: "check" };
  return {
    label: items.length === 0 ? "Not started" : `Needs ${missingCount} more`,
    tone: "grey",
    icon: "info",
  };
}

export function QuestionHeader({ coverage }: { coverage: QuestionCoverage }): ReactNode {
  const { colors } = useTheme();
  const { evidenceMinimum, personalStatement } = ruleSet;
  const { title, officialWording } = personalStatement.questions[coverage.question];
  const itemCount = coverage.items.length;
  const fraction = `${itemCount}/${evidenceMinimum}`;
  const segments = Array.from({ length: evidenceMinimum }, (_, index) => ({
    weight: 1,
    color: index < itemCount ? colors.primary : colors.border,
  }));

  return (
    <>
      <Row gap="md">
        <Tile text={String(getQuestionNumber(coverage.question))} tone="primary" />
        <Column isFlexible>
          <AppText variant="heading">{title}</AppText>
        </Column>
        <AppText variant="bodyStrong">{fraction}</AppText>
      </Row>
      <AppText variant="secondary">{`UCAS asks: “${officialWording}”`}</AppText>
      <Row gap="md">
        <Meter label={`${title}: ${fraction}`} segments={segments} />
        <Badge {...getCoverageBadge(coverage)} />
      </Row>
    </>
  );
}
