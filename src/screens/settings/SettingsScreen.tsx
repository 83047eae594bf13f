import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { DamagedDataNotice } from "@/components/DamagedDataNotice";
import { useWrite } from "@/components/feedback/useWrite";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { openProfileForm } from "@/components/navigation";
import { ProfileList } from "@/components/ProfileList";
import { ruleSet } from "@/data/ruleSet";
import { APPEARANCES } from "@/model/preferences";
import { useActions, useAppState, usePlan } from "@/state/hooks";
import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { DividedList } from "@/ui/Divider";
import { SegmentedField } from "@/ui/fields/SegmentedField";
import { Column } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { createOptions } from "@/ui/options";
import { useTheme } from "@/ui/theme/ThemeContext";
import { SPACING } from "@/ui/theme/tokens";
import { DeleteProfileButton } from "./DeleteProfileButton";
import { useExportProfile } from "./useExportProfile";

const APPEARANCE_OPTIONS = createOptions(APPEARANCES, {
  AUTO: "Auto",
  LIGHT: "Light",
  DARK: "Dark",
});

function SettingsRow({
  icon,
  title,
  onPress,
}: {
  icon: IconName;
  title: string;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} color={colors.primary} size="lg" />}
      onPress={onPress}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const plan = usePlan();
  const appearance = useAppState((state) => state.preferences.appearance);
  const { updatePreferences } = useActions();
  const runWrite = useWrite();
  const exportProfile = useExportProfile();

  return (
    <ScreenLayout>
      <ScreenTitle title="Settings" />
      <Card title="Profiles">
        <ProfileList />
      </Card>
      <Card>
        <Column gap="xs" style={{ marginVertical: -SPACING.sm }}>
          <DividedList>
            <SettingsRow
              icon="pencil"
              title={`Edit ${plan.profile.label}’s profile`}
              onPress={() => openProfileForm("details")}
            />
            <SettingsRow
              icon="copy"
              title="Export to clipboard"
              onPress={() => exportProfile(plan)}
            />
            <SettingsRow
              icon="clipboard-paste"
              title="Import a profile"
              onPress={() => router.navigate("/import")}
            />
            <SettingsRow
              icon="shield-check"
              title="Show the disclaimer"
              onPress={() => router.navigate("/disclaimer")}
            />
          </DividedList>
        </Column>
      </Card>
      <Card>
        <SegmentedField
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => runWrite(() => updatePreferences({ appearance: value }))}
        />
      </Card>
      <Card title="Waypost sends nothing">
        <AppText variant="secondary">
          There is no account, server or tracking, and the app asks for no permissions. Your plans
          are stored on this phone, and the phone’s own backup includes them if you have it switched
          on. Anyone you give an export to can read it.
        </AppText>
      </Card>
      <DamagedDataNotice isPermanent />
      <DeleteProfileButton key={plan.profile.id} plan={plan} />
      <AppText variant="caption" isCentered>
        {`Waypost ${Constants.expoConfig?.version}, rules data ${ruleSet.version}.\nThe data describes ${ruleSet.admissionsCycle} entry; later years are estimates.`}
      </AppText>
    </ScreenLayout>
  );
}
