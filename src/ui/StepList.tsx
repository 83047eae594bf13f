import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { useTheme } from "./theme/ThemeContext";
import { SPACING } from "./theme/tokens";
import { Tile } from "./Tile";
import type { TileProps } from "./Tile";

interface Step {
  title: string;
  body: string;
  marker: TileProps;
  action?: ReactNode;
}

/** A vertical sequence whose markers are joined by a line. Titles must be unique. */
export function StepList({ steps }: { steps: Step[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      {steps.map(({ title, body, marker, action }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} gap="md" align="stretch">
            <Column gap="xs">
              <Tile {...marker} shape="circle" />
              {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
            </Column>
            <Column isFlexible style={[styles.content, !isLast && !action && styles.spaced]}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary">{body}</AppText>
              {action && <Row>{action}</Row>}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, alignSelf: "center" },
  content: { paddingTop: 2 },
  spaced: { paddingBottom: SPACING.sm },
});
