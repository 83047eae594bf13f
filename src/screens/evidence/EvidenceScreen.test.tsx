import { screen } from "expo-router/testing-library";
import { buildEvidenceItem } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { typeText } from "@test/userActions";

test("points out a missing reflection", async () => {
  await renderPlan("/evidence", { evidenceItems: [buildEvidenceItem({ reflection: "" })] });

  expect(
    screen.getByRole("button", { name: /^Bridge project.*Add a reflection$/ }),
  ).toBeOnTheScreen();
});

test("gives prompts for the target area", async () => {
  await renderPlan("/evidence", { profile: { targetArea: "CS" } });

  expect(screen.getByText("An idea in computing that goes beyond writing code.")).toBeOnTheScreen();
});

test("explains the statement's character limits", async () => {
  await renderPlan("/evidence");

  expect(screen.getByText(/4,000 characters.*at least 350/)).toBeOnTheScreen();
});

test("counts an emoji as one character", async () => {
  await renderPlan("/evidence-item");

  await typeText("Reflection", "Fun 🎓");

  expect(screen.getByText("5/500")).toBeOnTheScreen();
});
