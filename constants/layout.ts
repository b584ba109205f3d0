export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { row: 12, card: 18, hero: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const DISABLED_OPACITY = 0.45;
export const MAX_CONTENT_WIDTH = 600;

/** Keeps content in a centered column when the window is wider than a phone. */
export const centeredColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
