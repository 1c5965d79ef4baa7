import { testBackend } from '../support/backend';
import { operate, tempFile } from '../support/operator';

const { context, dump, reset } = testBackend();
beforeEach(reset);

const publish = (kind, ...lines) =>
  operate(context, 'import', kind, tempFile('rows.csv', lines.join('\n')));
const yearOf = async (name) => (await dump())[`almanacYears/${name}`];

test('calendar rows, as an almanac spells them, reach the year that phones read', async () => {
  const lines = [
    'Date;Tradition;Paksha;Tithi;Nakshatra;Jain month;Sunrise',
    '15/01/2027;Digambar;સુદ;આઠમ;रेवती;Paush;7:15',
    '७/१/२०२७;shwetambar;Krishna;30;;Magh;',
  ];
  expect((await publish('calendar', ...lines)).output).toBe(
    'calendar: 5 added, 0 changed, 0 unchanged',
  );
  expect((await yearOf('digambar-2027')).days).toMatchObject([
    { date: '2027-01-15', paksha: 'shukla', tithi: 8, nakshatra: 27, jainMonth: null },
  ]);
  expect((await yearOf('terapanth-2027')).days).toMatchObject([
    { date: '2027-01-07', paksha: 'krishna', tithi: 15, jainMonth: 10 },
  ]);

  const before = await dump();
  expect((await publish('calendar', ...lines)).output).toContain('0 added, 0 changed, 5 unchanged');
  expect(await dump()).toEqual(before);
});

test('a corrected observance replaces its earlier row, and can be withdrawn', async () => {
  await publish('observances', 'date,tradition,id', '2027-09-04,sthanakvasi,Samvatsari');
  const again = await publish(
    'observances',
    'date,tradition,id',
    '2027-09-05,sthanakvasi,samvatsari',
  );
  expect(again.output).toContain('0 added, 1 changed');
  expect((await yearOf('sthanakvasi-2027')).observances).toMatchObject([
    { observanceId: 'samvatsari-panchami', date: '2027-09-05', title: { gu: 'સંવત્સરી' } },
  ]);

  expect((await operate(context, 'withdraw', 'observances', '2027-09-04')).exitCode).toBe(1);
  await operate(context, 'withdraw', 'observances', '2027-09-05');
  expect(await dump()).toEqual({});
});

test.each([
  [
    'calendar',
    'date,tradition,paksha,tithi',
    '2027-01-15,all,sud,7',
    '2027-01-16,all,vad,8',
    'whose sunrise has Shukla Ashtami',
  ],
  [
    'calendar',
    'date,tradition,paksha,tithi',
    '2027-01-15,all,sud,7',
    '2027-01-22,all,sud,16',
    'is not a tithi',
  ],
  [
    'calendar',
    'date,tradition,paksha,tithi',
    '2027-01-15,all,sud,7',
    '2027-01-15,all,sud,8',
    'is also on line 2',
  ],
  [
    'observances',
    'date,tradition,id',
    '2027-10-29,all,mahavir-nirvan',
    '2027-09-05,digambar,samvatsari',
    'not an observance of digambar',
  ],
  [
    'observances',
    'date,tradition,id',
    '2027-10-29,all,mahavir-nirvan',
    '2027-05-09,digambar,das-lakshan',
    'more than 45 days',
  ],
  [
    'thoughts',
    'date,text_en,attribution',
    '2027-01-15,Words,Someone',
    '2027-01-16,Words,',
    'attribution is empty',
  ],
])('%s (%s): after %s, the row %s stops the whole file', async (kind, header, good, bad, cause) => {
  const { exitCode, errors } = await publish(kind, header, good, bad);
  expect(exitCode).toBe(1);
  expect(errors).toMatch(new RegExp(`line 3: .*${cause}`));
  expect(await dump()).toEqual({});
});
