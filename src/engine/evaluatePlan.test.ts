import fc from "fast-check";
import { ruleSet } from "@/data/ruleSet";
import { GRADES } from "@/model/grades";
import { hasSubject } from "@/model/subjects";
import { createPlanArbitrary, dateArbitrary, subjectRowsArbitrary } from "@test/arbitraries";
import { TODAY } from "@test/builders";
import { evaluatePlan } from "./evaluatePlan";
import {
  compareOutcomes,
  getSubjectOutcome,
  isChanged,
  isImproved,
} from "./impact/compareSubjects";

const planArbitrary = createPlanArbitrary();

function getStatusesById(plan) {
  const { courseAssessments } = evaluatePlan(plan, ruleSet, TODAY);
  return Object.fromEntries(courseAssessments.map(({ courseId, status }) => [courseId, status]));
}

/** Returns 2 for HIGH, 1 for MEDIUM and 0 for no risk. */
function getGradeRiskLevel(plan, courseId) {
  const riskIds = [`grade-gap:${courseId}`, `grade-minimum:${courseId}`];
  const topRisk = evaluatePlan(plan, ruleSet, TODAY).risks.find((risk) =>
    riskIds.includes(risk.id),
  );
  return [undefined, "MEDIUM", "HIGH"].indexOf(topRisk?.severity);
}

function assertForEveryRisk(assertRisk) {
  fc.assert(
    fc.property(planArbitrary, dateArbitrary, (plan, today) => {
      for (const risk of evaluatePlan(plan, ruleSet, today).risks) assertRisk(risk);
    }),
  );
}

test("course order does not change statuses", () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      expect(getStatusesById({ ...plan, courses: [...plan.courses].reverse() })).toEqual(
        getStatusesById(plan),
      );
    }),
  );
});

test("adding a subject never worsens a tier's gate status", () => {
  fc.assert(
    fc.property(planArbitrary, subjectRowsArbitrary, (plan, [newRow]) => {
      fc.pre(!hasSubject(plan.subjects, newRow.subject));

      const { tiers } = compareOutcomes(
        getSubjectOutcome(plan.subjects, plan, ruleSet),
        getSubjectOutcome([...plan.subjects, newRow], plan, ruleSet),
      );

      expect(tiers.filter((change) => isChanged(change) && !isImproved(change))).toEqual([]);
    }),
  );
});

test("raising a known predicted grade never raises a course's highest grade severity", () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const [choice, ...otherChoices] = plan.subjects;
      const higherGrade = GRADES[GRADES.indexOf(choice.predictedGrade) - 1];
      fc.pre(higherGrade !== undefined);
      const improvedPlan = {
        ...plan,
        subjects: [{ ...choice, predictedGrade: higherGrade }, ...otherChoices],
      };

      for (const { id } of plan.courses) {
        expect(getGradeRiskLevel(improvedPlan, id)).toBeLessThanOrEqual(
          getGradeRiskLevel(plan, id),
        );
      }
    }),
  );
});

test("every risk has a unique id", () => {
  fc.assert(
    fc.property(planArbitrary, dateArbitrary, (plan, today) => {
      const ids = evaluatePlan(plan, ruleSet, today).risks.map((risk) => risk.id);

      expect(ids).toEqual([...new Set(ids)]);
    }),
  );
});

test("no rule is skipped for empty text", () => {
  fc.assert(
    fc.property(planArbitrary, dateArbitrary, (plan, today) => {
      expect(evaluatePlan(plan, ruleSet, today).skippedRiskIds).toEqual([]);
    }),
  );
});

test("risk text is non-empty and has no probability wording or formatting artefact", () => {
  assertForEveryRisk(({ title, cause, impact, remedy, taskTitle }) => {
    expect([title, cause, impact, remedy, taskTitle].join("\n")).not.toMatch(
      /^$|%|chance|undefined|\bNaN| {2}| [.,]|^ /im,
    );
  });
});

test("cause, impact and remedy have at most two sentences each", () => {
  assertForEveryRisk(({ cause, impact, remedy }) => {
    expect([cause, impact, remedy].filter((text) => text.split(". ").length > 2)).toEqual([]);
  });
});

test("a task title has at most 80 characters", () => {
  assertForEveryRisk(({ taskTitle }) => expect(taskTitle.length).toBeLessThanOrEqual(80));
});

test("evaluation does not modify the plan", () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const serializedPlan = JSON.stringify(plan);

      evaluatePlan(plan, ruleSet, TODAY);

      expect(JSON.stringify(plan)).toBe(serializedPlan);
    }),
  );
});
