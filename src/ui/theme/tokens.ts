export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { sheet: 32, card: 20, button: 14, input: 12, badge: 9, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  control: 48,
  tile: 40,
  marker: 28,
  maxContentWidth: 720,
} as const;

export const ICON_SIZE = { sm: 14, md: 18, lg: 22 } as const;

export const MOTION = { durationMs: 250, pressedScale: 0.97, pressedOpacity: 0.75 } as const;

const FONT_FAMILY = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} as const;

/** System text scaling is honoured up to twice the normal size. */
export const MAX_FONT_SCALE = 2;
/** Headings start large and scale less, so that a word still fits one line. */
export const MAX_HEADING_FONT_SCALE = 1.5;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 33 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 23, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 18 },
  cell: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11, lineHeight: 15 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;
