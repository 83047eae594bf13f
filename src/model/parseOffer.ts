import { sumValues } from "./collections";
import { GRADES, splitGrades } from "./grades";
import type { Grade } from "./grades";
import { parseTariffOffer } from "./parseTariffOffer";

/** Text that matches the grade patterns without being an A-level grade. */
const NON_GRADE_PATTERNS = [
  /\bA[\s-]?levels?\b/gi,
  /\bBTEC\b[^,;]*?\s[DMP*]{2,6}(?![a-z])/gi,
  /\b(?:[Aa](?:ce|ced|dd)|[Bb](?:ad|ead|ed|ee)|[Cc]ab|[Dd](?:ad|ead|ec|eed)|AEA|BEd|CCEA)\b/g,
];

/** A token of three or four grades: "A*AA". */
const JOINED_GRADES = /^(?:A\*|[A-E]){3,4}$/;
/** A token of one or two grades, which is part of a spaced offer: "A* A A". */
const PARTIAL_GRADES = /^(?:A\*|[A-E]){1,2}$/;

function normalizeOfferText(text: string): string {
  const plainText = text
    .normalize("NFKC")
    .replaceAll(/[\u200B-\u200D\u2060\uFEFF\\]/g, "")
    .replaceAll(/[\u2010-\u2015\u2212]/g, "-")
    // Markdown bold: "**A*AA**".
    .replaceAll(/\*\*(.+?)\*\*(?!\*)/g, "$1")
    .replaceAll(/[∗⁎★☆✱]/g, "*")
    .replaceAll(/(a)(?: \*|[ -]?star\b)/gi, "$1*")
    // A lower-case grade after three upper-case grades is an AS grade: "A*AAa".
    .replaceAll(/\b((?:A\*|[A-E]){3,4})[a-e]\b/g, "$1");
  return NON_GRADE_PATTERNS.reduce(
    (result, pattern) => result.replaceAll(pattern, ";"),
    plainText,
  ).toUpperCase();
}

/** Interprets consecutive partial tokens. `nextToken` is the token that ended the sequence. */
function readSpacedOffers(tokens: string[], nextToken: string): string[] {
  const grades: string[] = tokens.join("").match(/A\*|[A-E]/g) ?? [];
  // In "A A B, A in Maths" the fourth grade is a subject condition.
  if (grades.length === 4 && nextToken === "IN") return [grades.slice(0, 3).join("")];
  if (grades.length === 6) return [grades.slice(0, 3).join(""), grades.slice(3).join("")];
  return [grades.join("")];
}

function findGradeOffers(text: string): Grade[][] {
  const tokens: string[] = text.replaceAll(/\bAND\b/g, ",").match(/[A-Z*\d]+|[;:()]/g) ?? [];
  const candidates: string[] = [];
  let partialTokens: string[] = [];
  for (const token of [...tokens, ";"]) {
    if (PARTIAL_GRADES.test(token)) {
      partialTokens.push(token);
    } else {
      candidates.push(...readSpacedOffers(partialTokens, token), token);
      partialTokens = [];
    }
  }
  return candidates.filter((candidate) => JOINED_GRADES.test(candidate)).map(splitGrades);
}

/** A lower rank is a higher offer. Only the top three grades count. */
function getOfferRank(offer: Grade[]): number {
  return sumValues(offer.slice(0, 3).map((grade) => GRADES.indexOf(grade)));
}

/**
 * Reads a typed or pasted offer as three or four grades, from highest to lowest. A range gives its
 * higher end. Returns null when `text` holds neither grades nor UCAS Tariff points.
 */
export function parseOffer(text: string): Grade[] | null {
  const normalizedText = normalizeOfferText(text);
  const offers = findGradeOffers(normalizedText);
  offers.sort((first, second) => getOfferRank(first) - getOfferRank(second));
  return offers[0] ?? parseTariffOffer(normalizedText);
}
