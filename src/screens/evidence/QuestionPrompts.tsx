import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ruleSet } from "@/data/ruleSet";
import { formatAreaName } from "@/engine/wording/targetPhrases";
import type { Question } from "@/model/enums";
import { capitalizeText } from "@/model/text";
import { usePlanProperty } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Column, Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";

export function QuestionPrompts({ question }: { question: Question }): ReactNode {
  const { colors } = useTheme();
  const { targetArea } = usePlanProperty("profile");
  return (
    <Row align="flex-start" style={[styles.box, { backgroundColor: colors.background }]}>
      <Icon name="lightbulb" color={colors.primary} />
      <Column gap="xs" isFlexible>
        <AppText variant="secondaryStrong">{`Ideas for ${formatAreaName(targetArea)}`}</AppText>
        {ruleSet.personalStatement.questions[question].prompts[targetArea].map((prompt) => (
          <AppText key={prompt} variant="secondary">{`${capitalizeText(prompt)}.`}</AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ box: { padding: SPACING.md, borderRadius: RADIUS.input } });
