import { router } from "expo-router";
import type { ReactNode } from "react";
import { openRecordForm, openRisk } from "@/components/navigation";
import { useAddRemedy } from "@/components/risks/useAddRemedy";
import { TaskRow } from "@/components/tasks/TaskRow";
import { getSeverityVisual } from "@/components/visuals";
import type { Risk } from "@/model/risk";
import { formatNumber } from "@/model/text";
import { useEvaluation } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { Column, Row } from "@/ui/Flex";
import { ListRow } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";

function SuggestionRow({ risk }: { risk: Risk }): ReactNode {
  const addRemedy = useAddRemedy();
  const { label, tone } = getSeverityVisual(risk.severity);
  return (
    <Row gap="none">
      <AppPressable
        label={`Add as task: ${risk.taskTitle}`}
        onPress={() => addRemedy(risk)}
        style={{ alignItems: "flex-start" }}
      >
        <Tile icon="plus" tone={tone} shape="circle" />
      </AppPressable>
      <Column isFlexible>
        <ListRow
          title={risk.taskTitle}
          subtitle={`Suggested for a ${label.toLowerCase()} risk`}
          trailingIcon={null}
          onPress={() => openRisk(risk.id)}
        />
      </Column>
    </Row>
  );
}

export function NextActionsCard(): ReactNode {
  const { nextActions, hiddenActionCount, hiddenTaskCount } = useEvaluation();
  return (
    <Card
      title="Next 7 days"
      action={<Button label="All tasks" variant="link" onPress={() => router.navigate("/tasks")} />}
    >
      <DividedList>
        {nextActions.map((action) =>
          action.kind === "TASK" ? (
            <TaskRow key={action.task.id} task={action.task} />
          ) : (
            <SuggestionRow key={action.risk.id} risk={action.risk} />
          ),
        )}
      </DividedList>
      {hiddenActionCount > 0 && (
        <Button
          label={`${formatNumber(hiddenActionCount)} more`}
          variant="tonal"
          onPress={() => router.navigate(hiddenTaskCount > 0 ? "/tasks" : "/risks")}
        />
      )}
      {nextActions.length === 0 && (
        <>
          <AppText variant="secondary">Nothing is due this week.</AppText>
          <Button
            label="Add a task"
            icon="plus"
            variant="dashed"
            onPress={() => openRecordForm("tasks")}
          />
        </>
      )}
    </Card>
  );
}
