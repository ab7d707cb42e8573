export const colors = {
  text: '#141A22',
  textSecondary: '#566173',
  textCaption: '#616D84',
  primary: '#1668C7',
  onPrimary: '#FFFFFF',
  primaryMuted: '#C5DDF7',
  surface: '#FFFFFF',
  surfaceMuted: '#F7FBFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.6)',
  surfaceSelected: '#E8F2FE',
  cardBorder: '#EDF2F8',
  divider: '#EAF0F7',
  fieldBorder: '#DCE6F2',
  controlOutline: '#8794AB',
  track: '#E6EEF8',
  column: 'rgba(220, 230, 242, 0.55)',
  columnActive: '#DCEAFB',
  backdrop: 'rgba(20, 26, 34, 0.4)',
  mediaOverlay: 'rgba(20, 26, 34, 0.72)',
  transparent: 'transparent',
} as const;

/** Each `text` has a contrast of at least 4.5:1 on its `tint`. */
export const tones = {
  blue: { text: '#1668C7', tint: '#E4F0FD' },
  green: { text: '#137A45', tint: '#DFF6E8' },
  amber: { text: '#94590A', tint: '#FDF0D5' },
  red: { text: '#C23434', tint: '#FDE7E7' },
  violet: { text: '#6743C9', tint: '#EEE8FD' },
  teal: { text: '#0B7280', tint: '#DCF4F6' },
  pink: { text: '#B3307A', tint: '#FCE6F2' },
  slate: { text: '#525E70', tint: '#EAEFF5' },
} as const;

export type Tone = keyof typeof tones;

export const pageGradientStops = [
  { offset: '0%', color: '#FFFDF9' },
  { offset: '38%', color: '#F5FAFF' },
  { offset: '72%', color: '#ECF5FE' },
  { offset: '100%', color: '#FBF8EA' },
] as const;
