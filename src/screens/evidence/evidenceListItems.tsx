import type { ReactElement } from "react";
import { openNewEvidenceForm } from "@/components/navigation";
import { getQuestionNumber } from "@/engine/evidence/coverage";
import type { QuestionCoverage } from "@/engine/evidence/coverage";
import type { EvidenceItem } from "@/model/plan";
import { Button } from "@/ui/Button";
import { CardSegment } from "@/ui/CardSegment";
import { EvidenceRow } from "./EvidenceRow";
import { QuestionHeader } from "./QuestionHeader";
import { QuestionPrompts } from "./QuestionPrompts";

type ListItem =
  | { kind: "HEADER" | "PROMPTS"; id: string; coverage: QuestionCoverage }
  | { kind: "ITEM"; id: string; item: EvidenceItem; isLast: boolean };

/** Flattens a question into its header, its items and, until it is covered, its prompts. */
export function getListItems(coverage: QuestionCoverage): ListItem[] {
  const { question, items, missingCount } = coverage;
  const listItems: ListItem[] = [
    { kind: "HEADER", id: `${question}/header`, coverage },
    ...items.map((item): ListItem => ({
      kind: "ITEM",
      id: item.id,
      item,
      isLast: missingCount === 0 && item === items.at(-1),
    })),
  ];
  if (missingCount > 0) listItems.push({ kind: "PROMPTS", id: `${question}/prompts`, coverage });
  return listItems;
}

export function renderListItem(listItem: ListItem): ReactElement {
  if (listItem.kind === "ITEM") {
    return (
      <CardSegment hasDivider isLast={listItem.isLast}>
        <EvidenceRow item={listItem.item} />
      </CardSegment>
    );
  }
  if (listItem.kind === "HEADER") {
    return (
      <CardSegment isFirst>
        <QuestionHeader coverage={listItem.coverage} />
      </CardSegment>
    );
  }
  const { question } = listItem.coverage;
  return (
    <CardSegment hasDivider isLast>
      <QuestionPrompts question={question} />
      <Button
        label="Add an example"
        aria-label={`Add an example for question ${getQuestionNumber(question)}`}
        icon="plus"
        variant="dashed"
        onPress={() => openNewEvidenceForm(question)}
      />
    </CardSegment>
  );
}
