import { memo, useRef } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { FadeOut } from "react-native-reanimated";
import { useUndoableDelete } from "@/components/feedback/useUndoableDelete";
import { useWrite } from "@/components/feedback/useWrite";
import { TaskRow } from "@/components/tasks/TaskRow";
import { useToggleTask } from "@/components/tasks/useToggleTask";
import type { Task } from "@/model/plan";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/Icon";
import { useTheme, useTone } from "@/ui/theme/ThemeContext";
import type { ToneName } from "@/ui/theme/themes";
import { MOTION, RADIUS, SPACING } from "@/ui/theme/tokens";

/** Larger than the list's vertical scroll slop, so that a diagonal drag scrolls. */
const DRAG_OFFSET = 24;

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: ToneName;
}

const TOGGLE_ACTIONS: Record<Task["status"], SwipeActionProps> = {
  OPEN: { label: "Done", icon: "check", tone: "green" },
  DONE: { label: "Reopen", icon: "rotate-ccw", tone: "primary" },
};

function SwipeAction({ label, icon, tone }: SwipeActionProps): ReactNode {
  const { background, foreground } = useTone(tone);
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

/** Memoised because the list calls `renderItem` for every mounted row whenever its data changes. */
export const SwipeableTask = memo(function SwipeableTask({ task }: { task: Task }): ReactNode {
  const { colors } = useTheme();
  const toggleTask = useToggleTask();
  const deleteTask = useUndoableDelete("tasks");
  const runWrite = useWrite();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const toggleAction = TOGGLE_ACTIONS[task.status];

  async function handleAction(actionName: string): Promise<void> {
    if (actionName === "toggle") await toggleTask(task);
    if (actionName === "delete") await runWrite(() => deleteTask(task));
    // The row is still mounted after a failed write.
    swipeableRef.current?.close();
  }

  return (
    <Animated.View exiting={FadeOut.duration(MOTION.durationMs)}>
      <Swipeable
        ref={swipeableRef}
        dragOffsetFromLeftEdge={DRAG_OFFSET}
        dragOffsetFromRightEdge={DRAG_OFFSET}
        renderLeftActions={() => <SwipeAction {...toggleAction} />}
        renderRightActions={() => <SwipeAction label="Delete" icon="trash" tone="red" />}
        onSwipeableOpen={(direction) =>
          handleAction(direction === SwipeDirection.RIGHT ? "toggle" : "delete")
        }
        childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
      >
        <TaskRow
          task={task}
          accessibilityActions={[
            { name: "toggle", label: toggleAction.label },
            { name: "delete", label: "Delete" },
          ]}
          onAccessibilityAction={({ nativeEvent }) => handleAction(nativeEvent.actionName)}
        />
      </Swipeable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: {
    alignItems: "center",
    justifyContent: "center",
    margin: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.button,
  },
});
