import { router } from "expo-router";
import type { ReactNode } from "react";
import { encodeSubjectsParam } from "@/components/subjects/subjectsParam";
import { ruleSet } from "@/data/ruleSet";
import { groupTierChanges } from "@/engine/impact/compareSubjects";
import type { SubjectImpact } from "@/engine/impact/subjectImpact";
import { evaluateSubjectToggle } from "@/engine/impact/toggleSubject";
import { formatAreaTiers } from "@/engine/wording/targetPhrases";
import { capitalizeText } from "@/model/text";
import { usePlan } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { CourseChangeList } from "./CourseChangeList";
import { StatusChangeRow } from "./StatusChangeRow";

export function ToggleEffectCard({ impact }: { impact: SubjectImpact }): ReactNode {
  const { rows, courses, tiers, notes } = evaluateSubjectToggle(impact, usePlan(), ruleSet);
  return (
    <Card title={impact.enrolment === "TAKING" ? "If you dropped it" : "If you added it"}>
      {notes.length > 0 && <AppText variant="secondary">{notes.join(" ")}</AppText>}
      <DividedList>
        {courses.length > 0 && <CourseChangeList changes={courses} />}
        {groupTierChanges(tiers, impact.targetAreas).map((transition) => {
          const name = `${capitalizeText(formatAreaTiers(transition.tiers))} courses`;
          return (
            <StatusChangeRow
              key={name}
              name={name}
              before={transition.before}
              after={transition.after}
            />
          );
        })}
      </DividedList>
      <Button
        label="Try it with my subjects"
        icon="arrow-left-right"
        variant="tonal"
        onPress={() =>
          router.navigate({
            pathname: "/subjects/what-if",
            params: { subjects: encodeSubjectsParam(rows) },
          })
        }
      />
    </Card>
  );
}
