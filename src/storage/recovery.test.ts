import { buildPlan, buildTask } from "@test/builders";
import { createFakeKeyValueStore, openRepository } from "@test/fakes/keyValueStore";
import { NewerVersionError } from "./PlanRepository";

const PROFILES_KEY = "waypost/v1/profiles";
const TASKS_KEY = "waypost/v1/s1/tasks";
const plan = buildPlan({ tasks: [buildTask()] });

function createStoreWith(overrides: Record<string, string> = {}) {
  return createFakeKeyValueStore({
    [PROFILES_KEY]: JSON.stringify([{ ...plan.profile, storageId: "s1" }]),
    "waypost/v1/s1/subjects": JSON.stringify(plan.subjects),
    [TASKS_KEY]: JSON.stringify(plan.tasks),
    ...overrides,
  });
}

test("a missing key reads as an empty list and is not reported", async () => {
  expect(await openRepository(createStoreWith()).loadData()).toMatchObject({
    plans: [plan],
    damagedEntries: [],
  });
});

test.each(['[{"title":"Bo', "", "null", '{"0":1}'])(
  "corrupt value %j reads as empty and is reported verbatim",
  async (text) => {
    const data = await openRepository(createStoreWith({ [TASKS_KEY]: text })).loadData();

    expect(data).toMatchObject({ plans: [{ tasks: [] }], damagedEntries: [{ text }] });
  },
);

test.each([
  ["an invalid field", { dueDate: "soon" }],
  ["another profile's id", { profileId: "other" }],
])("a record with %s does not discard its neighbours", async (_fault, fields) => {
  const store = createStoreWith({
    [TASKS_KEY]: JSON.stringify([buildTask(fields), ...plan.tasks]),
  });

  expect((await openRepository(store).loadData()).plans).toEqual([plan]);
});

test("damaged text survives a later write and a restart", async () => {
  const store = createStoreWith({ [TASKS_KEY]: "damaged" });
  const repository = openRepository(store);
  await repository.loadData();

  await repository.saveRecords(plan.profile.id, "tasks", plan.tasks);

  expect((await openRepository(store).loadData()).damagedEntries).toMatchObject([
    { text: "damaged" },
  ]);
});

test("a second corruption of a key does not overwrite the first copy", async () => {
  const store = createStoreWith({ [TASKS_KEY]: "first" });
  await openRepository(store).loadData();

  store.values.set(TASKS_KEY, "second");

  expect((await openRepository(store).loadData()).damagedEntries).toMatchObject([
    { text: "first" },
    { text: "second" },
  ]);
});

test("a damaged value is not overwritten when its copy cannot be written", async () => {
  const store = createStoreWith({ [TASKS_KEY]: "damaged" });
  store.injectFault("REJECT");

  await expect(openRepository(store).loadData()).rejects.toThrow("Injected fault");

  expect(store.values.get(TASKS_KEY)).toBe("damaged");
});

test("the records of a corrupt profile list are kept and reported on later launches", async () => {
  const store = createStoreWith({ [PROFILES_KEY]: "[{" });
  await openRepository(store).loadData();

  const { damagedEntries } = await openRepository(store).loadData();

  expect(damagedEntries).toContainEqual({ key: TASKS_KEY, text: JSON.stringify(plan.tasks) });
});

test("corrupt preferences do not affect the plans", async () => {
  expect(
    (await openRepository(createStoreWith({ "waypost/v1/preferences": "{" })).loadData()).plans,
  ).toEqual([plan]);
});

test("a launch removes unreferenced keys and keeps foreign keys", async () => {
  const store = createFakeKeyValueStore({
    "waypost/v1/orphan/tasks": "[]",
    "other-library/key": "1",
  });

  await openRepository(store).loadData();

  expect([...store.values.keys()]).toEqual(["other-library/key"]);
});

test("deleting a profile removes its child keys and their recovery keys", async () => {
  const store = createStoreWith({ [TASKS_KEY]: "damaged" });
  const repository = openRepository(store);
  await repository.loadData();

  await repository.deletePlan(plan.profile.id);

  expect(Object.fromEntries(store.values)).toEqual({ [PROFILES_KEY]: "[]" });
});

test.each(["getAllKeys", "multiGet"])(
  "a failed %s rejects instead of reading as empty",
  async (method) => {
    const store = { ...createStoreWith(), [method]: () => Promise.reject(new Error("I/O error")) };

    await expect(openRepository(store).loadData()).rejects.toThrow("I/O error");
  },
);

test("data of a newer version rejects before any write", async () => {
  const store = createStoreWith({ "waypost/v2/profiles": "[]", [TASKS_KEY]: "damaged" });

  await expect(openRepository(store).loadData()).rejects.toBeInstanceOf(NewerVersionError);

  expect(store.getWriteCount()).toBe(0);
});
