import type { ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../theme/ThemeContext";
import { BRAND_COLORS } from "../theme/themes";
import { SIZE } from "../theme/tokens";

/** The Waypost mark, in a coordinate space of 100 by 100. */
export function Signpost(): ReactNode {
  const { colors } = useTheme();
  const { blue, amber, green } = BRAND_COLORS;
  return (
    <G strokeWidth={6} strokeLinejoin="round">
      <Rect x={45} y={2} width={10} height={96} rx={5} fill={colors.text} />
      <Path d="M34 14H76L88 21L76 28H34Z" fill={blue} stroke={blue} />
      <Path d="M66 38H24L12 45L24 52H66Z" fill={amber} stroke={amber} />
      <Path d="M34 62H67L78 69L67 76H34Z" fill={green} stroke={green} />
    </G>
  );
}

export function Logo(): ReactNode {
  return (
    <Svg
      aria-hidden
      width={SIZE.tile}
      height={SIZE.tile}
      viewBox="0 0 100 100"
      style={{ flexShrink: 0 }}
    >
      <Signpost />
    </Svg>
  );
}
