import { router } from "expo-router";
import type { ReactNode } from "react";
import { DamagedDataNotice } from "@/components/DamagedDataNotice";
import { Button } from "@/ui/Button";
import { NewProfileScreen } from "./NewProfileScreen";

export function FirstProfileScreen(): ReactNode {
  return (
    <NewProfileScreen canGoBack={false}>
      <DamagedDataNotice />
      <Button
        label="New phone? Import a profile"
        icon="clipboard-paste"
        onPress={() => router.navigate("/import")}
      />
    </NewProfileScreen>
  );
}
