import type { StudentPlan } from "@/model/plan";
import { DEFAULT_PREFERENCES } from "@/model/preferences";
import type { Services } from "@/services/Services";
import { NewerVersionError } from "@/storage/PlanRepository";
import type { DamagedEntry, PlanRepository } from "@/storage/PlanRepository";
import { TODAY, buildMilestone, buildPlan } from "@test/builders";
import { createMemoryRepository } from "@test/fakes/memoryRepository";
import type { MemoryRepository } from "@test/fakes/memoryRepository";
import { buildScaledPlan } from "@test/scaledPlan";
import {
  buildEngineerPlan,
  buildFourSubjectPlan,
  buildLawPlan,
  buildLongTextPlan,
  buildMedicPlan,
  buildPhysicsPlan,
  buildWaiverPlan,
  buildYear11Plan,
} from "./samplePlans";

function createRepository(
  plans: StudentPlan[],
  damagedEntries: DamagedEntry[] = [],
): MemoryRepository {
  return createMemoryRepository({
    plans,
    damagedEntries,
    preferences: { ...DEFAULT_PREFERENCES, hasAcceptedDisclaimer: true },
  });
}

function createUnwritableRepository(): PlanRepository {
  const repository = createRepository([buildEngineerPlan()]);
  repository.failNextWrite(Infinity);
  return repository;
}

function createUnreadableRepository(error: Error): PlanRepository {
  return { ...createMemoryRepository(), loadData: () => Promise.reject(error) };
}

const SCENARIOS: Record<string, () => PlanRepository> = {
  "first-launch": () => createMemoryRepository(),
  "no-profile": () => createRepository([]),
  family: () => createRepository([buildEngineerPlan(), buildYear11Plan()]),
  "year-11": () => createRepository([buildYear11Plan()]),
  "further-maths-not-taught": () => createRepository([buildWaiverPlan()]),
  "medic-applied": () => createRepository([buildMedicPlan("2026-10-09")]),
  "medic-missed": () => createRepository([buildMedicPlan()]),
  "physics-year-13": () => createRepository([buildPhysicsPlan()]),
  "four-subjects": () => createRepository([buildFourSubjectPlan()]),
  law: () => createRepository([buildLawPlan()]),
  archived: () => createRepository([buildLawPlan(2026)]),
  "long-text": () => createRepository([buildLongTextPlan()]),
  "usual-size": () => createRepository([buildScaledPlan(1)]),
  "ten-times": () => createRepository([buildScaledPlan(10)]),
  "course-limit": () => createRepository([buildScaledPlan(20)]),
  "write-failure": createUnwritableRepository,
  "read-failure": () => createUnreadableRepository(new Error("Scenario read failure")),
  "newer-version": () => createUnreadableRepository(new NewerVersionError("Scenario version 2")),
  "damaged-data": () =>
    createRepository([buildEngineerPlan()], [{ key: "tasks", text: '[{"title":"Book' }]),
  // The invalid date throws during rendering, which reaches the root error boundary.
  "render-error": () =>
    createRepository([buildPlan({ milestones: [buildMilestone({ date: "2027-01-1x" })] })]),
};

/** Returns the in-memory repository and the fixed clock of scenario `name`. */
export function getScenarioServices(name: string): Partial<Services> {
  const createScenarioRepository = SCENARIOS[name];
  if (!createScenarioRepository) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(", ")}`,
    );
  }
  return {
    repository: createScenarioRepository(),
    getCurrentTime: () => new Date(`${TODAY}T12:00:00`),
  };
}
