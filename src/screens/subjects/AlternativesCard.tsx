import type { ReactNode } from "react";
import { useWrite } from "@/components/feedback/useWrite";
import type { SubjectGuidance } from "@/engine/impact/subjectGuidance";
import { hasOpenTaskTitled } from "@/engine/tasks/groupTasks";
import type { SchoolYear } from "@/model/enums";
import { useActions, usePlan } from "@/state/hooks";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Flex";
import { StepList } from "@/ui/StepList";
import type { ToneName } from "@/ui/theme/themes";
import { SIZE } from "@/ui/theme/tokens";
import { useShowToast } from "@/ui/toast/OverlayContext";

const TITLES: Record<SchoolYear, string> = {
  BEFORE_YEAR_12: "Ways round it before Year 12",
  YEAR_12: "Ways round it in Year 12",
  YEAR_13: "Ways round it in Year 13",
  AFTER_YEAR_13: "Ways round it",
};

function AddTaskButton({ taskTitle }: { taskTitle: string }): ReactNode {
  const { profile, tasks } = usePlan();
  const { addGuidanceTask } = useActions();
  const runWrite = useWrite();
  const showToast = useShowToast();

  async function handleAdd(): Promise<void> {
    if (await runWrite(() => addGuidanceTask(profile.id, taskTitle))) {
      showToast(`Added: ${taskTitle}`);
    }
  }

  if (hasOpenTaskTitled(tasks, taskTitle)) {
    return (
      <Row style={{ minHeight: SIZE.touchTarget }}>
        <Badge label="In your tasks" tone="green" icon="check" />
      </Row>
    );
  }
  return (
    <Button
      label="Add as task"
      aria-label={`Add as task: ${taskTitle}`}
      icon="plus"
      variant="link"
      onPress={handleAdd}
    />
  );
}

export function AlternativesCard({
  guidance,
  tone,
}: {
  guidance: SubjectGuidance;
  tone: ToneName;
}): ReactNode {
  const steps = guidance.alternatives.map(({ title, body, taskTitle }, index) => ({
    title,
    body,
    marker: { text: String(index + 1), tone },
    action: <AddTaskButton taskTitle={taskTitle} />,
  }));
  return (
    <Card title={TITLES[guidance.schoolYear]}>
      <StepList steps={steps} />
    </Card>
  );
}
