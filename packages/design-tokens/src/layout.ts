export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { tile: 11, control: 14, card: 18, bar: 22, sheet: 28, pill: 999 } as const;

export const shadows = {
  control: '0 1px 4px rgba(70, 96, 138, 0.16)',
  card: '0 6px 24px rgba(70, 96, 138, 0.09)',
  floating: '0 12px 40px rgba(70, 96, 138, 0.24)',
} as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 50,
  row: 64,
  formWidth: 640,
  iconStroke: 1.9,
} as const;

/** Minimum window widths of the icon rail and of the sidebar. */
export const breakpoints = { rail: 700, sidebar: 1024 } as const;

export const durations = { fast: 150, normal: 220 } as const;
