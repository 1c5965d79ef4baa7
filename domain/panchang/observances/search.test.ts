import { createAlmanac } from '../almanac';
import { fromIsoDate, toIsoDate } from '../civilDay';
import { toIcsFile } from './icsFile';
import { createObservanceSearch } from './search';

const from = fromIsoDate('2026-09-01');
const searchOf = (tradition) =>
  createObservanceSearch(createAlmanac(tradition), { from, to: from + 385 });
const search = searchOf('tapagachchha');

test.each([
  [
    'paryushan 2026-09-08',
    [
      'When is Paryushan?',
      'paryusan',
      'Paryushan 2026 date',
      'pajusan',
      'PARYUSHANA parva',
      'पर्युषण कब है',
      'પર્યુષણ',
      'ಪರ್ಯುಷಣ',
      'பர்யுஷண்',
    ],
  ],
  [
    'chaudas 2026-09-10',
    ['when is the next Chaudas?', 'chaudash', 'chaturdashi', 'चौदस', 'ચૌદશ', 'pakkhi'],
  ],
  ['ashtami 2026-09-04', ['aatham', 'astami']],
  ['purnima 2026-09-26', ['poonam', 'पूर्णिमा']],
  ['mahavir-nirvan 2026-11-09', ['deepawali', 'divali']],
  ['akshaya-tritiya 2027-05-09', ['akha teej', 'અખાત્રીજ']],
  ['samvatsari 2026-09-15', ['sanvatsari', 'samvat']],
])('finds %s first', (expected, queries) => {
  const firsts = queries
    .map((query) => search(query)[0])
    .map((one) => one && `${one.id} ${toIsoDate(one.from)}`);
  expect(firsts).toEqual(queries.map(() => expected));
});

test('a Digambar who asks for Paryushan finds the Das Lakshan of Bhadrapada, and nonsense finds nothing', () => {
  expect(searchOf('digambar')('paryushan').map(({ id }) => id)).toEqual([
    'das-lakshan',
    'das-lakshan',
  ]);
  expect(search('Easter')).toEqual([]);
});

test('the Sthanakvasi pakkhi is Amavasya and Purnima', () => {
  expect(searchOf('sthanakvasi')('pakkhi').slice(0, 2)).toMatchObject([
    { id: 'amavasya' },
    { id: 'purnima' },
  ]);
});

test('an .ics file has whole days that end the day after, and a title stays text', () => {
  const title = 'Paryushan, 8 days;\nBEGIN:VALARM';
  const file = toIcsFile('Jain', search('paryushan').slice(0, 1), () => ({
    title,
    description: '',
  }));
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20260908',
      'DTEND;VALUE=DATE:20260916',
      'UID:paryushan-9903@parvadeep',
      'SUMMARY:Paryushan\\, 8 days\\;\\nBEGIN:VALARM',
    ]),
  );
});
