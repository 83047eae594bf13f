import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../theme/ThemeContext";
import { BRAND_COLORS } from "../theme/themes";
import type { Theme } from "../theme/themes";
import { Signpost } from "./Signpost";

const DRAWINGS = {
  cards: ({ colors, tones }: Theme) => (
    <>
      <Rect
        x={22}
        y={16}
        width={128}
        height={52}
        rx={14}
        fill={tones.purple.background}
        transform="rotate(-6 86 42)"
      />
      <Rect
        x={44}
        y={38}
        width={128}
        height={52}
        rx={14}
        fill={tones.cyan.background}
        transform="rotate(4 108 64)"
      />
      <Rect
        x={26}
        y={68}
        width={140}
        height={48}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="6 7"
      />
      <Path d="M96 83V101M87 92H105" stroke={colors.primary} />
    </>
  ),
  checklist: ({ colors, tones }: Theme) => (
    <>
      <Rect
        x={36}
        y={10}
        width={124}
        height={32}
        rx={11}
        fill={tones.green.background}
        transform="rotate(-3 98 26)"
      />
      <Path d="M50 29L55 33L64 22M76 27L134 24" stroke={tones.green.foreground} />
      <Rect x={44} y={49} width={124} height={32} rx={11} fill={tones.blue.background} />
      <Circle cx={63} cy={65} r={7} stroke={tones.blue.foreground} />
      <Path d="M82 65H128" stroke={tones.blue.foreground} />
      <Rect
        x={34}
        y={89}
        width={124}
        height={32}
        rx={11}
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="6 7"
      />
      <Path d="M96 98V112M89 105H103" stroke={colors.primary} />
    </>
  ),
  notebook: ({ tones }: Theme) => (
    <>
      <Rect
        x={66}
        y={14}
        width={84}
        height={102}
        rx={14}
        fill={tones.cyan.background}
        transform="rotate(8 108 65)"
      />
      <Rect x={50} y={12} width={84} height={104} rx={14} fill={tones.purple.background} />
      <Path
        d="M44 36H56M44 64H56M44 92H56M70 42H116M70 60H108M70 78H92"
        stroke={tones.purple.foreground}
      />
      <Path
        d="M152 44L163 55L122 96L107 100L111 85Z"
        fill={BRAND_COLORS.amber}
        stroke={BRAND_COLORS.amber}
      />
    </>
  ),
  summit: ({ colors, tones }: Theme) => (
    <>
      <Circle cx={48} cy={36} r={14} fill={BRAND_COLORS.amber} />
      <Path d="M10 118Q56 36 112 118Z" fill={tones.cyan.background} />
      <Path d="M48 118Q120 4 190 118Z" fill={tones.green.background} />
      <Path d="M96 113C140 102 102 86 118 72" stroke={colors.primary} strokeDasharray="1 8" />
      <Path
        d="M121 16H152L144 27L152 38H121Z"
        fill={BRAND_COLORS.green}
        stroke={BRAND_COLORS.green}
      />
      <Path d="M120 62V13" stroke={colors.text} strokeWidth={4} />
    </>
  ),
  magnifier: ({ colors, tones }: Theme) => (
    <>
      <Rect x={30} y={22} width={120} height={34} rx={12} fill={tones.blue.background} />
      <Rect x={42} y={64} width={120} height={34} rx={12} fill={tones.green.background} />
      <Circle
        cx={112}
        cy={60}
        r={30}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Path d="M134 83L160 110M100 61L109 69L124 51" stroke={colors.primary} strokeWidth={5} />
    </>
  ),
  signpost: ({ colors, tones }: Theme) => (
    <>
      <Circle cx={100} cy={64} r={58} fill={tones.primary.background} />
      <Path d="M14 116H186" stroke={colors.inputBorder} strokeDasharray="1 9" />
      <G transform="translate(58 10) rotate(9)">
        <Signpost />
      </G>
    </>
  ),
};
export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={200} height={130} viewBox="0 0 200 130" style={styles.drawing}>
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[name](theme)}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { alignSelf: "center" } });
