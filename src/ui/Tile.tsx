import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTone } from "./theme/ThemeContext";
import type { ToneFill } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";
import { RADIUS, SIZE } from "./theme/tokens";

export interface TileProps {
  tone: ToneName;
  icon?: IconName;
  /** One or two characters, shown when there is no `icon`. */
  text?: string;
  fill?: ToneFill;
  shape?: "square" | "circle";
}

/** A decorative icon, initial or number on a coloured shape. */
export function Tile({ tone, icon, text, fill, shape = "square" }: TileProps): ReactNode {
  const { background, foreground } = useTone(tone, fill);
  const isSquare = shape === "square";
  return (
    <View aria-hidden style={[styles.tile, styles[shape], { backgroundColor: background }]}>
      {icon ? (
        <Icon name={icon} color={foreground} size={isSquare ? "lg" : "sm"} />
      ) : (
        <AppText variant={isSquare ? "bodyStrong" : "captionStrong"} color={foreground}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  square: { minWidth: SIZE.tile, minHeight: SIZE.tile, borderRadius: RADIUS.input },
  circle: { minWidth: SIZE.marker, minHeight: SIZE.marker, borderRadius: RADIUS.pill },
});
