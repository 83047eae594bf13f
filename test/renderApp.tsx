import { renderRouter } from "expo-router/testing-library";
import { DEFAULT_PREFERENCES } from "@/model/preferences";
import type { Services } from "@/services/Services";
import { ServicesContext } from "@/services/ServicesContext";
import type { StoredData } from "@/storage/PlanRepository";
import { buildPlan } from "./builders";
import type { PlanOverrides } from "./builders";
import { createMemoryRepository } from "./fakes/memoryRepository";
import { createFakeServices } from "./fakes/services";
import { advanceTime } from "./userActions";

interface RenderOptions extends Partial<StoredData> {
  services?: Partial<Services>;
}

/** Renders the real routes at `url`, over an in-memory repository with the disclaimer accepted. */
export async function renderApp(
  url: string,
  { services: serviceOverrides, ...data }: RenderOptions = {},
) {
  const repository = createMemoryRepository({
    preferences: { ...DEFAULT_PREFERENCES, hasAcceptedDisclaimer: true },
    ...data,
  });
  const clipboard = { text: "" };
  const services = createFakeServices({
    repository,
    async copyToClipboard(text) {
      clipboard.text = text;
    },
    ...serviceOverrides,
  });

  renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();

  return {
    repository,
    clipboard,
    services,
    getSavedPlans: async () => (await repository.loadData()).plans,
  };
}

export function renderPlan(url: string, overrides: PlanOverrides = {}) {
  return renderApp(url, { plans: [buildPlan(overrides)] });
}
