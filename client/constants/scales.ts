import type { TextStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 8, card: 12, sheet: 16, pill: 999 } as const;

export const size = {
  border: 1,
  bar: 8,
  dot: 12,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  heroIcon: 48,
  well: 40,
  touch: 48,
  tall: 56,
  formColumn: 440,
  sheetColumn: 520,
  column: 720,
  wideColumn: 1080,
  /** From this window width the app shows a side rail and grids. */
  wideFrom: 900,
  shortUnder: 720,
  rail: 220,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const typography = {
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '600', fontVariant: ['tabular-nums'] },
  amount: { fontSize: 16, lineHeight: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
