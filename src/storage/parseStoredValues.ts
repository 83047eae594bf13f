import * as v from "valibot";
import { idSchema } from "@/model/fieldSchemas";
import {
  courseSchema,
  evidenceItemSchema,
  milestoneSchema,
  profileSchema,
  subjectChoiceSchema,
  taskSchema,
} from "@/model/plan";
import type { StudentPlan } from "@/model/plan";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/model/preferences";
import type { Preferences } from "@/model/preferences";
import type { ChildType } from "@/model/recordTypes";
import { deriveFurtherMathsFlag } from "@/model/subjectRows";
import { PREFERENCES_KEY, PROFILES_KEY, getChildKey } from "./storageKeys";

const profileEntrySchema = v.object({ ...profileSchema.entries, storageId: idSchema });
export type ProfileEntry = v.InferOutput<typeof profileEntrySchema>;

const jsonListSchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));
const jsonPreferencesSchema = v.pipe(v.string(), v.parseJson(), preferencesSchema);

interface ParsedValues {
  profileEntries: ProfileEntry[];
  plans: StudentPlan[];
  preferences: Preferences;
  /** For each key that failed validation, the JSON of its valid part. */
  repairedValues: Record<string, string>;
}

/** Validates every stored record. An invalid record is omitted and its neighbours are kept. */
export function parseStoredValues(values: ReadonlyMap<string, string>): ParsedValues {
  const repairedValues: Record<string, string> = {};

  function parseList<Item extends { id: string }>(
    key: string,
    schema: v.GenericSchema<unknown, Item>,
  ): Item[] {
    const list = v.safeParse(jsonListSchema, values.get(key) ?? "[]");
    const candidates = list.success ? list.output : [];
    const itemsById = new Map<string, Item>();
    for (const candidate of candidates) {
      const result = v.safeParse(schema, candidate);
      if (result.success) itemsById.set(result.output.id, result.output);
    }
    const items = [...itemsById.values()];
    if (!list.success || items.length < candidates.length) {
      repairedValues[key] = JSON.stringify(items);
    }
    return items;
  }

  function parsePlan({ storageId, ...profile }: ProfileEntry): StudentPlan {
    function parseChildren<Child extends { id: string; profileId: string }>(
      childType: ChildType,
      schema: v.GenericSchema<unknown, Child>,
    ): Child[] {
      const ownChildSchema = v.pipe(
        schema,
        v.check((child) => child.profileId === profile.id),
      );
      return parseList(getChildKey(storageId, childType), ownChildSchema);
    }
    return deriveFurtherMathsFlag({
      profile,
      subjects: parseChildren("subjects", subjectChoiceSchema),
      courses: parseChildren("courses", courseSchema),
      tasks: parseChildren("tasks", taskSchema),
      milestones: parseChildren("milestones", milestoneSchema),
      evidenceItems: parseChildren("evidenceItems", evidenceItemSchema),
    });
  }

  function parsePreferences(): Preferences {
    if (!values.has(PREFERENCES_KEY)) return DEFAULT_PREFERENCES;
    const result = v.safeParse(jsonPreferencesSchema, values.get(PREFERENCES_KEY));
    if (result.success) return result.output;
    repairedValues[PREFERENCES_KEY] = JSON.stringify(DEFAULT_PREFERENCES);
    return DEFAULT_PREFERENCES;
  }

  const profileEntries = parseList(PROFILES_KEY, profileEntrySchema);
  return {
    profileEntries,
    plans: profileEntries.map(parsePlan),
    preferences: parsePreferences(),
    repairedValues,
  };
}
