import type { ReactNode } from "react";
import { openRecordForm } from "@/components/navigation";
import { formatShortDate } from "@/model/dates";
import type { EvidenceItem } from "@/model/plan";
import { useToday } from "@/state/hooks";
import { Badge } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";

export function EvidenceRow({ item }: { item: EvidenceItem }): ReactNode {
  const dateText = formatShortDate(item.date, useToday());
  const hasReflection = item.reflection.trim() !== "";
  return (
    <ListRow
      title={item.title}
      subtitle={dateText}
      label={hasReflection ? undefined : `${item.title}, ${dateText}, Add a reflection`}
      badges={!hasReflection && <Badge label="Add a reflection" tone="yellow" icon="pencil" />}
      onPress={() => openRecordForm("evidenceItems", item.id)}
    />
  );
}
