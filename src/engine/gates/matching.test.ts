import { findMaximumMatching } from "./matching";

function canMatch(options: string[], value: string) {
  return options.includes(value);
}

test("reassigns an earlier item to make room for a later one", () => {
  const matching = findMaximumMatching([["a", "b"], ["b", "c"], ["a"]], ["a", "b", "c"], canMatch);

  expect(Object.fromEntries(matching)).toEqual({ a: ["a"], b: ["a", "b"], c: ["b", "c"] });
});

test("gives priority to the earlier item when only one can be matched", () => {
  expect(
    Object.fromEntries(findMaximumMatching([["a"], ["a", "b"]], ["a", "c"], canMatch)),
  ).toEqual({ a: ["a"] });
});
