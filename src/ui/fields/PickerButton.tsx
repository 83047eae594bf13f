import type { ReactNode } from "react";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Row } from "../Flex";
import { Icon } from "../Icon";
import type { IconName } from "../Icon";
import { useTheme } from "../theme/ThemeContext";
import { useInputStyle } from "./useInputStyle";

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = "chevron-down",
  hasError,
  onPress,
}: PickerButtonProps): ReactNode {
  const { colors } = useTheme();
  const inputStyle = useInputStyle({ hasError });
  return (
    <AppPressable
      label={`${label}: ${valueText ?? placeholder}`}
      onPress={onPress}
      style={inputStyle}
    >
      <Row gap="none" isSpaceBetween>
        <AppText color={valueText === undefined ? colors.textMuted : colors.text}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} color={colors.textMuted} />
      </Row>
    </AppPressable>
  );
}
