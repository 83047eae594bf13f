import { parseBackup } from "@/backup/backup";
import { createFakeKeyValueStore, openRepository } from "@test/fakes/keyValueStore";
import exportFixture from "./fixtures/version1/export.json";
import storageFixture from "./fixtures/version1/storage.json";

const { format: _format, version: _version, ...expectedPlan } = exportFixture;

test("a version 1 export opens whole", () => {
  expect(parseBackup(JSON.stringify(exportFixture))).toMatchObject(expectedPlan);
});

test("a version 1 storage dump opens whole", async () => {
  expect(await openRepository(createFakeKeyValueStore(storageFixture)).loadData()).toMatchObject({
    plans: [expectedPlan, { profile: { label: "Theo" }, subjects: { length: 3 } }],
    preferences: {
      hasAcceptedDisclaimer: true,
      appearance: "DARK",
      activeProfileId: expectedPlan.profile.id,
    },
    damagedEntries: [],
  });
});
