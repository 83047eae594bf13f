import { formatDate } from "@/model/dates";
import type { ResolvedDate } from "../calendar/resolveDate";

/** Formats "on 13 January 2027", or "around 12 January 2028" for an estimate. */
export function formatDatePhrase({ date, isEstimated }: ResolvedDate): string {
  return `${isEstimated ? "around" : "on"} ${formatDate(date)}`;
}
