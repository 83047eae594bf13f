import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTone } from "./theme/ThemeContext";
import type { ToneFill } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";
import { RADIUS, SPACING } from "./theme/tokens";

export interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
  fill?: ToneFill;
}

export function Badge({ label, tone, icon, fill }: BadgeProps): ReactNode {
  const { background, foreground } = useTone(tone, fill);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={foreground} size="sm" />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
