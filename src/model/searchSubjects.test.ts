import { searchSubjects } from "./searchSubjects";

test.each([
  [" CHEM ", ["CHEMISTRY"]],
  ["mathematics", ["MATHS", "FURTHER_MATHS"]],
  ["further math", ["FURTHER_MATHS"]],
  ["art & design", ["ART_DESIGN"]],
  ["computing", ["COMPUTER_SCIENCE"]],
  ["klingon", []],
])("query %j matches %j", (query, expected) => {
  expect(searchSubjects(query)).toEqual(expected);
});
