import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "../theme/ThemeContext";
import { BRAND_COLORS } from "../theme/themes";
import { RADIUS } from "../theme/tokens";
import { Signpost } from "./Signpost";

/** The hills extend past the view box, so that they fill any width at the given `height`. */
export function WelcomeIllustration({ height }: { height: number }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tones.primary.background }]}>
      <Svg width="100%" height={height} viewBox="0 0 360 300">
        <Circle cx={286} cy={74} r={24} fill={BRAND_COLORS.amber} opacity={0.8} />
        <Path
          d="M-400 190Q-160 270 0 214T210 212T360 192T760 220V300H-400Z"
          fill={tones.cyan.background}
        />
        <Path
          d="M-400 230Q-130 290 0 256T260 244T760 230V300H-400Z"
          fill={tones.green.background}
        />
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M160 298C205 268 262 272 267 250S232 216 298 210"
            strokeWidth={5}
            strokeDasharray="1 13"
          />
          <Path
            d="M291 187L307 179L323 187L307 195ZM297 191V198Q307 206 317 198V191M323 187V197"
            strokeWidth={3}
          />
        </G>
        <G transform="translate(31 93) scale(1.7)">
          <Signpost />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: "hidden" } });
