export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { field: 8, button: 10, card: 12, pill: 16, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  tabletBreakpoint: 768,
  contentMaxWidth: 680,
  sheetMaxWidth: 560,
} as const;
