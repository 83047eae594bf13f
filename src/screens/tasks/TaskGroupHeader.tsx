import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatCount, formatNumber } from "@/model/text";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme/ThemeContext";
import { SPACING } from "@/ui/theme/tokens";
import type { TaskGroupName } from "./taskListItems";

const GROUP_LABELS: Record<TaskGroupName, string> = {
  overdue: "Overdue",
  upcoming: "Next 7 days",
  later: "Later",
  done: "Done",
};

interface TaskGroupHeaderProps {
  group: TaskGroupName;
  taskCount: number;
  isDoneExpanded: boolean;
  onDoneExpandedChange: (isExpanded: boolean) => void;
}

export function TaskGroupHeader({
  group,
  taskCount,
  isDoneExpanded,
  onDoneExpandedChange,
}: TaskGroupHeaderProps): ReactNode {
  const { colors } = useTheme();
  const title = (
    <Row isFlexible>
      <AppText variant="heading">{GROUP_LABELS[group]}</AppText>
      <Badge label={formatNumber(taskCount)} tone={group === "overdue" ? "red" : "grey"} />
    </Row>
  );
  if (group !== "done") return <Row style={styles.header}>{title}</Row>;

  return (
    <AppPressable
      label={`Done, ${formatCount(taskCount, "task")}`}
      aria-expanded={isDoneExpanded}
      onPress={() => onDoneExpandedChange(!isDoneExpanded)}
    >
      <Row style={[styles.header, styles.toggle]}>
        {title}
        <Icon name={isDoneExpanded ? "chevron-up" : "chevron-down"} color={colors.textMuted} />
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  toggle: { paddingBottom: SPACING.md },
});
