import * as v from "valibot";
import { AREAS, BOARDS, TIERS } from "../enums";
import { SUBJECTS } from "../subjects";

/** Display text in the rules data: non-empty and free of probability wording. */
export const textSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((text) => !/%|chance/i.test(text), 'Rules data must not contain "%" or "chance"'),
);

export const areasSchema = v.array(v.picklist(AREAS));
export const boardsSchema = v.array(v.picklist(BOARDS));
export const tiersSchema = v.array(v.picklist(TIERS));
export const subjectsSchema = v.array(v.picklist(SUBJECTS));
