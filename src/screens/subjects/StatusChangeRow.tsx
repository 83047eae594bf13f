import type { ReactNode } from "react";
import { getStatusVisual } from "@/components/visuals";
import type { CourseStatus } from "@/model/enums";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Column, Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme/ThemeContext";

interface StatusChangeRowProps {
  name: string;
  before: CourseStatus;
  after: CourseStatus;
  note?: string;
}

export function StatusChangeRow({ name, before, after, note }: StatusChangeRowProps): ReactNode {
  const { colors } = useTheme();
  const beforeVisual = getStatusVisual(before);
  const afterVisual = getStatusVisual(after);
  const transition =
    before === after
      ? `stays ${afterVisual.label}`
      : `from ${beforeVisual.label} to ${afterVisual.label}`;
  return (
    <Column
      accessible
      role="group"
      aria-label={[name, transition, note].filter(Boolean).join(", ")}
      gap="xs"
    >
      <AppText variant="bodyStrong">{name}</AppText>
      <Row canWrap>
        {before !== after && (
          <>
            <Badge {...beforeVisual} />
            <Icon name="arrow-right" color={colors.textMuted} />
          </>
        )}
        <Badge {...afterVisual} />
        {note !== undefined && <AppText variant="secondary">{note}</AppText>}
      </Row>
    </Column>
  );
}
