import { type MonthId, monthNumbers } from '../lunarMonth';
import { monthName } from '../names';
import { type TraditionId, shwetambarTraditions, traditionIds } from '../traditions';
import { composed } from '../words';
import { parvTitles } from './parvTitles';
import { type Timing, type TraditionalRule, sud, vad } from './rule';

type ParvId = keyof typeof parvTitles;
type Keepers = readonly TraditionId[];

const all = traditionIds;
const digambar: Keepers = ['digambar'];
const shwetambar = shwetambarTraditions;
const murtipujak: Keepers = ['tapagachchha', 'khartargachchha'];
const panchamiKeepers: Keepers = ['sthanakvasi', 'terapanth'];

const parv = (id: ParvId, keptBy: Keepers, timing: Timing): TraditionalRule => ({
  id,
  kind: 'parv',
  title: parvTitles[id],
  keptBy,
  timing,
});

const great = (...row: Parameters<typeof parv>) => ({ ...parv(...row), great: true });

const announced = (rule: TraditionalRule) => ({ ...rule, announced: true });

/** A parv that comes in several months, each with the month in its id and title. */
const inMonths = (
  months: MonthId[],
  id: ParvId,
  keptBy: Keepers,
  timing: (month: MonthId) => Timing,
): TraditionalRule[] =>
  months.map((month) => ({
    ...parv(id, keptBy, timing(month)),
    id: `${id}-${month}`,
    title: composed((lang) => `${parvTitles[id][lang]} (${monthName(monthNumbers[month], lang)})`),
  }));

/** A vrat has a day for each of its tithis, even for one that is lost. */
const vrat = (month: MonthId, first: number, last: number): Timing => ({
  from: sud(month, first),
  to: sud(month, last),
  atLeast: last - first + 1,
});

const paryushan: Timing = { daysBeforeSamvatsari: 7, days: 8 };
const samvatsari: Timing = { daysBeforeSamvatsari: 0 };
const dasLakshan = (month: MonthId) => vrat(month, 5, 14);
const ashtahnika = (month: MonthId) => vrat(month, 8, 15);
const oli = (month: MonthId) => ({ days: 9, endingOn: sud(month, 15) });
const purnima = (month: MonthId) => ({ on: sud(month, 15) });
const seasonEnds: MonthId[] = ['kartika', 'phalguna', 'ashadha'];

export const parvs: readonly TraditionalRule[] = [
  great('paryushan', murtipujak, paryushan),
  parv('kalpasutra-vachan', murtipujak, { daysBeforeSamvatsari: 4 }),
  parv('mahavir-janma-vachan', murtipujak, { daysBeforeSamvatsari: 3 }),
  great('samvatsari', murtipujak, samvatsari),
  announced({ ...great('paryushan', panchamiKeepers, paryushan), id: 'paryushan-panchami' }),
  announced({ ...great('samvatsari', panchamiKeepers, samvatsari), id: 'samvatsari-panchami' }),

  great('das-lakshan', digambar, dasLakshan('bhadrapada')),
  ...inMonths(['magha', 'chaitra'], 'das-lakshan', digambar, dasLakshan),
  ...inMonths(seasonEnds, 'ashtahnika', digambar, ashtahnika),
  ...inMonths(['chaitra', 'ashvina'], 'ayambil-oli', [...murtipujak, 'sthanakvasi'], oli),
  ...inMonths(seasonEnds, 'chaumasi-chaudas', murtipujak, (month) => ({ on: sud(month, 14) })),
  ...inMonths(seasonEnds, 'chaumasi-pakkhi', panchamiKeepers, purnima).map(announced),

  parv('varshitap-start', shwetambar, { on: vad('chaitra', 8) }),
  parv('rishabh-jayanti', digambar, { on: vad('chaitra', 9) }),
  great('mahavir-janma-kalyanak', all, { on: sud('chaitra', 13) }),
  parv('chaitri-purnima', murtipujak, { on: sud('chaitra', 15) }),
  parv('akshaya-tritiya', all, { on: sud('vaishakha', 3) }),
  parv('shasan-sthapana', murtipujak, { on: sud('vaishakha', 11) }),
  parv('shrut-panchami', digambar, { on: sud('jyeshtha', 5) }),
  parv('chaturmas-sthapana', digambar, { on: sud('ashadha', 14) }),
  parv('guru-purnima', all, { on: sud('ashadha', 15) }),
  parv('terapanth-sthapana', ['terapanth'], { on: sud('ashadha', 15) }),
  parv('veer-shasan-jayanti', digambar, { on: vad('shravana', 1) }),
  parv('moksha-saptami', digambar, { on: sud('shravana', 7) }),
  parv('raksha-bandhan', digambar, { on: sud('shravana', 15) }),
  parv('sodashkaran', digambar, { from: vad('bhadrapada', 1), to: vad('ashvina', 1) }),
  parv('labdhi-vidhan', digambar, vrat('bhadrapada', 1, 3)),
  parv('rot-teej', digambar, { on: sud('bhadrapada', 3) }),
  parv('pushpanjali', digambar, vrat('bhadrapada', 5, 9)),
  parv('sugandh-dashami', digambar, { on: sud('bhadrapada', 10) }),
  parv('ratnatraya', digambar, vrat('bhadrapada', 13, 15)),
  parv('anant-chaturdashi', digambar, { on: sud('bhadrapada', 14) }),
  great('kshamavani', digambar, { on: vad('ashvina', 1) }),
  parv('dhanteras', all, { on: vad('kartika', 13) }),
  great('mahavir-nirvan', all, { on: vad('kartika', 15) }),
  parv('new-year', all, { on: sud('kartika', 1) }),
  parv('gautam-kevaljnana', shwetambar, { on: sud('kartika', 1) }),
  parv('bhai-dooj', all, { on: sud('kartika', 2) }),
  parv('gyan-panchami', shwetambar, { on: sud('kartika', 5) }),
  parv('kartik-purnima', all, { on: sud('kartika', 15) }),
  parv('maun-ekadashi', shwetambar, { on: sud('margashirsha', 11) }),
  parv('paush-dashami', shwetambar, { on: vad('pausha', 10) }),
  parv('meru-trayodashi', murtipujak, { on: vad('magha', 13) }),
  parv('rishabh-nirvan', digambar, { on: vad('magha', 14) }),
  parv('maryada-mahotsav', ['terapanth'], { on: sud('magha', 7) }),
  parv('fagan-feri', murtipujak, { on: sud('phalguna', 13) }),
];

/** A kalyanak goes with the parv that celebrates it, when the operator moves that parv. */
export const kalyanakOfParv: Record<string, string> = {
  'rishabh-jayanti': 'tirthankar-1-janma',
  'rishabh-nirvan': 'tirthankar-1-moksha',
  'meru-trayodashi': 'tirthankar-1-moksha',
  'paush-dashami': 'tirthankar-23-janma',
  'moksha-saptami': 'tirthankar-23-moksha',
  'mahavir-janma-kalyanak': 'tirthankar-24-janma',
  'mahavir-nirvan': 'tirthankar-24-moksha',
};
