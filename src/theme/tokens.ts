import type { TextStyle } from 'react-native';

export const palette = {
  page: '#F3F4F2',
  card: '#FFFFFF',
  field: '#EBEDEA',
  line: '#D9DCD7',
  outline: '#767C76',
  ink: '#171B18',
  quiet: '#555C56',
  onDark: '#FFFFFF',
  veil: 'rgba(0, 0, 0, 0.5)',
  good: '#14632F',
  goodWash: '#DFF2E3',
  bad: '#AB1F1A',
  badWash: '#FCE6E3',
  caution: '#6E4700',
  cautionWash: '#FFF0C7',
  star: '#B26F00',
  spotlight: '#FFDF3D',
  grass: '#23733A',
  mownGrass: '#2A7E42',
  chalk: 'rgba(255, 255, 255, 0.6)',
  chalkWash: 'rgba(255, 255, 255, 0.3)',
  emptyPlate: '#14492A',
} as const;

export const space = { hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const radii = { tag: 6, card: 12, sheet: 20, round: 999 } as const;

/** Heights are minimums, so that text can grow. */
export const metrics = { target: 48, control: 56, widestPage: 560 } as const;

export const elevation = {
  card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)' },
} as const;

export const typography = {
  title: { fontFamily: 'Barlow_700Bold', fontSize: 20 },
  strong: { fontFamily: 'Barlow_600SemiBold', fontSize: 16 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16 },
  label: { fontFamily: 'Barlow_600SemiBold', fontSize: 14 },
  detail: { fontFamily: 'Barlow_400Regular', fontSize: 14 },
  tag: { fontFamily: 'Barlow_600SemiBold', fontSize: 12 },
  plate: { fontFamily: 'BarlowSemiCondensed_600SemiBold', fontSize: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const TONES = {
  plain: { ink: palette.quiet, wash: palette.field },
  good: { ink: palette.good, wash: palette.goodWash },
  caution: { ink: palette.caution, wash: palette.cautionWash },
  bad: { ink: palette.bad, wash: palette.badWash },
} as const;

export type Tone = keyof typeof TONES;
