export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = {
  tag: 8,
  tile: 10,
  field: 12,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
/** Wider windows centre their content in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

/** Only floating elements have a shadow. */
export const FLOATING_SHADOW = '0 8px 28px rgba(14, 15, 19, 0.16)';
export const ANIMATION_DURATION_MS = 220;
