import { screen } from "expo-router/testing-library";
import { serializeBackup } from "@/backup/backup";
import { buildPlan, buildTask } from "@test/builders";
import { renderApp, renderPlan } from "@test/renderApp";
import { pressControl, selectOption, typeText } from "@test/userActions";

const maya = buildPlan({ tasks: [buildTask()] });
const theo = buildPlan({ profile: { id: "theo", label: "Theo", targetArea: "LAW" } });

test("the header's profile button switches to a sibling", async () => {
  await renderApp("/", { plans: [maya, theo] });

  await selectOption("Switch profile", /^Theo/);

  expect(screen.getByText("Law, 2028 entry, AQA")).toBeOnTheScreen();
});

test("saves the appearance", async () => {
  const { repository } = await renderPlan("/settings");

  await pressControl("Dark", "radio");

  expect((await repository.loadData()).preferences.appearance).toBe("DARK");
});

test("shows the disclaimer again", async () => {
  await renderPlan("/settings");

  await pressControl("Show the disclaimer");

  expect(screen.getByText("No promises")).toBeOnTheScreen();
});

test("shows the rules-data version and its admissions cycle", async () => {
  await renderPlan("/settings");

  expect(screen.getByText(/rules data 2027\.1.*describes 2027 entry/)).toBeOnTheScreen();
});

test("a clipboard failure is reported and not confirmed", async () => {
  await renderApp("/settings", {
    plans: [maya],
    services: { copyToClipboard: () => Promise.reject(new Error("Refused")) },
  });

  await pressControl("Export to clipboard");

  expect(screen.getByRole("alert")).toHaveTextContent("Not copied — try again");
});

test("does not export a plan that import would reject", async () => {
  const { clipboard } = await renderPlan("/settings", { subjects: [] });

  await pressControl("Export to clipboard");

  expect(clipboard.text).toBe("");
});

test.each([
  ["May", [maya, theo]],
  [" maya ", [theo]],
])("delete with confirmation text %j", async (text, expectedPlans) => {
  const { getSavedPlans } = await renderApp("/settings", { plans: [maya, theo] });
  await pressControl("Delete Maya’s profile");
  await typeText("Type Maya to confirm", text);

  await pressControl("Delete profile");

  expect(await getSavedPlans()).toEqual(expectedPlans);
});

test("the delete sheet offers an export first", async () => {
  const { clipboard } = await renderApp("/settings", { plans: [maya] });
  await pressControl("Delete Maya’s profile");

  await pressControl("Export a copy first");

  expect(JSON.parse(clipboard.text)).toEqual({ format: "waypost-profile", version: 1, ...maya });
});

test.each([
  ["Replace it", [{ tasks: [] }]],
  ["Keep both", [maya, { profile: { label: "Maya (2)" }, tasks: [] }]],
  ["Close", [maya]],
])("importing an existing profile and choosing %j", async (choice, expectedPlans) => {
  const { getSavedPlans } = await renderApp("/import", { plans: [maya] });
  await typeText("Exported text", serializeBackup({ ...maya, tasks: [] }));
  await pressControl("Import profile");

  await pressControl(choice);

  expect(await getSavedPlans()).toMatchObject(expectedPlans);
});
