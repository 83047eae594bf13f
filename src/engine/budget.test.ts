import { buildCourse } from "@test/builders";
import { evaluateOverrides } from "@test/engineQueries";

test.each([
  ["LAW", "TOP", 52_534],
  ["ECONOMICS", "BROAD", 34_534],
  ["ENGINEERING", "TOP", 59_534],
  ["CS", "SELECTIVE", 49_534],
  ["MEDICINE", "TOP", 79_534],
  ["MEDICINE", "BROAD", 61_534],
] as const)("an overseas year of %s at %s costs %i", (area, tier, expectedGBP) => {
  const { budgetFit } = evaluateOverrides({
    profile: { feeStatus: "OVERSEAS" },
    courses: [buildCourse({ area, tier })],
  });

  expect(budgetFit.totalGBP).toBe(expectedGBP);
});

test("costs the most expensive course", () => {
  const courses = [
    buildCourse({ tier: "BROAD" }),
    buildCourse({ name: "Dearest", tier: "TOP" }),
    buildCourse(),
  ];

  expect(
    evaluateOverrides({ profile: { feeStatus: "OVERSEAS" }, courses }).budgetFit.target.course
      ?.name,
  ).toBe("Dearest");
});

test("costs the target area at SELECTIVE when there is no course", () => {
  expect(
    evaluateOverrides({ profile: { feeStatus: "OVERSEAS", targetArea: "MEDICINE" } }).budgetFit
      .totalGBP,
  ).toBe(71_534);
});
