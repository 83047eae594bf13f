import { addCalendarDays } from "@/model/dates";
import { AREAS, ASSIGNEES, QUESTIONS, TIERS } from "@/model/enums";
import type { Requirement, StudentPlan } from "@/model/plan";
import {
  TODAY,
  buildCourse,
  buildEvidenceItem,
  buildList,
  buildMilestone,
  buildPlan,
  buildSubjects,
  buildTask,
} from "./builders";

const OFFERS = ["A*A*A", "AAB", "BBC", "A*AA", "", "AAA", "A*AAA"];
const REQUIREMENT_LISTS: Requirement[][] = [
  [{ anyOf: ["FURTHER_MATHS"] }],
  [{ anyOf: ["MATHS"], minimumGrade: "A*" }, { anyOf: ["PHYSICS", "CHEMISTRY", "FURTHER_MATHS"] }],
  [],
  [
    { anyOf: ["BIOLOGY", "CHEMISTRY", "PSYCHOLOGY"] },
    { anyOf: ["BIOLOGY", "CHEMISTRY", "PSYCHOLOGY"] },
  ],
];

function getCyclicValue<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) throw new Error("values must not be empty");
  return value;
}

/** At `scale` 1, a plan of the usual size: 5 courses, 30 tasks and 10 evidence items. */
export function buildScaledPlan(scale: number): StudentPlan {
  return buildPlan({
    profile: { board: "PEARSON_IAL", feeStatus: "OVERSEAS" },
    subjects: buildSubjects({ MATHS: "A*", PHYSICS: "B", CHEMISTRY: "B", ECONOMICS: "C" }),
    courses: buildList(5 * scale, (index) =>
      buildCourse({
        name: `University course ${index + 1}`,
        area: getCyclicValue(AREAS, index + 1),
        tier: getCyclicValue(TIERS, Math.floor(index / 2)),
        typicalOffer: getCyclicValue(OFFERS, index),
        requiredSubjects: getCyclicValue(REQUIREMENT_LISTS, index),
        hasEarlyDeadline: index % 5 === 0,
      }),
    ),
    tasks: buildList(30 * scale, (index) =>
      buildTask({
        title: `Task ${index + 1}`,
        dueDate: addCalendarDays(TODAY, ((index * 7) % 45) - 5),
        assignee: getCyclicValue(ASSIGNEES, index),
        status: index % 4 === 3 ? "DONE" : "OPEN",
        linkedRiskId: index % 5 === 4 ? "budget" : undefined,
      }),
    ),
    milestones: buildList(2 * scale, (index) =>
      buildMilestone({
        label: `Milestone ${index + 1}`,
        date: addCalendarDays(TODAY, 20 + index * 9),
      }),
    ),
    evidenceItems: buildList(10 * scale, (index) =>
      buildEvidenceItem({
        title: `Example ${index + 1}`,
        question: getCyclicValue(QUESTIONS, index),
        description: "Designed, built and tested a model bridge. ".repeat(10),
        reflection: "The joints failed before the members. ".repeat(5),
      }),
    ),
  });
}
