import type { CalendarDate } from "@/model/dates";
import { QUESTIONS } from "@/model/enums";
import type { OptionalGrade } from "@/model/grades";
import type {
  CourseTarget,
  EvidenceItem,
  Milestone,
  Profile,
  StudentPlan,
  SubjectChoice,
  Task,
} from "@/model/plan";
import { createSubjectRow, deriveFurtherMathsFlag } from "@/model/subjectRows";
import { SUBJECTS } from "@/model/subjects";
import type { Subject } from "@/model/subjects";

/** A Saturday in Year 12 for the default profile, on which no timeline rule applies. */
export const TODAY: CalendarDate = "2027-01-09";

const PROFILE_ID = "profile-1";
let idCount = 0;

function buildIdentity(prefix: string): { id: string; profileId: string } {
  idCount += 1;
  return { id: `${prefix}-${idCount}`, profileId: PROFILE_ID };
}

/** Each value is a predicted grade, or the fields that differ from a full A-level without grades. */
export type SubjectSpec = Partial<Record<Subject, OptionalGrade | Partial<SubjectChoice>>>;

export function buildSubjects(spec: SubjectSpec | Subject[]): SubjectChoice[] {
  const entries = Array.isArray(spec)
    ? spec.map((name) => [name, {}] as const)
    : Object.entries(spec);
  return entries.map(([name, value]) => {
    const subject = SUBJECTS.find((candidate) => candidate === name);
    if (!subject) throw new Error(`spec has an unknown subject: ${name}`);
    const overrides = typeof value === "string" ? { predictedGrade: value } : value;
    return { ...buildIdentity("subject"), ...createSubjectRow(subject), ...overrides };
  });
}

export function buildCourse(overrides: Partial<CourseTarget> = {}): CourseTarget {
  return {
    ...buildIdentity("course"),
    name: "Bristol Mechanical",
    area: "ENGINEERING",
    tier: "SELECTIVE",
    typicalOffer: "",
    requiredSubjects: [],
    preferredSubjects: [],
    isVerified: false,
    hasEarlyDeadline: false,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...buildIdentity("task"),
    title: "Book an open day",
    dueDate: TODAY,
    assignee: "STUDENT",
    status: "OPEN",
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    ...buildIdentity("milestone"),
    label: "Mock exams",
    date: "2027-02-01",
    kind: "CUSTOM",
    source: "USER",
    ...overrides,
  };
}

export function buildEvidenceItem(overrides: Partial<EvidenceItem> = {}): EvidenceItem {
  return {
    ...buildIdentity("evidence"),
    title: "Bridge project",
    question: "Q1",
    date: "2026-11-12",
    description: "Built a truss.",
    reflection: "Joints fail first.",
    ...overrides,
  };
}

/** Two items for each question. */
export function buildFullEvidence(): EvidenceItem[] {
  return [...QUESTIONS, ...QUESTIONS].map((question) => buildEvidenceItem({ question }));
}

export function buildList<Item>(length: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export type PlanOverrides = Partial<Omit<StudentPlan, "profile">> & { profile?: Partial<Profile> };

/** By default a Year 12 AQA engineer predicted AAA in Maths, Physics and Chemistry. */
export function buildPlan(overrides: PlanOverrides = {}): StudentPlan {
  const profile: Profile = {
    id: PROFILE_ID,
    label: "Maya",
    entryYear: 2028,
    board: "AQA",
    targetArea: "ENGINEERING",
    feeStatus: "HOME",
    budgetBand: "MID",
    takesFurtherMaths: false,
    isFurtherMathsOffered: true,
    createdAt: "2026-09-01T09:00:00.000Z",
    updatedAt: "2026-09-01T09:00:00.000Z",
    ...overrides.profile,
  };
  function assignProfileId<Child>(records: Child[] = []): Child[] {
    return records.map((record) => ({ ...record, profileId: profile.id }));
  }
  return deriveFurtherMathsFlag({
    profile,
    subjects: assignProfileId(
      overrides.subjects ?? buildSubjects({ MATHS: "A", PHYSICS: "A", CHEMISTRY: "A" }),
    ),
    courses: assignProfileId(overrides.courses),
    tasks: assignProfileId(overrides.tasks),
    milestones: assignProfileId(overrides.milestones),
    evidenceItems: assignProfileId(overrides.evidenceItems),
  });
}
