import { z } from 'zod';

import { tempFile } from '../../tests/support/operator';
import { choiceCell, dateCell, textCell, timeCell, wholeNumberCell } from './cells';
import { readCsv } from './readCsv';

const schema = z.object({
  date: dateCell,
  kind: choiceCell(['parv', 'acharya_tithi']),
  titleEn: textCell,
  titleHi: textCell.optional(),
});
const read = (content) =>
  readCsv(tempFile('days.csv', content), schema, { keyOf: (row) => row.date });
const HEADER = 'date,kind,titleEn';
const ROWS = '2027-02-01,parv,"Ashtami, bright"\n2027-02-25,acharya_tithi,Kundkund';

test.each([
  ['clean', `${HEADER}\n${ROWS}\n`],
  ['with a BOM and CRLF', `\ufeff${HEADER}\n${ROWS}`.replaceAll('\n', '\r\n')],
  ['under a title, with empty rows', `Days, 2027\n,,\n\n${HEADER}\n\n${ROWS}\n,,\n`],
  ['pasted together from two sheets', `${HEADER}\n${ROWS.replace('\n', `\n${HEADER}\n`)}`],
  [
    'with semicolons and the day first',
    'Days\nDATE; Kind ;Title (en)\n01.02.2027;PARV;Ashtami, bright\n25.02.2027;Acharya tithi;Kundkund',
  ],
  [
    'with tabs and the month first',
    'title_en\tNotes\tdate\tkind\nAshtami, bright\tcheck\t2/1/27\tparv\nKundkund\t\t2/25/27\tacharya-tithi',
  ],
])('a file %s gives the same rows', async (_, content) => {
  expect(await read(content)).toEqual([
    { date: '2027-02-01', kind: 'parv', titleEn: 'Ashtami, bright' },
    { date: '2027-02-25', kind: 'acharya_tithi', titleEn: 'Kundkund' },
  ]);
});

test.each([
  [`${HEADER}\n01/02/2027,parv,A`, 'line 2: date "01/02/2027" could be 2027-02-01 or 2027-01-02'],
  [
    `${HEADER}\n25/01/2027,parv,A\n01/26/2027,parv,B\n01/02/2027,parv,C`,
    'line 4: date "01/02/2027" could be',
  ],
  [`${HEADER}\n2027-02-30,parv,A`, 'line 2: date "2027-02-30" is not a date'],
  [
    `Title\n\n${HEADER}\n2027-02-01,parv,"Two\nlines"\n2027-02-02,feast,B`,
    'line 6: kind "feast" is not one of parv, acharya_tithi',
  ],
  [`${HEADER}\n2027-02-01,parv`, 'line 2: titleEn is empty'],
  [`${HEADER}\n2027-02-01,parv,Ashtami, bright`, 'line 2: it has more cells than the header'],
  [
    `${HEADER}\n2027-02-01,parv,"Ashtami\n2027-02-02,parv,B`,
    'line 2: a quotation mark is not closed',
  ],
  [`${HEADER}\n${ROWS}\n1 Feb 2027,parv,Again`, 'line 4: 2027-02-01 is also on line 2'],
  ['date,titleEn\n2027-02-01,A', 'line 1: the column kind is missing'],
  [`${HEADER},Date\n${ROWS}`, 'line 1: the column date comes twice'],
  [`${HEADER},Title Hindi\n${ROWS}`, 'is it meant to be titleHi?'],
  [HEADER, 'no row follows the header'],
  ['', 'no row names the columns (date, kind, titleEn, titleHi)'],
  [Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 'it is not UTF-8 text'],
])('a bad file is refused with its cause: %#', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test.each([
  '2027/4/19',
  '20270419',
  '19-04-2027',
  '4/19/27',
  '19-Apr-27',
  '19th April, 2027',
  'Monday, April 19, 2027',
  '2027-04-19 00:00:00',
  '2027-04-19T00:00:00.000Z',
  '१९/०४/२०२७',
])('%s is 19 April 2027', (typed) => {
  expect(dateCell.parse(typed)).toBe('2027-04-19');
});

test.each([
  [timeCell, '6:05', '06:05'],
  [timeCell, '6.45 PM', '18:45'],
  [timeCell, '12:10:00 am', '00:10'],
  [timeCell, '24:00', undefined],
  [timeCell, '13:00 pm', undefined],
  [wholeNumberCell, '૧,૦૦,૦૦૦', 100_000],
  [wholeNumberCell, '12.0', 12],
  [wholeNumberCell, '1.000', undefined],
  [wholeNumberCell, '1,5', undefined],
  [dateCell, '46496', undefined],
  [dateCell, '2027-04-18T18:30:00Z', undefined],
])('a cell is read rightly or not at all: %#', (cell, typed, value) => {
  expect(cell.safeParse(typed).data).toBe(value);
});
