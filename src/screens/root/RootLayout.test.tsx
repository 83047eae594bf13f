import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { NewerVersionError } from "@/storage/PlanRepository";
import { buildPlan } from "@test/builders";
import { createMemoryRepository } from "@test/fakes/memoryRepository";
import { renderApp, renderPlan } from "@test/renderApp";
import { advanceTime, pressControl } from "@test/userActions";

test("a failed read shows an error screen, and Retry opens the app", async () => {
  const repository = createMemoryRepository();
  jest.spyOn(repository, "loadData").mockRejectedValueOnce(new Error("I/O error"));
  await renderApp("/", { services: { repository } });
  expect(screen.getByText("Your plans couldn’t be opened")).toBeOnTheScreen();

  await pressControl("Retry");

  expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
});

test("data of a newer version asks for an update", async () => {
  const repository = {
    ...createMemoryRepository(),
    loadData: () => Promise.reject(new NewerVersionError()),
  };

  await renderApp("/", { services: { repository } });

  expect(screen.getByText("Waypost needs updating")).toBeOnTheScreen();
});

test("a render error reaches the root error boundary", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const DatePicker = jest.fn(() => {
    throw new Error("Render failure");
  });

  await renderApp("/task", { plans: [buildPlan()], services: { DatePicker } });

  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

describe("with damaged data", () => {
  const damagedEntries = [{ key: "tasks", text: '[{"title":"Bo' }];

  test.each([
    ["a profile", [buildPlan()]],
    ["no profile", []],
  ])("and %s, the first screen offers to copy it", async (_name, plans) => {
    const { clipboard } = await renderApp("/", { plans, damagedEntries });

    await pressControl("Copy damaged data");

    expect(clipboard.text).toContain('[{"title":"Bo');
  });

  test("a dismissed notice remains only in Settings", async () => {
    await renderApp("/", { plans: [buildPlan()], damagedEntries });

    await pressControl("Dismiss");
    expect(screen.queryByText("Copy damaged data")).toBeNull();

    await pressControl("Settings");
    expect(screen.getByText("Copy damaged data")).toBeOnTheScreen();
  });
});

test.each([
  "/unknown",
  "/course?id=deleted",
  "/task?id=deleted",
  "/milestone?id=deleted",
  "/evidence-item?id=deleted",
  "/subjects/DRAMA",
])("the link %s offers the Dashboard", async (url) => {
  await renderPlan(url);

  await pressControl("Go to the Dashboard");

  expect(screen.getByRole("tab", { name: "Dashboard" })).toBeSelected();
});

test.each(["/tasks", "/settings", "/unknown"])(
  "the link %s opens Create Profile when there is no profile",
  async (url) => {
    await renderApp(url);

    expect(screen.getByText("Whose route is this?")).toBeOnTheScreen();
  },
);

describe("re-evaluation", () => {
  async function renderOnDeadlineEvening() {
    const getCurrentTime = jest.fn(() => new Date("2027-01-13T23:59:00"));
    await renderApp("/", {
      plans: [buildPlan({ profile: { entryYear: 2027 } })],
      services: { getCurrentTime },
    });
    expect(screen.getByText("The UCAS deadline is today")).toBeOnTheScreen();
    getCurrentTime.mockReturnValue(new Date("2027-01-14T00:00:00"));
  }

  test("runs at midnight", async () => {
    await renderOnDeadlineEvening();

    await advanceTime(60_000);

    expect(screen.getByText("The January UCAS deadline has passed")).toBeOnTheScreen();
  });

  test("runs on return to the foreground", async () => {
    const addEventListener = jest.spyOn(AppState, "addEventListener").mockClear();
    await renderOnDeadlineEvening();

    await act(async () => {
      for (const [, listener] of addEventListener.mock.calls) listener("active");
    });

    expect(screen.getByText("The January UCAS deadline has passed")).toBeOnTheScreen();
  });
});
