import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AccessibilityProps } from "react-native";
import { findLinkedRisk, hasRiskLink } from "@/engine/tasks/linkedRisks";
import { formatDueDate } from "@/model/dates";
import { ASSIGNEE_LABELS } from "@/model/labels";
import type { Task } from "@/model/plan";
import { capitalizeText } from "@/model/text";
import { useAppState, useToday } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import type { BadgeProps } from "@/ui/Badge";
import { Row } from "@/ui/Flex";
import { SelectionMark } from "@/ui/SelectionMark";
import { useTheme } from "@/ui/theme/ThemeContext";
import { openRecordForm } from "../navigation";
import { getSeverityVisual } from "../visuals";
import { useToggleTask } from "./useToggleTask";

const CLEARED_BADGE: BadgeProps = { label: "Risk cleared", tone: "green", icon: "check" };

interface TaskRowProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  task: Task;
}

function useRiskBadge(task: Task): BadgeProps | undefined {
  // Selecting only the severity keeps the row from re-rendering on every evaluation.
  const severity = useAppState(
    ({ active }) => findLinkedRisk(task, active?.evaluation.risks ?? [])?.severity,
  );
  if (severity) return getSeverityVisual(severity);
  return hasRiskLink(task) ? CLEARED_BADGE : undefined;
}

export function TaskRow({ task, ...accessibilityProps }: TaskRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const today = useToday();
  const toggleTask = useToggleTask();
  const badge = useRiskBadge(task);

  const isDone = task.status === "DONE";
  const isOverdue = !isDone && task.dueDate < today;
  const dueText = formatDueDate(task.dueDate, today);
  const details = `${isOverdue ? `Was due ${dueText}` : capitalizeText(dueText)}, ${ASSIGNEE_LABELS[task.assignee]}`;

  return (
    <Row gap="none">
      <AppPressable
        role="checkbox"
        aria-checked={isDone}
        label={task.title}
        onPress={() => toggleTask(task)}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isDone} />
      </AppPressable>
      <AppPressable
        {...accessibilityProps}
        label={[task.title, details, badge?.label].filter(Boolean).join(", ")}
        onPress={() => openRecordForm("tasks", task.id)}
        style={styles.content}
      >
        <AppText
          variant="bodyStrong"
          color={isDone ? colors.textMuted : undefined}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </AppText>
        <Row gap="xs" isSpaceBetween canWrap>
          <AppText variant="secondary" color={isOverdue ? tones.red.foreground : undefined}>
            {details}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
      </AppPressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: "flex-start" },
  content: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
});
