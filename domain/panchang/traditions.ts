import type { Sect } from '../core/sects';

export const shwetambarTraditions = [
  'tapagachchha',
  'khartargachchha',
  'sthanakvasi',
  'terapanth',
] as const;

/** `common` is for those who follow none: the sunrise tithi, and what all the others share. */
export const traditionIds = ['digambar', ...shwetambarTraditions, 'common'] as const;
export type TraditionId = (typeof traditionIds)[number];

export interface Tradition {
  sect: Sect;
  /** How long after sunrise a tithi must last for that day to keep it. */
  holdMinutes: number;
  /** Which of its two days keeps a doubled tithi. */
  doubledOn: 'first' | 'second';
  /** Tithis that go to the next day when lost. Any other stays on the day on which it begins. */
  lostGoesForward: readonly number[];
  /** The tithis of each fortnight that are days of restraint. */
  parvaTithis: readonly number[];
  /**
   * Chaudas stays next to Punam or Amas, Samvatsari next to Panchami, and no parva tithi is named
   * twice: the tithi before them is lost or doubled in their stead.
   */
  shieldsParvas: boolean;
  /** The tithi of each fortnight's pratikraman. */
  pakkhi: 14 | 15;
  samvatsari: {
    tithi: number;
    /** The last two count an adhik month, so they can come a month before the ordinary Bhadrapada. */
    month: 'bhadrapada' | 'firstBhadrapada' | 'secondAfterChaumasi';
  };
}

const sunriseRule: Tradition = {
  sect: 'shwetambar',
  holdMinutes: 0,
  doubledOn: 'first',
  lostGoesForward: [],
  parvaTithis: [2, 5, 8, 11, 14, 15],
  shieldsParvas: false,
  pakkhi: 14,
  samvatsari: { tithi: 5, month: 'bhadrapada' },
};

export const traditions: Record<TraditionId, Tradition> = {
  digambar: { ...sunriseRule, sect: 'digambar', holdMinutes: 144, parvaTithis: [8, 14] },
  tapagachchha: {
    ...sunriseRule,
    doubledOn: 'second',
    shieldsParvas: true,
    samvatsari: { tithi: 4, month: 'bhadrapada' },
  },
  khartargachchha: {
    ...sunriseRule,
    lostGoesForward: [14],
    samvatsari: { tithi: 4, month: 'secondAfterChaumasi' },
  },
  sthanakvasi: { ...sunriseRule, pakkhi: 15 },
  terapanth: { ...sunriseRule, pakkhi: 15, samvatsari: { tithi: 5, month: 'firstBhadrapada' } },
  common: { ...sunriseRule, sect: 'other', parvaTithis: [8, 14] },
};

export const traditionsOpenTo = (sect: Sect): readonly TraditionId[] =>
  traditionIds.filter((id) => sect === 'other' || traditions[id].sect === sect);

/** Null for a Shwetambar who has not said: a guess could put Samvatsari a month off. */
export function traditionFor(sect: Sect, chosen: TraditionId | null): TraditionId | null {
  if (chosen && traditionsOpenTo(sect).includes(chosen)) return chosen;
  return ({ digambar: 'digambar', shwetambar: null, other: 'common' } as const)[sect];
}
