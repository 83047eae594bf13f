import {
  buildCourse,
  buildEvidenceItem,
  buildList,
  buildMilestone,
  buildPlan,
  buildSubjects,
  buildTask,
} from "@test/builders";
import { createFakeKeyValueStore, openRepository } from "@test/fakes/keyValueStore";
import { loadStore } from "@test/fakes/services";

const records = {
  courses: [buildCourse()],
  tasks: [buildTask()],
  milestones: [buildMilestone()],
  evidenceItems: [buildEvidenceItem()],
};
const plan = buildPlan(records);
const sibling = buildPlan({ ...records, profile: { id: "sibling" } });
const profileInput = {
  ...plan.profile,
  label: "Edited",
  subjects: buildSubjects(["MATHS", "FURTHER_MATHS", "LAW"]),
};
const newTask = buildTask();

const editProfile = {
  name: "profile edit",
  run: (actions) => actions.updateProfile(plan.profile.id, profileInput),
};
const ATOMIC_OPERATIONS = [
  { name: "create", run: (actions) => actions.createProfile(profileInput) },
  { name: "record edit", run: (actions) => actions.saveRecord("tasks", newTask) },
  {
    name: "import",
    run: (actions) =>
      actions.importPlan(
        buildPlan({ ...records, profile: { id: "imported" }, subjects: plan.subjects }),
      ),
  },
  { name: "import as copy", run: (actions) => actions.importPlanAsCopy(plan) },
  {
    name: "replace",
    run: (actions) =>
      actions.importPlan(buildPlan({ subjects: profileInput.subjects, tasks: [newTask] })),
  },
  { name: "delete", run: (actions) => actions.deleteProfile(plan.profile.id) },
];

/** Runs `operation` with an optional fault, and returns the plans that the next launch reads. */
async function runAndRestart(operation, fault?) {
  const store = createFakeKeyValueStore();
  const { actions } = await loadStore(openRepository(store));
  await actions.importPlan(plan);
  await actions.importPlan(sibling);

  const initialWriteCount = store.getWriteCount();
  if (fault) store.injectFault(fault.mode, fault.offset);
  const [{ status }] = await Promise.allSettled([operation.run(actions)]);

  const { plans, damagedEntries } = await openRepository(
    createFakeKeyValueStore(Object.fromEntries(store.values)),
  ).loadData();
  return {
    status,
    writeCount: store.getWriteCount() - initialWriteCount,
    data: { plans, damagedEntries },
  };
}

/** Returns the fault-free result, and one result for a fault at each of its key writes. */
async function runWithEveryFault(operation, mode) {
  const { writeCount, data: completeData } = await runAndRestart(operation);
  const results = await Promise.all(
    buildList(writeCount, (offset) => runAndRestart(operation, { mode, offset })),
  );
  return { completeData, results };
}

const initialData = { plans: [plan, sibling], damagedEntries: [] };

describe.each([
  ["REJECT", [...ATOMIC_OPERATIONS, editProfile]],
  ["REJECT_AFTER_WRITE", [...ATOMIC_OPERATIONS, editProfile]],
  ["TERMINATE", ATOMIC_OPERATIONS],
])("with fault %s at each key write", (mode, operations) => {
  test.each(operations)(
    "$name is complete if it resolved, and changed nothing if it rejected",
    async (operation) => {
      const { completeData, results } = await runWithEveryFault(operation, mode);

      expect(results[0]?.status).toBe("rejected");
      for (const { status, data } of results) {
        expect(data).toEqual(status === "fulfilled" ? completeData : initialData);
      }
    },
  );
});

test("termination between the two keys of a profile edit leaves a consistent plan", async () => {
  const { data } = await runAndRestart(editProfile, { mode: "TERMINATE", offset: 1 });

  expect(data).toMatchObject({
    plans: [
      {
        profile: { label: "Maya", takesFurtherMaths: true },
        subjects: { length: 3 },
        tasks: plan.tasks,
      },
      sibling,
    ],
    damagedEntries: [],
  });
});
