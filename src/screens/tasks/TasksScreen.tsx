import { useState } from "react";
import type { ReactNode } from "react";
import { ListLayout } from "@/components/layout/ListLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openRecordForm } from "@/components/navigation";
import { ruleSet } from "@/data/ruleSet";
import { groupTasks } from "@/engine/tasks/groupTasks";
import type { TaskGroups } from "@/engine/tasks/groupTasks";
import { ASSIGNEES } from "@/model/enums";
import type { Assignee } from "@/model/enums";
import { ASSIGNEE_LABELS } from "@/model/labels";
import { formatNumber } from "@/model/text";
import { usePlanProperty, useToday } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { CardSegment } from "@/ui/CardSegment";
import { EmptyState } from "@/ui/EmptyState";
import { createOptions } from "@/ui/options";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SwipeableTask } from "./SwipeableTask";
import { TaskGroupHeader } from "./TaskGroupHeader";
import { getTaskListItems } from "./taskListItems";

const FILTER_OPTIONS = [
  { value: undefined, label: "Everyone" },
  ...createOptions(ASSIGNEES, ASSIGNEE_LABELS),
];

function summarizeGroups({ overdue, upcoming }: TaskGroups): string {
  const upcomingText = `${formatNumber(upcoming.length)} in the next 7 days`;
  return overdue.length > 0
    ? `${formatNumber(overdue.length)} overdue, ${upcomingText}`
    : upcomingText;
}

export function TasksScreen(): ReactNode {
  const tasks = usePlanProperty("tasks");
  const today = useToday();
  const [assignee, setAssignee] = useState<Assignee>();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);

  const groups = groupTasks(
    assignee ? tasks.filter((task) => task.assignee === assignee) : tasks,
    ruleSet,
    today,
  );
  const items = getTaskListItems(groups, isDoneExpanded);
  const hasOpenTasks = groups.overdue.length + groups.upcoming.length + groups.later.length > 0;
  const addAction = { label: "Add a task", onPress: () => openRecordForm("tasks") };

  const header = (
    <>
      <ScreenTitle
        title="Tasks"
        subtitle={hasOpenTasks ? summarizeGroups(groups) : undefined}
        addAction={hasOpenTasks ? addAction : undefined}
      />
      {tasks.length > 0 && (
        <SegmentedControl
          label="Show tasks for"
          options={FILTER_OPTIONS}
          value={assignee}
          onChange={setAssignee}
        />
      )}
      {!hasOpenTasks && (
        <EmptyState
          illustration="checklist"
          title={tasks.length === 0 ? "No tasks yet" : "No open tasks"}
          message="Add your own, or start from a risk’s remedy."
          action={{ ...addAction, icon: "plus" }}
        />
      )}
    </>
  );
  return (
    <ListLayout
      items={items}
      initialItemCount={10}
      header={header}
      footer={
        hasOpenTasks && (
          <AppText variant="caption" isCentered>
            Swipe right to complete, or left to delete.
          </AppText>
        )
      }
      renderItem={(item) =>
        item.kind === "HEADER" ? (
          <CardSegment isFirst isLast={item.isLast} isFullBleed>
            <TaskGroupHeader
              group={item.group}
              taskCount={item.taskCount}
              isDoneExpanded={isDoneExpanded}
              onDoneExpandedChange={setIsDoneExpanded}
            />
          </CardSegment>
        ) : (
          <CardSegment hasDivider={item.hasDivider} isLast={item.isLast} isFullBleed>
            <SwipeableTask task={item.task} />
          </CardSegment>
        )
      }
    />
  );
}
