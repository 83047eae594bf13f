import { addCalendarDays } from "@/model/dates";
import type { StudentPlan } from "@/model/plan";
import {
  TODAY,
  buildCourse,
  buildEvidenceItem,
  buildFullEvidence,
  buildList,
  buildMilestone,
  buildPlan,
  buildSubjects,
  buildTask,
} from "@test/builders";

export function buildEngineerPlan(): StudentPlan {
  return buildPlan({
    profile: { board: "PEARSON_IAL", feeStatus: "OVERSEAS", budgetBand: "HIGH" },
    subjects: buildSubjects({
      MATHS: { predictedGrade: "A*", targetGrade: "A*" },
      PHYSICS: { predictedGrade: "A", targetGrade: "A*" },
      CHEMISTRY: { predictedGrade: "B", targetGrade: "A" },
    }),
    courses: [
      buildCourse({
        name: "Cambridge Engineering",
        tier: "TOP",
        typicalOffer: "A*A*A",
        hasEarlyDeadline: true,
      }),
      buildCourse({
        id: "bristol",
        name: "Bristol Mechanical",
        typicalOffer: "A*AA",
        isVerified: true,
        requiredSubjects: [
          { anyOf: ["MATHS"], minimumGrade: "A" },
          { anyOf: ["PHYSICS", "CHEMISTRY", "FURTHER_MATHS"], minimumGrade: "A" },
        ],
      }),
      buildCourse({ name: "Birmingham City Mechanical", tier: "BROAD", typicalOffer: "BBC" }),
    ],
    tasks: [
      buildTask({ title: "Email the exam centre", dueDate: "2027-01-07", assignee: "PARENT" }),
      buildTask({ title: "Book the Bristol open day", dueDate: "2027-01-10", assignee: "PARENT" }),
      buildTask({
        id: "revision",
        title: "Redo the Chemistry mock",
        dueDate: "2027-01-14",
        linkedRuleId: "grade-gap",
        linkedRiskId: "grade-gap:bristol",
      }),
      buildTask({
        id: "funding",
        title: "Look up scholarships",
        dueDate: "2027-02-06",
        assignee: "PARENT",
        linkedRuleId: "budget",
        linkedRiskId: "budget",
      }),
      buildTask({ title: "Try an ESAT practice paper", dueDate: "2027-02-20" }),
      buildTask({
        title: "Write up the practical",
        dueDate: "2026-12-10",
        status: "DONE",
        linkedRuleId: "evidence-coverage",
        linkedRiskId: "evidence-coverage:Q2",
      }),
    ],
    milestones: [
      buildMilestone({ id: "parents-evening", label: "Parents’ evening", date: "2027-02-09" }),
    ],
    evidenceItems: [
      buildEvidenceItem({
        id: "bridge",
        title: "Why the Millennium Bridge swayed",
        description:
          "Read about synchronous footfall and modelled it with two metronomes on a plank.",
        reflection:
          "A design can meet every static load and still fail. I want to understand damping.",
      }),
      buildEvidenceItem({ title: "Tidal power lecture", date: "2026-12-03" }),
      buildEvidenceItem({ title: "Young’s modulus practical", question: "Q2", reflection: "" }),
    ],
  });
}

export function buildYear11Plan(): StudentPlan {
  return buildPlan({
    profile: { id: "theo", label: "Theo", entryYear: 2029, targetArea: "MEDICINE", board: "OCR" },
    subjects: buildSubjects(["BIOLOGY", "MATHS", "PSYCHOLOGY"]),
  });
}

export function buildWaiverPlan(): StudentPlan {
  const plan = buildEngineerPlan();
  return {
    ...plan,
    tasks: [],
    profile: { ...plan.profile, label: "Wei", isFurtherMathsOffered: false, budgetGBP: 45_000 },
  };
}

export function buildMedicPlan(appliedDate?: string): StudentPlan {
  return buildPlan({
    profile: { label: "Amara", entryYear: 2027, targetArea: "MEDICINE", appliedDate },
    subjects: buildSubjects({ CHEMISTRY: "A", BIOLOGY: "A", MATHS: "A" }),
    courses: [
      buildCourse({ name: "UCL Medicine", area: "MEDICINE", tier: "TOP", typicalOffer: "A*AA" }),
      buildCourse({ name: "Manchester Medicine", area: "MEDICINE", typicalOffer: "AAA" }),
    ],
  });
}

export function buildPhysicsPlan(): StudentPlan {
  return buildPlan({
    profile: { label: "Idris", entryYear: 2027, targetArea: "PHYSICS", board: "CAIE" },
    subjects: buildSubjects({ MATHS: "A*", CHEMISTRY: "A", ECONOMICS: "A" }),
    courses: [buildCourse({ name: "Leeds Physics", area: "PHYSICS", typicalOffer: "AAA" })],
  });
}

export function buildFourSubjectPlan(): StudentPlan {
  return buildPlan({
    profile: { label: "Noor", targetArea: "CS", board: "EDEXCEL" },
    subjects: buildSubjects({ MATHS: "A*", FURTHER_MATHS: "A*", PHYSICS: "A", CHEMISTRY: "A" }),
    courses: [
      buildCourse({ name: "Imperial Computing", area: "CS", tier: "TOP", typicalOffer: "A*A*A" }),
    ],
  });
}

export function buildLawPlan(entryYear = 2028): StudentPlan {
  return buildPlan({
    profile: { label: "Elsie", targetArea: "LAW", entryYear },
    subjects: buildSubjects({ HISTORY: "A*", ENGLISH_LITERATURE: "A", POLITICS: "A" }),
    courses: [buildCourse({ name: "Exeter Law", area: "LAW", typicalOffer: "AAA" })],
    evidenceItems: buildFullEvidence(),
  });
}

/** Every text field is at or near its length limit. */
export function buildLongTextPlan(): StudentPlan {
  const longTitle =
    "Telephone the international admissions office about the practical endorsement 📞";
  return buildPlan({
    profile: {
      label: "Alexandria Wolfeschlegelsteinhausen-Ngũg",
      board: "CAIE",
      targetArea: "OTHER",
      feeStatus: "OVERSEAS",
      budgetGBP: 1_000_000,
    },
    subjects: buildSubjects({
      ENGLISH_LANGUAGE_LITERATURE: "A*",
      ENVIRONMENTAL_SCIENCE: "C",
      INFORMATION_TECHNOLOGY: "D",
      MATHS: "B",
      FURTHER_MATHS: { sitting: "AS" },
    }),
    courses: buildList(5, (index) =>
      buildCourse({
        id: `course${index}`,
        name: `University of the Highlands and Islands: Aeronautical Engineering with a Year ${index + 1}`,
        tier: "TOP",
        typicalOffer: "A*A*AA",
        preferredSubjects: ["DESIGN_TECHNOLOGY", "ENGLISH_LANGUAGE_LITERATURE"],
      }),
    ),
    tasks: buildList(8, (index) =>
      buildTask({
        id: `task${index}`,
        title: index === 1 ? "W".repeat(80) : longTitle,
        dueDate: addCalendarDays(TODAY, index - 2),
        linkedRuleId: "grade-gap",
      }),
    ),
    milestones: [buildMilestone({ id: "milestone0", label: longTitle })],
    evidenceItems: [
      buildEvidenceItem({
        id: "evidence0",
        title: longTitle,
        description: "Tested a scale model. ".repeat(45),
        reflection: "It taught me a lot. ".repeat(25),
      }),
    ],
  });
}
