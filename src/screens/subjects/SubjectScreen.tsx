import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { getSubjectVisual } from "@/components/visuals";
import { ruleSet } from "@/data/ruleSet";
import { getSubjectGuidance } from "@/engine/impact/subjectGuidance";
import { getSubjectImpact } from "@/engine/impact/subjectImpact";
import { getVerdict } from "@/engine/impact/verdict";
import { isKeySubject } from "@/model/subjects";
import { usePlan, useToday } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import { DividedList } from "@/ui/Divider";
import { Row } from "@/ui/Flex";
import { RowContent } from "@/ui/ListRow";
import { useTheme } from "@/ui/theme/ThemeContext";
import { Tile } from "@/ui/Tile";
import { AlternativesCard } from "./AlternativesCard";
import { DemandCard } from "./DemandCard";
import { ENROLMENT_BADGES } from "./enrolmentBadges";
import { RationaleCard } from "./RationaleCard";
import { ToggleEffectCard } from "./ToggleEffectCard";

export function SubjectScreen(): ReactNode {
  const { subject } = useLocalSearchParams();
  const { tones } = useTheme();
  const plan = usePlan();
  const today = useToday();
  if (!isKeySubject(subject)) return <NotFoundScreen />;

  const impact = getSubjectImpact(subject, plan, ruleSet);
  const guidance = getSubjectGuidance(impact, plan.profile, ruleSet, today);
  const { label, tone, icon } = getSubjectVisual(subject);
  return (
    <ScreenLayout>
      <Card tone={tone}>
        <Row isSpaceBetween>
          <Tile tone={tone} icon={icon} fill="surface" />
          <Badge {...ENROLMENT_BADGES[impact.enrolment]} tone={tone} fill="surface" />
        </Row>
        <AppText variant="title" color={tones[tone].foreground}>
          {label}
        </AppText>
        <AppText color={tones[tone].foreground}>
          {getVerdict(impact, plan.courses.length).sentence}
        </AppText>
      </Card>
      <ToggleEffectCard impact={impact} />
      <Deferred>
        <DemandCard impact={impact} tone={tone} />
        {guidance.rationales.map((rationale) => (
          <RationaleCard key={rationale.area} rationale={rationale} tone={tone} />
        ))}
        {guidance.alternatives.length > 0 && <AlternativesCard guidance={guidance} tone={tone} />}
        {guidance.caveats.length > 0 && (
          <Card title="Worth knowing">
            <DividedList>
              {guidance.caveats.map(({ title, body }) => (
                <RowContent key={title} title={title} subtitle={body} />
              ))}
            </DividedList>
          </Card>
        )}
        <OfficialSourcesFooter />
      </Deferred>
    </ScreenLayout>
  );
}
