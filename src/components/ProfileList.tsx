import { router } from "expo-router";
import type { ReactNode } from "react";
import { AREA_LABELS } from "@/model/labels";
import { MAX_PROFILE_COUNT } from "@/model/limits";
import { useActions, useAppState, usePlanProperty } from "@/state/hooks";
import { PROFILE_LIMIT_MESSAGE } from "@/state/profileActions";
import { Button } from "@/ui/Button";
import { DividedList } from "@/ui/Divider";
import { Column } from "@/ui/Flex";
import { OptionRow } from "@/ui/OptionRow";
import type { ToneName } from "@/ui/theme/themes";
import { Tile } from "@/ui/Tile";
import { useShowToast } from "@/ui/toast/OverlayContext";
import { useWrite } from "./feedback/useWrite";

const AVATAR_TONES: ToneName[] = ["purple", "cyan", "pink", "lime", "blue"];

/** Switches or adds a profile, and calls `onDone` after either. */
export function ProfileList({ onDone }: { onDone?: () => void }): ReactNode {
  const plans = useAppState((state) => state.plans);
  const activeProfile = usePlanProperty("profile");
  const { updatePreferences } = useActions();
  const runWrite = useWrite();
  const showToast = useShowToast();

  async function handleSelect(activeProfileId: string): Promise<void> {
    if (await runWrite(() => updatePreferences({ activeProfileId }))) onDone?.();
  }

  function handleAdd(): void {
    if (plans.length >= MAX_PROFILE_COUNT) {
      showToast(PROFILE_LIMIT_MESSAGE);
      return;
    }
    onDone?.();
    router.navigate("/profile/new");
  }

  return (
    <Column gap="md">
      <DividedList>
        {plans.map(({ profile }, index) => (
          <OptionRow
            key={profile.id}
            role="radio"
            title={profile.label}
            subtitle={`${AREA_LABELS[profile.targetArea]}, ${profile.entryYear}`}
            leading={
              <Tile
                text={Array.from(profile.label)[0]?.toUpperCase()}
                tone={AVATAR_TONES[index % AVATAR_TONES.length] ?? "grey"}
              />
            }
            isSelected={profile.id === activeProfile.id}
            onPress={() => handleSelect(profile.id)}
          />
        ))}
      </DividedList>
      <Button label="Add a profile" icon="plus" variant="dashed" onPress={handleAdd} />
    </Column>
  );
}
