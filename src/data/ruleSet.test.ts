import * as v from "valibot";
import { ruleSet } from "@/data/ruleSet";
import { AREAS } from "@/model/enums";
import { ruleSetSchema } from "@/model/ruleSet/schema";
import { KEY_SUBJECTS } from "@/model/subjects";

test.each(AREAS)("%s has exactly one gate for each tier", (area) => {
  expect(
    ruleSet.subjectGates.filter((gate) => gate.area === area).map((gate) => gate.tier),
  ).toEqual(["TOP", "SELECTIVE", "BROAD"]);
});

test("a grade's index in gradeOrder is its points", () => {
  expect(ruleSet.gradeOrder).toEqual(["U", "E", "D", "C", "B", "A", "A*"]);
});

test.each(KEY_SUBJECTS)("%s has a rationale for every area whose gates name it", (subject) => {
  const gates = ruleSet.subjectGates.filter(
    (gate) =>
      gate.preferred.includes(subject) ||
      gate.required.some(({ anyOf }) => anyOf.includes(subject)),
  );

  expect(ruleSet.subjectGuidance[subject].rationales.map(({ area }) => area)).toEqual(
    expect.arrayContaining(gates.map(({ area }) => area)),
  );
});

test("the schema rejects probability wording", () => {
  expect(() =>
    v.parse(ruleSetSchema, { ...ruleSet, budgetAssumptions: [{ text: "A good chance" }] }),
  ).toThrow("must not contain");
});
