const light = {
  page: '#FBF4E8',
  inset: '#FDF9F2',
  card: '#FFFFFF',
  tint: '#FCEBC8',
  ink: '#24160E',
  inkSoft: '#6A5443',
  action: '#F5B13A',
  actionPressed: '#E59A1A',
  onAction: '#2B1700',
  brand: '#8F3410',
  heroFrom: '#A8420F',
  heroTo: '#741C1C',
  onHero: '#FFF8EC',
  good: '#1C6638',
  goodTint: '#E1F2E4',
  caution: '#7A4D00',
  cautionTint: '#FDEFC9',
  bad: '#AC221C',
  badTint: '#FCE6E2',
  info: '#1F5490',
  infoTint: '#E3EEFB',
  line: '#EBDDC6',
  fieldLine: '#8F7862',
  washFrom: '#FFF3DC',
  washTo: '#F6DDB4',
  disc: 'rgba(143, 52, 16, 0.05)',
  scrim: 'rgba(36, 22, 14, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0D1020',
  inset: '#14182B',
  card: '#1A1F35',
  tint: '#372D22',
  ink: '#F1ECE2',
  inkSoft: '#B4B1BF',
  action: '#E9A94A',
  actionPressed: '#CF8A2E',
  onAction: '#221300',
  brand: '#F3BE6E',
  heroFrom: '#6E2A12',
  heroTo: '#3E1424',
  onHero: '#FFF3DF',
  good: '#5FD69A',
  goodTint: '#15332A',
  caution: '#F7C64F',
  cautionTint: '#382E14',
  bad: '#FF9088',
  badTint: '#3F1D24',
  info: '#BFB4FA',
  infoTint: '#272650',
  line: '#2A3050',
  fieldLine: '#787FA0',
  washFrom: '#10142B',
  washTo: '#252340',
  disc: 'rgba(255, 255, 255, 0.035)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const schemes = { light, dark };
export type Scheme = keyof typeof schemes;

/** A meaning, as a text colour on its own ground. */
export const tones = {
  brand: { ink: 'brand', ground: 'tint' },
  good: { ink: 'good', ground: 'goodTint' },
  caution: { ink: 'caution', ground: 'cautionTint' },
  bad: { ink: 'bad', ground: 'badTint' },
  info: { ink: 'info', ground: 'infoTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;
