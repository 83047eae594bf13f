import fc from "fast-check";
import { ruleSet } from "@/data/ruleSet";
import { evaluateWhatIf } from "@/engine/impact/whatIf";
import { createPlanArbitrary, subjectRowsArbitrary } from "@test/arbitraries";
import {
  TODAY,
  buildCourse,
  buildEvidenceItem,
  buildList,
  buildMilestone,
  buildPlan,
  buildTask,
} from "@test/builders";
import { createFakeKeyValueStore, openRepository } from "@test/fakes/keyValueStore";
import { createMemoryRepository } from "@test/fakes/memoryRepository";
import { loadStore } from "@test/fakes/services";

const task = buildTask();
const plan = buildPlan({ tasks: [task, buildTask()] });
const sibling = buildPlan({ profile: { id: "sibling" } });

async function loadFamily() {
  const repository = createMemoryRepository({ plans: [plan, sibling] });
  return { repository, ...(await loadStore(repository)) };
}

test("re-runs the engine after a save", async () => {
  const { actions, getState } = await loadFamily();

  await actions.saveRecord("courses", buildCourse({ tier: "TOP" }));

  expect(getState().active?.evaluation.risks[0]?.ruleId).toBe("required-subject");
});

test("a failed write leaves the state unchanged and does not block the next write", async () => {
  const { repository, actions, getState } = await loadFamily();
  repository.failNextWrite();

  await Promise.allSettled(
    ["Lost", "Saved"].map((name) => actions.saveRecord("courses", buildCourse({ name }))),
  );

  expect(getState().active?.plan.courses).toMatchObject([{ name: "Saved" }]);
});

test("100 overlapping saves all survive a restart, in order", async () => {
  const store = createFakeKeyValueStore();
  const { actions } = await loadStore(openRepository(store));
  await actions.importPlan(buildPlan());
  const tasks = buildList(100, () => buildTask());

  await Promise.all(tasks.map((newTask) => actions.saveRecord("tasks", newTask)));

  expect((await openRepository(store).loadData()).plans[0]?.tasks).toEqual(tasks);
});

test("a save that overlaps a profile switch goes to its own profile", async () => {
  const { actions, getState } = await loadFamily();

  await Promise.all([
    actions.updatePreferences({ activeProfileId: "sibling" }),
    actions.saveRecord("courses", buildCourse()),
  ]);

  expect(getState().plans.map(({ courses }) => courses.length)).toEqual([1, 0]);
});

test("Undo after a profile switch restores the record at its index in its own profile", async () => {
  const { actions, getState } = await loadFamily();
  const restoreRecord = await actions.deleteRecord("tasks", task);
  await actions.updatePreferences({ activeProfileId: "sibling" });

  await restoreRecord();

  expect(getState().plans).toEqual([plan, sibling]);
});

test("two overlapping requests for a remedy add one task", async () => {
  const { actions, getState } = await loadStore(createMemoryRepository({ plans: [sibling] }));
  const [risk] = getState().active.evaluation.risks;

  await Promise.all([
    actions.addRemedyTask("sibling", risk),
    actions.addRemedyTask("sibling", risk),
  ]);

  expect(getState().active?.plan.tasks).toMatchObject([
    { dueDate: "2027-01-12", assignee: "STUDENT" },
  ]);
});

test("deleting the active profile activates a sibling", async () => {
  const { actions, getState } = await loadFamily();

  await actions.deleteProfile(plan.profile.id);

  expect(getState().active?.plan).toEqual(sibling);
});

test("refuses an eleventh profile", async () => {
  const { actions } = await loadStore(
    createMemoryRepository({
      plans: buildList(10, (index) => buildPlan({ profile: { id: `p${index}` } })),
    }),
  );

  await expect(actions.importPlan(sibling)).rejects.toThrow("at most 10 profiles");
});

test.each([
  ["courses", 100, buildCourse],
  ["tasks", 2000, buildTask],
  ["milestones", 200, buildMilestone],
  ["evidenceItems", 300, buildEvidenceItem],
] as const)("accepts %s up to %i and refuses the next", async (recordType, limit, buildRecord) => {
  const { actions } = await loadStore(
    createMemoryRepository({
      plans: [buildPlan({ [recordType]: buildList(limit - 1, () => buildRecord()) })],
    }),
  );
  await actions.saveRecord(recordType, buildRecord());

  await expect(actions.saveRecord(recordType, buildRecord())).rejects.toThrow(
    "A profile holds at most",
  );
});

test("the what-if's course statuses equal the engine's after saving the same subjects", async () => {
  await fc.assert(
    fc.asyncProperty(createPlanArbitrary(), subjectRowsArbitrary, async (savedPlan, rows) => {
      const whatIf = evaluateWhatIf(savedPlan, rows, ruleSet, TODAY);
      const { actions, getState } = await loadStore(createMemoryRepository({ plans: [savedPlan] }));

      await actions.updateProfile(savedPlan.profile.id, { ...savedPlan.profile, subjects: rows });

      expect(whatIf.courses.map(({ after }) => after.status)).toEqual(
        getState().active?.evaluation.courseAssessments.map(({ status }) => status),
      );
    }),
  );
});
