import type { ReactNode } from "react";
import type { SubjectImpact } from "@/engine/impact/subjectImpact";
import { AREAS } from "@/model/enums";
import { AREA_LABELS } from "@/model/labels";
import { formatList, selectPlural } from "@/model/text";
import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import type { ToneName } from "@/ui/theme/themes";
import { DemandGrid } from "./DemandGrid";

export function DemandCard({
  impact: { areaDemands, targetAreas },
  tone,
}: {
  impact: SubjectImpact;
  tone: ToneName;
}): ReactNode {
  const demands = areaDemands.flatMap(({ tiers }) => tiers.map(({ demand }) => demand));
  const otherAreas = AREAS.filter(
    (area) => area !== "OTHER" && areaDemands.every((areaDemand) => areaDemand.area !== area),
  );
  return (
    <Card title="Who asks for it">
      <DemandGrid areaDemands={areaDemands} tone={tone} highlightedAreas={targetAreas} />
      <AppText variant="secondary">
        {`${formatList(otherAreas.map((area) => AREA_LABELS[area]))} ${selectPlural(otherAreas.length, "doesn’t", "don’t")} usually ask for it.`}
        {demands.includes("ONE_OF") && " “Accepted” means as one of a group of subjects."}
        {demands.includes("WAIVED") &&
          " “Waivable” means that AS, or a school that doesn’t teach it, is often allowed for."}
      </AppText>
    </Card>
  );
}
