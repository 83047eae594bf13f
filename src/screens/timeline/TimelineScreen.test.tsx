import { screen } from "expo-router/testing-library";
import { buildMilestone } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { pressControl, pickDate } from "@test/userActions";

test("labels every milestone as indicative", async () => {
  await renderPlan("/timeline", { profile: { entryYear: 2027 } });

  expect(screen.getAllByText("indicative — confirm with board/centre")).toHaveLength(
    screen.getAllByText(/^(UCAS|Exam|Results)$/).length,
  );
});

test("collapses past milestones until they are requested", async () => {
  await renderPlan("/timeline", { profile: { entryYear: 2027 } });
  expect(screen.queryByText("UCAS submission opens")).toBeNull();

  await pressControl("Show 1 past");

  expect(screen.getByText("UCAS submission opens")).toBeOnTheScreen();
});

test("marks an exam session that is in progress", async () => {
  await renderPlan("/timeline", { profile: { board: "PEARSON_IAL" } });

  expect(screen.getByText("In progress")).toBeOnTheScreen();
});

test("shows the archive banner once the entry year has passed", async () => {
  await renderPlan("/timeline", { profile: { entryYear: 2026 } });

  expect(screen.getByText("Archive: 2026 entry has passed")).toBeOnTheScreen();
});

test("moves a custom milestone to its edited date", async () => {
  await renderPlan("/timeline", { milestones: [buildMilestone()] });
  await pressControl(/^Edit Mock exams/);
  await pickDate("Date", "2027-01-12");

  await pressControl("Save milestone");

  expect(screen.getByRole("button", { name: /^Edit Mock exams/ })).toHaveTextContent(/In 3 days/);
});

test("deletes a custom milestone", async () => {
  await renderPlan("/timeline", { milestones: [buildMilestone()] });
  await pressControl(/^Edit Mock exams/);

  await pressControl("Delete milestone");

  expect(screen.queryByText("Mock exams")).toBeNull();
});
