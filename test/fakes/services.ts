import { IosDatePicker } from "@/services/IosDatePicker";
import type { Services } from "@/services/Services";
import { createAppStore } from "@/state/createAppStore";
import type { PlanRepository } from "@/storage/PlanRepository";
import { TODAY } from "../builders";
import { createMemoryRepository } from "./memoryRepository";

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  let idCount = 0;
  return {
    repository: createMemoryRepository(),
    getCurrentTime: () => new Date(`${TODAY}T12:00:00`),
    generateId() {
      idCount += 1;
      return `generated-${idCount}`;
    },
    copyToClipboard: jest.fn(),
    playCompletionHaptic: jest.fn(),
    logWarning: jest.fn(),
    DatePicker: IosDatePicker,
    ...overrides,
  };
}

export async function loadStore(repository: PlanRepository) {
  const { getState } = createAppStore(createFakeServices({ repository }));
  await getState().actions.loadData();
  return { getState, actions: getState().actions };
}
