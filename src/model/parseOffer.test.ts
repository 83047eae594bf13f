import offerSpellings from "@test/fixtures/offers.json";
import { parseOffer } from "./parseOffer";

function readOffer(text: string) {
  return parseOffer(text)?.join("") ?? null;
}

test.each(offerSpellings)("reads $text as $expected", ({ text, expected }) => {
  expect(readOffer(text)).toBe(expected);
});

test.each([
  ["  A*AA\n", "A*AA"],
  ["Ａ＊ＡＡ", "A*AA"],
  ["A∗AA", "A*AA"],
  ["A\\*AA", "A*AA"],
  ["A * A A", "A*AA"],
  ["A star A A", "A*AA"],
  ["A*\u00A0AA", "A*AA"],
  ["AAA*", "A*AA"],
  ["A-A-B", "AAB"],
  ["A/A/B", "AAB"],
  ["A, A and B", "AAB"],
  ["baa", "AAB"],
  ["Aaab", "AAAB"],
  ["AAAb", "AAA"],
  ["A*A*A*A*", "A*A*A*A*"],
  ["ABB to AAB", "AAB"],
  ["A A B - A A A", "AAA"],
  ["A A B, A in Maths", "AAB"],
  ["Typical offer: AAB (contextual BBB).", "AAB"],
  ["A-levels AAB", "AAB"],
  ["Three A levels at ABB", "ABB"],
  ["CCC plus a pass in the AEA", "CCC"],
  ["A level BCC or BTEC DDM", "BCC"],
  ["112-128 points", "ABB"],
  ["UCAS points: 96", "CCC"],
  ["136", "AAB"],
  ["115 pts", "BBB"],
  ["168 points", "A*A*A*"],
  ["48 points", "EEE"],
  ["BBB or 136 points", "BBB"],
  ["IB 32 points or 128 UCAS points", "ABB"],
  ["**AAA**", "AAA"],
])("reads %j as %s", (text, expected) => {
  expect(readOffer(text)).toBe(expected);
});

test.each([
  "",
  "AB",
  "AAAAA",
  "B*BB",
  "AAF",
  "AAU",
  "bad grades",
  "add later",
  "BTEC DDD",
  "38 points",
  "169 points",
  "1200 points",
])("rejects %j", (text) => {
  expect(parseOffer(text)).toBeNull();
});
