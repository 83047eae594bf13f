export type ToneName =
  | "red"
  | "orange"
  | "yellow"
  | "grey"
  | "green"
  | "blue"
  | "purple"
  | "cyan"
  | "pink"
  | "lime"
  | "primary";

/** A fill and the text colour that has a contrast of at least 4.5 on it. */
export interface Tone {
  background: string;
  foreground: string;
}

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<
    | "background"
    | "surface"
    | "text"
    | "textMuted"
    | "border"
    | "inputBorder"
    | "primary"
    | "onPrimary"
    | "backdrop",
    string
  >;
  tones: Record<ToneName, Tone>;
}

export const BRAND_COLORS = { blue: "#4f6bff", amber: "#ffb52e", green: "#27b98a" } as const;

export const LIGHT_THEME: Theme = {
  scheme: "light",
  colors: {
    background: "#f3f5f9",
    surface: "#ffffff",
    text: "#151922",
    textMuted: "#586274",
    border: "#e2e6ee",
    inputBorder: "#838da0",
    primary: "#3350e0",
    onPrimary: "#ffffff",
    backdrop: "rgba(17, 20, 27, 0.55)",
  },
  tones: {
    red: { background: "#ffdfe0", foreground: "#8f1424" },
    orange: { background: "#ffe4d0", foreground: "#7a2f05" },
    yellow: { background: "#ffefbd", foreground: "#5e4300" },
    grey: { background: "#e2e7ef", foreground: "#333f54" },
    green: { background: "#d4f3e2", foreground: "#0b4d30" },
    blue: { background: "#dbe6ff", foreground: "#14357f" },
    purple: { background: "#eadeff", foreground: "#48218c" },
    cyan: { background: "#c9eff5", foreground: "#084a57" },
    pink: { background: "#fddcf1", foreground: "#781457" },
    lime: { background: "#e2f2c4", foreground: "#35500a" },
    primary: { background: "#e7ebff", foreground: "#3350e0" },
  },
};

export const DARK_THEME: Theme = {
  scheme: "dark",
  colors: {
    background: "#11141b",
    surface: "#1b1f28",
    text: "#edf0f5",
    textMuted: "#a3acbb",
    border: "#2d3340",
    inputBorder: "#6e798c",
    primary: "#9aaeff",
    onPrimary: "#0f173d",
    backdrop: "rgba(0, 0, 0, 0.7)",
  },
  tones: {
    red: { background: "#54232a", foreground: "#ffc9cc" },
    orange: { background: "#52321b", foreground: "#ffd2b3" },
    yellow: { background: "#483c16", foreground: "#fbe49e" },
    grey: { background: "#313a4a", foreground: "#d9e1ef" },
    green: { background: "#1a4332", foreground: "#b4f0cf" },
    blue: { background: "#22365f", foreground: "#cadbff" },
    purple: { background: "#3b2d61", foreground: "#e0d0ff" },
    cyan: { background: "#15444e", foreground: "#b2edf6" },
    pink: { background: "#522847", foreground: "#ffcbec" },
    lime: { background: "#33431a", foreground: "#d6eeab" },
    primary: { background: "#252d4f", foreground: "#9aaeff" },
  },
};
