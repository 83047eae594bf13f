import { buildPlan } from "@test/builders";
import { buildScaledPlan } from "@test/scaledPlan";
import { parseBackup, serializeBackup } from "./backup";
import { duplicatePlan } from "./duplicatePlan";

test("the copy is a valid plan under the new profile id", () => {
  const copy = duplicatePlan(buildScaledPlan(1), "copy", ["Maya"]);

  expect(parseBackup(serializeBackup(copy)).profile.id).toBe("copy");
});

test("takes the first unused copy number", () => {
  expect(duplicatePlan(buildPlan(), "copy", ["Maya", "Maya (2)"]).profile.label).toBe("Maya (3)");
});

test("keeps the label within its length limit", () => {
  const plan = buildPlan({ profile: { label: "🎓".repeat(40) } });

  expect(duplicatePlan(plan, "copy", []).profile.label).toBe(`${"🎓".repeat(36)} (2)`);
});
