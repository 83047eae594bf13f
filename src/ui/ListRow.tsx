import type { ReactNode } from "react";
import { AppPressable } from "./AppPressable";
import type { AppPressableProps } from "./AppPressable";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTheme } from "./theme/ThemeContext";
import { SPACING } from "./theme/tokens";

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Wrapped beneath the text. */
  badges?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Overrides the text colours, for a row on a tinted card. */
  color?: string;
}

interface ListRowProps
  extends
    RowContentProps,
    Pick<AppPressableProps, "onPress" | "role" | "aria-checked" | "aria-expanded"> {
  /** The accessible name; defaults to `title` and `subtitle`. */
  label?: string;
  trailingIcon?: IconName | null;
}

export function RowContent({
  title,
  subtitle,
  badges,
  leading,
  trailing,
  color,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={color}>
            {subtitle}
          </AppText>
        )}
        {badges && (
          <Row gap="xs" canWrap style={{ marginTop: SPACING.xs }}>
            {badges}
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function ListRow({
  title,
  subtitle,
  badges,
  leading,
  trailing,
  color,
  label,
  trailingIcon = "chevron-right",
  ...pressableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const defaultLabel = subtitle === undefined ? title : `${title}, ${subtitle}`;
  return (
    <AppPressable label={label ?? defaultLabel} {...pressableProps}>
      <RowContent
        title={title}
        subtitle={subtitle}
        badges={badges}
        leading={leading}
        color={color}
        trailing={
          <>
            {trailing}
            {trailingIcon && <Icon name={trailingIcon} color={color ?? colors.textMuted} />}
          </>
        }
      />
    </AppPressable>
  );
}
