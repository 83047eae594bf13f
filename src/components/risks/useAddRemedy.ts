import type { Risk } from "@/model/risk";
import { useActions, usePlanProperty } from "@/state/hooks";
import { useShowToast } from "@/ui/toast/OverlayContext";
import { useWrite } from "../feedback/useWrite";

export function useAddRemedy(): (risk: Risk) => Promise<void> {
  const profile = usePlanProperty("profile");
  const { addRemedyTask } = useActions();
  const runWrite = useWrite();
  const showToast = useShowToast();

  return async (risk) => {
    if (await runWrite(() => addRemedyTask(profile.id, risk))) showToast("Added to Next 7 days");
  };
}
