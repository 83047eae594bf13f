import { createContext, use } from "react";
import { LIGHT_THEME } from "./themes";
import type { Theme, Tone, ToneName } from "./themes";

/** `surface` is for an element that sits on its own tone's background. */
export type ToneFill = "tinted" | "solid" | "surface";

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useTone(toneName: ToneName, fill: ToneFill = "tinted"): Tone {
  const { tones, colors } = useTheme();
  const tone = tones[toneName];
  if (fill === "solid") return { background: tone.foreground, foreground: colors.surface };
  if (fill === "surface") return { background: colors.surface, foreground: tone.foreground };
  return tone;
}
