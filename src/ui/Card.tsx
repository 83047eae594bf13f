import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { useTheme } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";
import { RADIUS, SPACING } from "./theme/tokens";

interface CardProps {
  title?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  tone?: ToneName;
  children: ReactNode;
}

export function Card({ title, action, tone, children }: CardProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: tone ? tones[tone].background : colors.surface }]}
    >
      {title !== undefined && (
        <Row isSpaceBetween>
          <AppText variant="heading">{title}</AppText>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  // The touch target extends into the padding, so that it does not heighten the title row.
  action: { marginVertical: -SPACING.md },
});
