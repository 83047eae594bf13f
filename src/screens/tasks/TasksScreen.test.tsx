import { fireEvent, screen } from "expo-router/testing-library";
import { buildList, buildTask } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { advanceTime, pressControl, selectOption, pickDate } from "@test/userActions";

const task = buildTask({ title: "Call school" });

function getTaskRow() {
  return screen.getByRole("button", { name: /^Call school/ });
}

async function swipeTask(direction) {
  fireEvent(getTaskRow(), "swipeableOpen", direction);
  await advanceTime();
}

async function renderTasks(tasks = [task]) {
  const app = await renderPlan("/tasks", { tasks });
  return { ...app, getSavedTasks: async () => (await app.getSavedPlans())[0].tasks };
}

test("groups tasks as Overdue, Next 7 days, Later and Done", async () => {
  await renderTasks([
    buildTask({ status: "DONE" }),
    buildTask({ dueDate: "2027-03-01" }),
    task,
    buildTask({ dueDate: "2027-01-08" }),
  ]);

  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
    "Tasks",
    "Overdue",
    "Next 7 days",
    "Later",
    "Done",
  ]);
});

test("filters by assignee", async () => {
  await renderTasks([task, buildTask({ title: "Pay the fee", assignee: "PARENT" })]);

  await pressControl("Parent", "radio");

  expect(screen.getByRole("checkbox")).toHaveAccessibleName("Pay the fee");
});

test.each([
  ["right", [{ status: "DONE" }]],
  ["left", []],
])("a swipe %s leaves the tasks as %j", async (direction, expected) => {
  const { getSavedTasks } = await renderTasks();

  await swipeTask(direction);

  expect(await getSavedTasks()).toMatchObject(expected);
});

test.each(["right", "left"])("Undo reverses a swipe %s", async (direction) => {
  const { getSavedTasks } = await renderTasks();
  await swipeTask(direction);

  await pressControl("Undo");

  expect(await getSavedTasks()).toEqual([task]);
});

test("a failed Undo can be retried", async () => {
  const { repository, getSavedTasks } = await renderTasks();
  await swipeTask("left");
  repository.failNextWrite();
  await pressControl("Undo");

  await pressControl("Undo");

  expect(await getSavedTasks()).toEqual([task]);
});

test("a failed delete keeps the row and offers no Undo", async () => {
  const { repository } = await renderTasks();
  repository.failNextWrite();

  await swipeTask("left");

  expect(getTaskRow()).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("the delete accessibility action deletes the task", async () => {
  const { getSavedTasks } = await renderTasks();

  fireEvent(getTaskRow(), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await advanceTime();

  expect(await getSavedTasks()).toEqual([]);
});

test("completing a task plays a haptic", async () => {
  const { services } = await renderTasks();

  await pressControl("Call school", "checkbox");

  expect(services.playCompletionHaptic).toHaveBeenCalledTimes(1);
});

test("reopens a done task", async () => {
  const { getSavedTasks } = await renderTasks([
    { ...task, status: "DONE", completedAt: "2027-01-08T10:00:00.000Z" },
  ]);
  await pressControl("Done, 1 task");

  await pressControl("Call school", "checkbox");

  expect(await getSavedTasks()).toEqual([task]);
});

test("a task whose risk has cleared says so, also after an edit", async () => {
  await renderTasks([{ ...task, linkedRuleId: "budget", linkedRiskId: "budget" }]);
  await pressControl(/^Call school/);

  await pressControl("Save task");

  expect(getTaskRow()).toHaveTextContent(/Risk cleared/);
});

test("saves a quick date, an assignee and a linked risk", async () => {
  const { getSavedTasks } = await renderTasks();
  await pressControl(/^Call school/);
  await pressControl("In a week", "radio");
  await pressControl("Parent", "radio");
  await selectOption("Linked risk", /^Top-selective Engineering is blocked/);

  await pressControl("Save task");

  expect(await getSavedTasks()).toEqual([
    {
      ...task,
      dueDate: "2027-01-16",
      assignee: "PARENT",
      linkedRuleId: "target-area",
      linkedRiskId: "target-area",
    },
  ]);
});

test("opens a task's linked risk", async () => {
  await renderTasks([{ ...task, linkedRiskId: "target-area" }]);
  await pressControl(/^Call school/);

  await pressControl("Open this risk");

  expect(screen.getByText("What triggered this")).toBeOnTheScreen();
});

test.each([
  ["2026-01-09", "/tasks"],
  ["2026-01-08", "/task"],
  ["2024-05-01", "/tasks"],
])("saving due date %s on a task due 2024-05-01 ends at %s", async (dueDate, expectedPath) => {
  await renderTasks([{ ...task, dueDate: "2024-05-01" }]);
  await pressControl(/^Call school/);
  await pickDate("Due", dueDate);

  await pressControl("Save task");

  expect(screen).toHavePathname(expectedPath);
});

describe("with 2,000 tasks", () => {
  const tasks = buildList(2000, (index) => buildTask({ title: `Task ${index}` }));

  test("mounts only a window of rows", async () => {
    await renderTasks(tasks);

    expect(screen.getAllByRole("checkbox").length).toBeLessThan(40);
  });

  test("completing one does not re-render another", async () => {
    await renderTasks(tasks);
    // A render gives a host element a new props object.
    const initialProps = screen.getByRole("checkbox", { name: "Task 3" }).props;

    await pressControl("Task 1", "checkbox");

    expect(screen.queryByRole("checkbox", { name: "Task 1" })).toBeNull();
    expect(screen.getByRole("checkbox", { name: "Task 3" }).props === initialProps).toBe(true);
  });
});
