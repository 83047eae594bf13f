import AsyncStorage from "@react-native-async-storage/async-storage";
import { DEFAULT_PREFERENCES } from "@/model/preferences";
import { buildCourse, buildPlan, buildSubjects, buildTask } from "@test/builders";
import { openRepository } from "@test/fakes/keyValueStore";
import { createMemoryRepository } from "@test/fakes/memoryRepository";

const plan = buildPlan({ courses: [buildCourse()], tasks: [buildTask()] });
const sibling = buildPlan({ profile: { id: "sibling" }, tasks: [buildTask()] });

function createAsyncStorageRepository() {
  return {
    ...openRepository(AsyncStorage),
    failNextWrite: () =>
      jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("Disk full")),
  };
}

beforeEach(() => AsyncStorage.clear());

describe.each([
  ["AsyncStorage", createAsyncStorageRepository],
  ["in-memory", () => createMemoryRepository()],
])("the %s repository", (_name, createRepository) => {
  async function createRepositoryWithPlans() {
    const repository = createRepository();
    await repository.loadData();
    await repository.savePlan(plan);
    await repository.savePlan(sibling);
    return repository;
  }

  const subjects = buildSubjects(["LAW", "HISTORY", "DRAMA"]);
  const profile = { ...plan.profile, label: "Renamed" };
  const preferences = { ...DEFAULT_PREFERENCES, appearance: "DARK" };
  const writes = [
    {
      name: "savePlan",
      write: (repository) => repository.savePlan({ ...plan, courses: [] }),
      expected: { plans: [{ ...plan, courses: [] }, sibling] },
    },
    {
      name: "saveProfile",
      write: (repository) => repository.saveProfile(profile, subjects),
      expected: { plans: [{ ...plan, profile, subjects }, sibling] },
    },
    {
      name: "saveRecords",
      write: (repository) => repository.saveRecords(profile.id, "tasks", []),
      expected: { plans: [{ ...plan, tasks: [] }, sibling] },
    },
    {
      name: "deletePlan",
      write: (repository) => repository.deletePlan(profile.id),
      expected: { plans: [sibling] },
    },
    {
      name: "savePreferences",
      write: (repository) => repository.savePreferences(preferences),
      expected: { preferences },
    },
  ];

  test("starts empty", async () => {
    expect(await createRepository().loadData()).toEqual({
      plans: [],
      preferences: DEFAULT_PREFERENCES,
      damagedEntries: [],
    });
  });

  test.each(writes)("$name changes only its own data", async ({ write, expected }) => {
    const repository = await createRepositoryWithPlans();

    await write(repository);

    expect(await repository.loadData()).toMatchObject(expected);
  });

  test.each(writes)("a failed $name rejects and changes nothing", async ({ write }) => {
    const repository = await createRepositoryWithPlans();
    repository.failNextWrite();

    await expect(write(repository)).rejects.toBeInstanceOf(Error);

    expect(await repository.loadData()).toEqual({
      plans: [plan, sibling],
      preferences: DEFAULT_PREFERENCES,
      damagedEntries: [],
    });
  });

  test("rejects records for an unknown profile", async () => {
    const repository = await createRepositoryWithPlans();

    await expect(repository.saveRecords("unknown", "tasks", [])).rejects.toThrow(
      "profileId=unknown",
    );
  });
});
