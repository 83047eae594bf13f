import * as v from "valibot";
import {
  courseSchema,
  evidenceItemSchema,
  milestoneSchema,
  profileSchema,
  subjectChoiceSchema,
  taskSchema,
} from "@/model/plan";

export const BACKUP_FORMAT = "waypost-profile";
export const BACKUP_VERSION = 1;

/** Identifies an export without validating its records, whose shape depends on `version`. */
export const envelopeSchema = v.looseObject({
  format: v.literal(BACKUP_FORMAT),
});

export const planSchema = v.object({
  profile: profileSchema,
  subjects: v.array(subjectChoiceSchema),
  courses: v.array(courseSchema),
  tasks: v.array(taskSchema),
  milestones: v.array(milestoneSchema),
  evidenceItems: v.array(evidenceItemSchema),
});
