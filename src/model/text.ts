const NUMBER_NAMES = ["no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"];

/** Counts Unicode code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats an integer with thousands separators. */
export function formatNumber(value: number): string {
  return String(value).replaceAll(/\B(?=(\d{3})+$)/g, ",");
}

export function formatMoney(amountGBP: number): string {
  return `£${formatNumber(amountGBP)}`;
}

/** Spells out 0 ("no") to 9 and formats larger integers as digits. */
export function spellNumber(value: number): string {
  return NUMBER_NAMES[value] ?? formatNumber(value);
}

export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats "1 task" or "2,000 tasks". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${selectPlural(count, noun)}`;
}

/** Formats "one course" or "three courses". */
export function spellCount(count: number, noun: string): string {
  return `${spellNumber(count)} ${selectPlural(count, noun)}`;
}

/** Formats "A, B and C". Hermes has no list formatter. */
export function formatList(items: readonly string[], conjunction: "and" | "or" = "and"): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items.at(-1)}`;
}

/** Folds case, Unicode form, apostrophe style and white space, for comparing typed text. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/\s+/g, " ")
    .trim()
    .toLowerCase();
}
