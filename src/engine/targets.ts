import { getUniqueValues } from "@/model/collections";
import type { Area } from "@/model/enums";
import type { CourseTarget, StudentPlan } from "@/model/plan";
import type { Trigger } from "@/model/risk";
import type { AreaTier } from "./gates/subjectGate";

export interface Target extends AreaTier {
  /** Absent for the profile's target area. */
  course?: CourseTarget;
}

export function hasCourseInTargetArea({ courses, profile }: StudentPlan): boolean {
  return courses.some((course) => course.area === profile.targetArea);
}

/** Returns the courses, plus the target area at SELECTIVE when no course is in it. */
export function getTargets(plan: StudentPlan): Target[] {
  const courseTargets = plan.courses.map((course) => ({
    area: course.area,
    tier: course.tier,
    course,
  }));
  if (hasCourseInTargetArea(plan)) return courseTargets;
  return [...courseTargets, { area: plan.profile.targetArea, tier: "SELECTIVE" }];
}

/** Returns the profile's target area, then every other area that has a course. */
export function getTargetAreas({ profile, courses }: StudentPlan): Area[] {
  return getUniqueValues([profile.targetArea, ...courses.map((course) => course.area)]);
}

export function getCourseTrigger(course: CourseTarget): Trigger {
  return `course:${course.id}`;
}

export function getTargetTrigger({ course }: Target): Trigger {
  return course ? getCourseTrigger(course) : "targetArea";
}
