export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = {
  xs: 4,
  sm: 6,
  control: 8,
  card: 10,
  tile: 12,
  group: 16,
  dialog: 20,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const DESKTOP_MIN_WIDTH = 900;
export const TOP_BAR_HEIGHT = 72;

export const contentWidths = {
  narrow: 400,
  form: 680,
  page: 1100,
  table: 1560,
} as const;
export type ContentWidth = keyof typeof contentWidths;
