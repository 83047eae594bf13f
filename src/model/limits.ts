export const MIN_SUBJECT_COUNT = 3;
export const MAX_SUBJECT_COUNT = 5;
export const MAX_PROFILE_COUNT = 10;
export const MAX_ENTRY_YEAR_OFFSET = 4;
export const MAX_REQUIREMENT_COUNT = 10;

export const MAX_RECORD_COUNTS = {
  courses: 100,
  tasks: 2000,
  milestones: 200,
  evidenceItems: 300,
} as const;

export const MAX_LABEL_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_REFLECTION_LENGTH = 500;
export const MAX_IMPORT_LENGTH = 3_000_000;

export const MIN_BUDGET_GBP = 1000;
export const MAX_BUDGET_GBP = 1_000_000;
