export const COLOR = {
  primary: '#0056CC',
  tint: '#E5F1FF',
  track: '#007AFF',
  text: '#000000',
  muted: '#4A4F57',
  surface: '#FFFFFF',
  well: '#F1F3F4',
  rule: '#D5DAE1',
  outline: '#6B7280',
  fine: '#0A9B3C',
  weak: '#FF9500',
  bad: '#DC2018',
  /** Red that keeps 4.5:1 as text on the well and the tint. */
  badText: '#C0170F',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** The map where no tile is saved. */
  unmapped: '#C4C7CC',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const BORDER = { hairline: 1, control: 2, card: 3, bar: 4 } as const;

export const RADIUS = { control: 4, card: 8, sheet: 16, round: 999 } as const;

export const SIZE = { target: 48, mainButton: 56, statusStrip: 56, tabBar: 52, nearest: 68 } as const;

const hardShadow = (offset: number): string => `${offset}px ${offset}px 0px rgba(0, 122, 255, 0.35)`;

/** Values for the `boxShadow` style. */
export const SHADOW = { card: hardShadow(4), map: hardShadow(2) } as const;

/** Each weight is its own family, because Android can't pick a weight within a loaded font. */
export const FONT = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;
