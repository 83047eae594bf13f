import { normalizeText } from "./text";

const UNIT_PATTERN = /£|gbp|pounds?|(?:a |per |each |\/ ?)(?:year|yr|annum)|p\.?a\.?$/g;
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:[, ']\d{3})+)(\.\d{1,2})? ?(k)?$/;

/** Reads a typed amount as whole pounds. Returns null for other text and for ambiguous "25.000". */
export function parseBudget(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(normalizeText(text).replaceAll(UNIT_PATTERN, "").trim());
  if (!match) return null;

  const [, integerPart = "", fractionPart = "", thousandsSuffix] = match;
  const amount = Number(integerPart.replaceAll(/\D/g, "") + fractionPart);
  return Math.round(thousandsSuffix ? amount * 1000 : amount);
}
