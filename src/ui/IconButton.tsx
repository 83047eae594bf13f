import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTheme } from "./theme/ThemeContext";
import { RADIUS } from "./theme/tokens";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
}

export function IconButton({ icon, label, onPress, isOutlined }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const outlineStyle = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      style={[styles.button, isOutlined && outlineStyle]}
    >
      <Icon name={icon} color={isOutlined ? colors.text : colors.textMuted} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", borderRadius: RADIUS.button } });
