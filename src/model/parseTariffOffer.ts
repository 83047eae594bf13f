import { splitGrades } from "./grades";
import type { Grade } from "./grades";

/** The most even three grades for each Tariff total, from `MIN_POINTS` in steps of `POINTS_STEP`. */
const TARIFF_OFFERS = "EEE DEE DDE DDD CDD CCD CCC BCC BBC BBB ABB AAB AAA A*AA A*A*A A*A*A*".split(
  " ",
);
const MIN_POINTS = 48;
const POINTS_STEP = 8;

const POINTS_RANGE = String.raw`\b(\d{2,3})(?:\s*(?:-|/|TO|OR)\s*(\d{2,3}))?(?!\d)`;
const TARIFF_PATTERNS = [
  String.raw`${POINTS_RANGE}\+?\s*(?:UCAS|TARIFF|POINTS?|PTS)`,
  String.raw`(?:UCAS|TARIFF|POINTS)[\s:]*${POINTS_RANGE}`,
  String.raw`^\s*${POINTS_RANGE}\s*$`,
].map((source) => new RegExp(source, "g"));

/** Converts the UCAS Tariff points in upper-case `text` to three grades, rounding up. */
export function parseTariffOffer(text: string): Grade[] | null {
  const matches = TARIFF_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  const points = Math.max(...matches.flatMap((match) => [Number(match[1]), Number(match[2] ?? 0)]));
  if (points < MIN_POINTS) return null;

  const offer = TARIFF_OFFERS[Math.ceil((points - MIN_POINTS) / POINTS_STEP)];
  return offer === undefined ? null : splitGrades(offer);
}
