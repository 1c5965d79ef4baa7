import { expect, test } from '@jest/globals';

import { distanceKm } from '@domain/geo/distance';

import { tempFile } from '../../tests/support/operator';
import { readPlaces } from './readPlaces';

const HEADER = 'name,type,sect,address,city,pincode,lat,lon';
const MANDIR = 'श्री शांतिनाथ मंदिर,mandir,digambar,"4, Namuna Marg",Jaipur,302001,26.9205,75.8082';
const DHARMSHALA = 'Yatri Bhavan,dharmshala,,Taleti Road,Palitana,364270,,';
const clean = [HEADER, MANDIR, DHARMSHALA].join('\n');

const read = (text) => readPlaces(tempFile('places.csv', text));
const withSemicolons = (text) => text.replace(/,(?! )/g, ';');

test('a place is pinned where the file says, or else at its pincode', async () => {
  const [mandir, dharmshala] = await read(clean);
  expect(mandir.details).toEqual({
    name: 'श्री शांतिनाथ मंदिर',
    type: 'mandir',
    sect: 'digambar',
    addressText: '4, Namuna Marg',
    city: 'Jaipur',
    pincode: '302001',
    lat: 26.9205,
    lon: 75.8082,
    description: null,
  });
  expect(dharmshala.details.sect).toBeNull();
  expect(distanceKm(dharmshala.details, { lat: 21.5247, lon: 71.8157 })).toBeLessThan(5);
});

test.each([
  ['a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`],
  ['semicolons', withSemicolons(clean)],
  ['decimal commas', withSemicolons(clean).replaceAll('.', ',')],
  ['another letter case', clean.replace(/^.*|mandir|digambar/g, (text) => text.toUpperCase())],
  ['a title above the header', `Jain places of India,,,\nSaved 19-Apr-2027\n\n${clean}`],
  ['empty rows', clean.replaceAll('\n', '\n,,,,,,,\n\n')],
  ['a column of its own', `${HEADER},visited\n${MANDIR},19/4/27\n${DHARMSHALA},April 2027`],
  ['pincodes as numbers', clean.replace('302001', '"3,02,001"').replace('364270', '364270.00')],
  ['other digits', clean.replace('302001', '३०२ ००१').replace('26.9205', '२६.९२०५° N')],
  [
    'other words',
    clean
      .replace('mandir', 'Temple')
      .replace('dharmshala', 'Dharamshala')
      .replace('digambar', 'Digamber'),
  ],
])("a file with %s gives the clean file's places", async (_, text) => {
  expect(await read(text)).toEqual(await read(clean));
});

test.each([
  [clean.replace('302001', '30201'), 'line 2: pincode "30201" is not an Indian pincode'],
  [clean.replace('302001', '3.020E+05'), 'pincode "3.020E+05" is not an Indian pincode'],
  [clean.replace('364270', '111001'), 'line 3: pincode 111001 is unknown'],
  [clean.replace('dharmshala', 'hotel'), 'line 3: type "hotel" is not one of mandir'],
  [clean.replace('digambar', ''), 'line 2: a mandir needs its sect'],
  [clean.replace('Yatri Bhavan', ''), 'line 3: name is empty'],
  [clean.replace('Jaipur', 'J'.repeat(61)), 'is longer than 60 characters'],
  [clean.replace('75.8082', ''), 'line 2: give both lat and lon, or neither'],
  [clean.replace('26.9205,75.8082', '75.8082,26.9205'), 'line 2: lat and lon are over 150 km'],
  [clean.replace('26.9205', '269205'), 'line 2: lat "269205" is not in degrees'],
  [clean.replace('city', 'town'), 'line 1: the column city is missing'],
  [`${clean}\n${DHARMSHALA}`, '"Yatri Bhavan" in 364270 is also on line 3'],
])('a bad file is refused with the cause (%#)', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});
