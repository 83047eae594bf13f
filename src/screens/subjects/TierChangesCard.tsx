import { useState } from "react";
import type { ReactNode } from "react";
import { TierSheet } from "@/components/subjects/TierSheet";
import { getStatusVisual } from "@/components/visuals";
import type { AreaTier } from "@/engine/gates/subjectGate";
import {
  getGatedAreas,
  isImproved,
  isNewlyBlocked,
  isUnblocked,
} from "@/engine/impact/compareSubjects";
import type { WhatIf } from "@/engine/impact/whatIf";
import { getTargetAreas } from "@/engine/targets";
import type { CourseStatus } from "@/model/enums";
import { COURSE_STATUS_LABELS, formatAreaAndTier } from "@/model/labels";
import { selectPlural } from "@/model/text";
import { usePlan } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { EqualColumns } from "@/ui/EqualColumns";
import { Icon } from "@/ui/Icon";
import { StatTile } from "@/ui/StatTile";
import { useTone } from "@/ui/theme/ThemeContext";
import { MAX_CELL_FONT_SCALE, TierGrid, gridStyles } from "./TierGrid";

interface StatusCellProps extends AreaTier {
  status: CourseStatus;
  savedStatus: CourseStatus;
  onSelect: (areaTier: AreaTier) => void;
}

function StatusCell({ area, tier, status, savedStatus, onSelect }: StatusCellProps): ReactNode {
  const { label, tone, icon } = getStatusVisual(status);
  const { background, foreground } = useTone(tone);
  const isChanged = status !== savedStatus;
  return (
    <AppPressable
      label={`${formatAreaAndTier({ area, tier })}: ${label}${isChanged ? `, was ${COURSE_STATUS_LABELS[savedStatus]}` : ""}`}
      onPress={() => onSelect({ area, tier })}
      style={[
        gridStyles.cell,
        {
          backgroundColor: background,
          borderWidth: 2,
          borderColor: isChanged ? foreground : background,
        },
      ]}
    >
      <Icon name={icon} color={foreground} size="sm" />
      <AppText variant="cell" color={foreground} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

function ChangeCounts({ whatIf: { tiers, courses } }: { whatIf: WhatIf }): ReactNode {
  const improvedCount = tiers.filter(isImproved).length;
  const closedCount = tiers.filter(isNewlyBlocked).length;
  const unblockedCount = courses.filter(isUnblocked).length;
  const blockedCount = courses.filter(isNewlyBlocked).length;
  return (
    <EqualColumns minWidth={80}>
      <StatTile
        value={improvedCount}
        label={selectPlural(improvedCount, "tier improves", "tiers improve")}
        tone="green"
      />
      <StatTile
        value={closedCount}
        label={selectPlural(closedCount, "tier closes", "tiers close")}
        tone={closedCount > 0 ? "red" : "grey"}
      />
      {unblockedCount > 0 && (
        <StatTile
          value={unblockedCount}
          label={`${selectPlural(unblockedCount, "course")} unblocked`}
          tone="primary"
        />
      )}
      {blockedCount > 0 && (
        <StatTile
          value={blockedCount}
          label={`${selectPlural(blockedCount, "course")} newly blocked`}
          tone="orange"
        />
      )}
    </EqualColumns>
  );
}

export function TierChangesCard({
  whatIf,
  changeDescription,
}: {
  whatIf: WhatIf;
  changeDescription: string | undefined;
}): ReactNode {
  const plan = usePlan();
  const [selectedTier, setSelectedTier] = useState<AreaTier>();
  const rows = getGatedAreas(plan).map((area) => ({
    area,
    cells: whatIf.tiers
      .filter(({ after }) => after.area === area)
      .map(({ before, after }) => (
        <StatusCell
          key={after.tier}
          area={area}
          tier={after.tier}
          status={after.status}
          savedStatus={before.status}
          onSelect={setSelectedTier}
        />
      )),
  }));

  return (
    <Card title={changeDescription ?? "With your saved subjects"}>
      {changeDescription !== undefined && <ChangeCounts whatIf={whatIf} />}
      <TierGrid rows={rows} highlightedAreas={getTargetAreas(plan)} />
      <AppText variant="caption">
        {changeDescription !== undefined && "Outlined cells differ from your saved subjects. "}Tap a
        cell for the reason.
      </AppText>
      <TierSheet
        areaTier={selectedTier}
        student={whatIf.student}
        onClose={() => setSelectedTier(undefined)}
      />
    </Card>
  );
}
