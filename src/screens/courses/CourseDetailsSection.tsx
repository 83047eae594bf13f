import type { ReactNode } from "react";
import { CountedTextField } from "@/components/forms/CountedTextField";
import { useField } from "@/components/forms/useField";
import { isEarlyDeadlineArea } from "@/engine/calendar/applicationDates";
import { AREAS, TIERS } from "@/model/enums";
import type { Tier } from "@/model/enums";
import { AREA_LABELS, TIER_LABELS } from "@/model/labels";
import { MAX_TITLE_LENGTH } from "@/model/limits";
import { parseOffer } from "@/model/parseOffer";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import { SelectField } from "@/ui/fields/Select";
import { SwitchField } from "@/ui/fields/SwitchField";
import { TextField } from "@/ui/fields/TextField";
import { RowContent } from "@/ui/ListRow";
import { createOptions } from "@/ui/options";
import type { CourseControl } from "./courseFormSchema";

const TIER_HINTS: Record<Tier, string> = {
  TOP: "Offers of about A*AA or more, often with a test.",
  SELECTIVE: "Offers from about ABB to A*AA.",
  BROAD: "Offers of about BBB or less, often in points.",
};

export function CourseDetailsSection({ control }: { control: CourseControl }): ReactNode {
  const name = useField(control, "name");
  const area = useField(control, "area");
  const tier = useField(control, "tier");
  const typicalOffer = useField(control, "typicalOffer");
  const hasEarlyDeadline = useField(control, "hasEarlyDeadline");
  const offer = parseOffer(typicalOffer.value);

  return (
    <Card>
      <CountedTextField
        {...name}
        label="Name"
        placeholder="University and course"
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
      />
      <SelectField {...area} label="Subject area" options={createOptions(AREAS, AREA_LABELS)} />
      <SegmentedField
        {...tier}
        label="Tier"
        options={createOptions(TIERS, TIER_LABELS)}
        hint={TIER_HINTS[tier.value]}
      />
      <TextField
        {...typicalOffer}
        label="Typical offer"
        placeholder="For example, A*AA"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={
          offer ? `Read as ${offer.join("")}` : "Optional. Type or paste grades or UCAS points."
        }
      />
      <Divider />
      {isEarlyDeadlineArea(area.value) ? (
        <RowContent
          title="Early UCAS deadline"
          subtitle={`${AREA_LABELS[area.value]} applications close in October.`}
        />
      ) : (
        <SwitchField
          {...hasEarlyDeadline}
          label="Oxford, Cambridge, dentistry or vet"
          hint="These close early, in October."
        />
      )}
    </Card>
  );
}
