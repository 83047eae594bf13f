import { serializeBackup } from "@/backup/backup";
import { useCopyText } from "@/components/feedback/useCopyText";
import type { StudentPlan } from "@/model/plan";
import { getSubjectRowsError } from "@/model/subjectRows";
import { useShowToast } from "@/ui/toast/OverlayContext";

export function useExportProfile(): (plan: StudentPlan) => Promise<void> {
  const copyText = useCopyText();
  const showToast = useShowToast();

  return async (plan) => {
    // Storage damage can leave too few subjects, and import would reject that export.
    const subjectsError = getSubjectRowsError(plan.subjects);
    if (subjectsError) showToast(`${subjectsError} Edit the profile, then export it.`);
    else await copyText(serializeBackup(plan), "Profile copied. Paste it somewhere safe.");
  };
}
