import { countDaysUntil, formatDate, formatDayOffset } from "@/model/dates";
import type { Trigger } from "@/model/risk";
import type { UcasDeadline } from "../calendar/applicationDates";
import { resolveDate } from "../calendar/resolveDate";
import type { Facts } from "../facts";
import { getTargetTrigger } from "../targets";
import { formatDatePhrase } from "../wording/datePhrases";
import { formatTargetNames } from "../wording/targetPhrases";
import type { Finding, Rule } from "./rule";

const LATE_IMPACTS = {
  EARLY: "Courses with this deadline rarely consider a late application.",
  JANUARY: "Universities don’t have to consider a late application, and popular courses fill up.",
};

function getTriggers({ targets }: UcasDeadline): Trigger[] {
  return ["appliedDate", "entryYear", ...targets.map(getTargetTrigger)];
}

/** Returns the best option that is still open on `today`. */
function getRemainingOption({
  plan,
  ruleSet: { ucasDates },
  today,
}: Facts): Pick<Finding, "remedy" | "taskTitle"> {
  const { entryYear, appliedDate } = plan.profile;
  const nextEntry = `${entryYear + 1} entry`;
  if (today > resolveDate(ucasDates.finalDeadline, entryYear).date) {
    return {
      remedy: `Applications for ${entryYear} have closed, so plan for ${nextEntry} if you have no place.`,
      taskTitle: `Plan an application for ${nextEntry}`,
    };
  }
  const lateDeadline = resolveDate(ucasDates.lateDeadline, entryYear);
  if (today > lateDeadline.date) {
    return {
      remedy: `Look for a place through Clearing, or plan for ${nextEntry}.`,
      taskTitle: "Search Clearing for courses with places",
    };
  }
  if (appliedDate !== undefined) {
    return {
      remedy: `Ask each university whether it is considering your application, and keep Extra, Clearing and ${nextEntry} in reserve.`,
      taskTitle: "Ask universities about your late application",
    };
  }
  const januaryDeadline = resolveDate(ucasDates.januaryDeadline, entryYear);
  if (today <= januaryDeadline.date) {
    return {
      remedy: `Apply for related courses before their deadline ${formatDatePhrase(januaryDeadline)}, or plan for ${nextEntry}.`,
      taskTitle: `Choose between other courses and ${nextEntry}`,
    };
  }
  return {
    remedy: `Ask which courses still have places and apply late by ${formatDate(lateDeadline.date)}, or plan for ${nextEntry}.`,
    taskTitle: "Ask universities whether they accept late applications",
  };
}

function createMissedFinding(deadline: UcasDeadline, facts: Facts): Finding {
  const { appliedDate } = facts.plan.profile;
  const deadlineName = `${deadline.kind === "EARLY" ? formatDate(deadline.date, "dayMonth") : "January"} UCAS deadline`;
  const applicationClause = appliedDate
    ? `you applied on ${formatDate(appliedDate)}`
    : "no application is recorded";
  const { remedy, taskTitle } = getRemainingOption(facts);
  return {
    key: deadline.kind,
    severity: deadline.kind === "EARLY" ? "CRITICAL" : "HIGH",
    title: appliedDate ? `You applied after the ${deadlineName}` : `The ${deadlineName} has passed`,
    cause: `The deadline for ${formatTargetNames(deadline.targets)} was ${formatDatePhrase(deadline)}, and ${applicationClause}.`,
    impact: LATE_IMPACTS[deadline.kind],
    remedy: appliedDate
      ? remedy
      : `${remedy} If you have already applied, record the date in your profile.`,
    taskTitle,
    triggers: getTriggers(deadline),
  };
}

function createUpcomingFinding(deadline: UcasDeadline, dayCount: number): Finding {
  return {
    key: deadline.kind,
    severity: "HIGH",
    title: `The UCAS deadline is ${deadline.isEstimated ? "expected " : ""}${formatDayOffset(dayCount)}`,
    cause: `Applications for ${formatTargetNames(deadline.targets)} are due ${formatDatePhrase(deadline)} at 18:00 UK time, and no application is recorded.`,
    impact: LATE_IMPACTS[deadline.kind],
    remedy:
      "Send your application to your school now, as it can’t go to UCAS without the reference. If you have already applied, record the date in your profile.",
    taskTitle: "Finish and send your UCAS application",
    triggers: getTriggers(deadline),
  };
}

function findRisks(facts: Facts): Finding[] {
  const { appliedDate } = facts.plan.profile;
  return facts.deadlines.flatMap((deadline) => {
    if (facts.today > deadline.date) {
      const isMet = appliedDate !== undefined && appliedDate <= deadline.date;
      return isMet ? [] : createMissedFinding(deadline, facts);
    }
    const dayCount = countDaysUntil(deadline.date, facts.today);
    const isDue =
      appliedDate === undefined && dayCount <= facts.ruleSet.thresholds.ucasDeadlineDays;
    return isDue ? createUpcomingFinding(deadline, dayCount) : [];
  });
}

export const ucasDeadlineRule: Rule = { id: "ucas-deadline", category: "TIMELINE", findRisks };
