import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { useTone } from "./theme/ThemeContext";
import type { ToneFill } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";
import { RADIUS, SPACING } from "./theme/tokens";
import { useIsCompact } from "./useIsCompact";

interface StatTileProps {
  value: number;
  label: string;
  tone: ToneName;
  fill?: ToneFill;
}

export function StatTile({ value, label, tone, fill }: StatTileProps): ReactNode {
  const { background, foreground } = useTone(tone, fill);
  const paddingLeft = useIsCompact() ? SPACING.sm : SPACING.md;
  return (
    <View style={[styles.tile, { backgroundColor: background, paddingLeft }]}>
      <AppText variant="headline" role="none" color={foreground}>
        {value}
      </AppText>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADIUS.button },
});
