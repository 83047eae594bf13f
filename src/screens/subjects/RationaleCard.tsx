import type { ReactNode } from "react";
import { AREA_LABELS } from "@/model/labels";
import type { Rationale } from "@/model/ruleSet/guidance";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Row } from "@/ui/Flex";
import { RowContent } from "@/ui/ListRow";
import type { ToneName } from "@/ui/theme/themes";

export function RationaleCard({
  rationale: { area, summary, topics, exception },
  tone,
}: {
  rationale: Rationale;
  tone: ToneName;
}): ReactNode {
  return (
    <Card title={`Why it matters for ${AREA_LABELS[area]}`}>
      <AppText variant="secondary">{summary}</AppText>
      <Row canWrap>
        {topics.map((topic) => (
          <Badge key={topic} label={topic} tone={tone} />
        ))}
      </Row>
      {exception !== undefined && (
        <>
          <Divider />
          <RowContent title="Courses vary" subtitle={`${exception}.`} />
        </>
      )}
    </Card>
  );
}
