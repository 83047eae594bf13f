import { parseBudget } from "./parseBudget";

test.each([
  "25000",
  "25,000",
  "£25,000",
  "25 000",
  "25\u202F000",
  "25k",
  " £ 25K ",
  "25,000.00",
  "２５０００",
  "GBP 25000",
  "£25k a year",
])("reads %j as 25000", (text) => {
  expect(parseBudget(text)).toBe(25_000);
});

test("reads a decimal number of thousands", () => {
  expect(parseBudget("27.5k")).toBe(27_500);
});

test.each(["", "lots", "-25000", "25.000", "25,00", "$25,000", "20-30k", "1e5"])(
  "rejects %j",
  (text) => {
    expect(parseBudget(text)).toBeNull();
  },
);
