import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { OfficialSourcesFooter } from "@/components/OfficialSourcesFooter";
import { decodeSubjectsParam, encodeSubjectsParam } from "@/components/subjects/subjectsParam";
import { ruleSet } from "@/data/ruleSet";
import { describeSubjectChange, evaluateWhatIf } from "@/engine/impact/whatIf";
import { getSubjectRowsError } from "@/model/subjectRows";
import { usePlan, useToday } from "@/state/hooks";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import { EqualColumns } from "@/ui/EqualColumns";
import { CourseChangeList } from "./CourseChangeList";
import { SuggestionCard } from "./SuggestionCard";
import { TierChangesCard } from "./TierChangesCard";
import { TopRiskChange } from "./TopRiskChange";
import { WhatIfSubjects } from "./WhatIfSubjects";

export function WhatIfScreen(): ReactNode {
  const params = useLocalSearchParams<{ subjects?: string }>();
  const plan = usePlan();
  const today = useToday();
  const [rows, setRows] = useState(() => decodeSubjectsParam(params.subjects, plan.subjects));

  const whatIf = evaluateWhatIf(plan, rows, ruleSet, today);
  const changeDescription = describeSubjectChange(plan.subjects, rows);
  const isUnchanged = changeDescription === undefined;
  const error = getSubjectRowsError(rows);

  const footer = (
    <EqualColumns minWidth={100}>
      <Button label="Reset" disabled={isUnchanged} onPress={() => setRows(plan.subjects)} />
      <Button
        label="Use these"
        variant="primary"
        disabled={isUnchanged || error !== undefined}
        onPress={() =>
          router.navigate({
            pathname: "/profile/edit",
            params: { section: "subjects", subjects: encodeSubjectsParam(rows) },
          })
        }
      />
    </EqualColumns>
  );
  return (
    <ScreenLayout footer={footer}>
      <ScreenTitle title="Try other subjects" subtitle="Nothing changes until you save it." />
      <WhatIfSubjects rows={rows} savedRows={plan.subjects} error={error} onChange={setRows} />
      {isUnchanged && <SuggestionCard onApply={setRows} />}
      <TierChangesCard whatIf={whatIf} changeDescription={changeDescription} />
      <Deferred>
        {whatIf.courses.length > 0 && (
          <Card title="Your courses">
            <CourseChangeList changes={whatIf.courses} />
          </Card>
        )}
        <TopRiskChange topRisk={whatIf.topRisk} />
        <OfficialSourcesFooter />
      </Deferred>
    </ScreenLayout>
  );
}
