import { fireEvent, screen } from "expo-router/testing-library";
import { buildCourse, buildList } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { pressControl, selectOption, typeText } from "@test/userActions";

const FORMS = [
  { url: "/profile/edit", field: "Student", saveLabel: "Save profile" },
  { url: "/course", field: "Name", saveLabel: "Save course" },
  { url: "/task", field: "What needs doing?", saveLabel: "Save task" },
  { url: "/milestone", field: "What is happening?", saveLabel: "Save milestone" },
  { url: "/evidence-item", field: "Title", saveLabel: "Save evidence" },
];

describe.each(FORMS)("the form at $url", ({ url, field, saveLabel }) => {
  test("keeps its input and shows a toast after a failed write", async () => {
    const { repository } = await renderPlan(url);
    await typeText(field, "Typed text");
    repository.failNextWrite();

    await pressControl(saveLabel);

    expect(screen.getByRole("alert")).toHaveTextContent("Not saved — try again");
    expect(screen.getByLabelText(field)).toHaveDisplayValue("Typed text");
  });

  test("saves trimmed text", async () => {
    const { getSavedPlans } = await renderPlan(url);
    await typeText(field, "  <b>50% 数学</b> ");

    await pressControl(saveLabel);

    expect(JSON.stringify(await getSavedPlans())).toContain('"<b>50% 数学</b>"');
  });

  test("refuses overlong text without truncating it", async () => {
    await renderPlan(url);
    await typeText(field, "x".repeat(81));

    await pressControl(saveLabel);

    expect(screen.getByRole("alert")).toHaveTextContent(/over the limit/);
    expect(screen.getByLabelText(field)).toHaveDisplayValue("x".repeat(81));
  });
});

describe("a changed form", () => {
  async function openChangedForm() {
    const app = await renderPlan("/tasks");
    await pressControl("Add a task");
    await typeText("What needs doing?", "Call school");
    return app;
  }

  test("writes once on a double tap", async () => {
    const { repository } = await openChangedForm();
    const saveRecords = jest.spyOn(repository, "saveRecords");

    fireEvent.press(screen.getByRole("button", { name: "Save task" }));
    await pressControl("Save task");

    expect(saveRecords).toHaveBeenCalledTimes(1);
  });

  test("clears the failure toast after a successful retry", async () => {
    const { repository } = await openChangedForm();
    repository.failNextWrite();
    await pressControl("Save task");

    await pressControl("Save task");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("keeps its input when leaving is cancelled", async () => {
    await openChangedForm();

    await pressControl("Back");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("Call school");
  });

  test("reappears with its input when a form above it exits to the Dashboard", async () => {
    await openChangedForm();
    await selectOption("Linked risk", /^Top-selective/);
    await pressControl("Open this risk");
    await pressControl(/^Your subjects/);
    await pressControl("Taking Further Maths", "switch");

    await pressControl("Save profile");

    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("Call school");
  });

  test("leaves without saving when the changes are discarded", async () => {
    await openChangedForm();

    await pressControl("Back");
    await pressControl("Discard changes");

    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  });
});

test("a full list refuses a new record before anything is typed", async () => {
  await renderPlan("/course", { courses: buildList(100, () => buildCourse()) });

  expect(screen.getByText(/at most 100 courses/)).toBeOnTheScreen();
});
