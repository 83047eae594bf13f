import * as v from "valibot";

export const APPEARANCES = ["AUTO", "LIGHT", "DARK"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = v.object({
  hasAcceptedDisclaimer: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  activeProfileId: v.optional(v.string()),
  /** Storage keys of the damaged entries whose notice has been dismissed. */
  dismissedDamagedKeys: v.array(v.string()),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  hasAcceptedDisclaimer: false,
  appearance: "AUTO",
  dismissedDamagedKeys: [],
};
