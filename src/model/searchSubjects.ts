import { SUBJECTS, SUBJECT_LABELS } from "./subjects";
import type { Subject } from "./subjects";
import { normalizeText } from "./text";

const SEARCH_ALIASES: Partial<Record<Subject, string>> = {
  MATHS: "mathematics",
  FURTHER_MATHS: "mathematics fm",
  BUSINESS: "studies",
  CHINESE: "mandarin",
  CLASSICAL_CIVILISATION: "classics",
  COMPUTER_SCIENCE: "computing cs",
  DESIGN_TECHNOLOGY: "dt product",
  DRAMA: "theatre studies",
  INFORMATION_TECHNOLOGY: "it ict",
  PHYSICAL_EDUCATION: "pe sport",
  POLITICS: "government",
  RELIGIOUS_STUDIES: "rs education",
};

function splitTokens(text: string): string[] {
  return normalizeText(text)
    .split(/[\s&.,]+/)
    .filter((token) => token !== "" && token !== "and");
}

const SEARCH_INDEX = SUBJECTS.map((subject) => ({
  subject,
  tokens: normalizeText(`${SUBJECT_LABELS[subject]} ${SEARCH_ALIASES[subject] ?? ""}`).split(" "),
}));

/** Returns the subjects for which each token of `query` is a prefix of a label or alias token. */
export function searchSubjects(query: string): Subject[] {
  const queryTokens = splitTokens(query);
  const matches = SEARCH_INDEX.filter(({ tokens }) =>
    queryTokens.every((queryToken) => tokens.some((token) => token.startsWith(queryToken))),
  );
  return matches.map(({ subject }) => subject);
}
