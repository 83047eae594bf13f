import type { ReactNode } from "react";
import { openNewEvidenceForm, openRecordForm } from "@/components/navigation";
import { ruleSet } from "@/data/ruleSet";
import { getEvidenceCoverage } from "@/engine/evidence/coverage";
import { getCourseTrigger } from "@/engine/targets";
import { formatAreaAndTier } from "@/model/labels";
import { PROFILE_TRIGGERS } from "@/model/risk";
import type { Trigger } from "@/model/risk";
import { usePlan } from "@/state/hooks";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { ListRow } from "@/ui/ListRow";
import { ProfileTriggerRow } from "./ProfileTriggerRow";

/** Lists the inputs behind a risk with their current values. Each row opens the form for its input. */
export function TriggersCard({ triggers }: { triggers: Trigger[] }): ReactNode {
  const plan = usePlan();
  const profileTriggers = PROFILE_TRIGGERS.filter((trigger) => triggers.includes(trigger));
  const courses = plan.courses.filter((course) => triggers.includes(getCourseTrigger(course)));
  const coverages = getEvidenceCoverage(plan.evidenceItems, ruleSet).filter(({ question }) =>
    triggers.includes(`evidence:${question}`),
  );

  return (
    <Card title="What triggered this">
      <DividedList>
        {profileTriggers.map((trigger) => (
          <ProfileTriggerRow key={trigger} trigger={trigger} />
        ))}
        {courses.map((course) => (
          <ListRow
            key={course.id}
            title={course.name}
            subtitle={[formatAreaAndTier(course), course.typicalOffer].filter(Boolean).join(", ")}
            onPress={() => openRecordForm("courses", course.id)}
          />
        ))}
        {coverages.map(({ question, items }) => (
          <ListRow
            key={question}
            title={ruleSet.personalStatement.questions[question].title}
            subtitle={`${items.length} of ${ruleSet.evidenceMinimum} examples. Add one.`}
            onPress={() => openNewEvidenceForm(question)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
