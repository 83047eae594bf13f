import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/MessageScreen";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { openSubject } from "@/components/navigation";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { RemedyAction } from "@/components/risks/RemedyAction";
import { RiskCard } from "@/components/risks/RiskCard";
import { getSubjectVisual } from "@/components/visuals";
import { isKeySubject } from "@/model/subjects";
import { useEvaluation } from "@/state/hooks";
import { LinkCard } from "@/ui/LinkCard";
import { TriggersCard } from "./TriggersCard";

export function RiskDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const risk = useEvaluation().risks.find((candidate) => candidate.id === id);
  if (!risk) {
    return (
      <MessageScreen
        illustration="summit"
        title="This risk has cleared"
        message="No rule flags it for your current inputs."
        action={{ label: "See current risks", onPress: () => router.dismissTo("/risks") }}
      />
    );
  }

  return (
    <ScreenLayout footer={<RemedyAction risk={risk} />}>
      <RiskCard risk={risk} />
      <TriggersCard triggers={risk.triggers} />
      {risk.relatedSubjects.filter(isKeySubject).map((subject) => {
        const { label, icon, tone } = getSubjectVisual(subject);
        return (
          <LinkCard
            key={subject}
            title={`Why ${label} matters`}
            subtitle="And what you can do about it"
            icon={icon}
            tone={tone}
            onPress={() => openSubject(subject)}
          />
        );
      })}
      {risk.category === "BUDGET" && (
        <LinkCard
          title="What a year costs"
          subtitle="The estimate and its assumptions"
          icon="scale"
          tone="primary"
          onPress={() => router.navigate("/budget")}
        />
      )}
      <OfficialSourcesFooter />
    </ScreenLayout>
  );
}
