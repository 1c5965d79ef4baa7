import { createHash } from 'node:crypto';

import { z } from 'zod';

import { PIN_WITHIN_KM, pinOf, readDegrees } from '@domain/admin/position';
import { textLimits, typedDetailsSchema, type TrustDetails } from '@domain/admin/trustDetails';
import { idSchema } from '@domain/core/collections';
import { sects } from '@domain/core/sects';
import { locatePincode } from '@domain/geo/pincodes';
import { readPincode } from '@domain/geo/pincodeText';
import { remember } from '@domain/panchang/remember';
import { placeTypes } from '@domain/places/place';

import { cellOf, choiceCell, looseName, textCell } from '../csv/cells';
import { readCsv } from '../csv/readCsv';
import { printable } from '../table';

export interface ListedPlace {
  id: string;
  details: TrustDetails;
  /** False when the pin only stands for the pincode. */
  hasOwnPin: boolean;
}

const otherWords = {
  mandir: ['temple', 'derasar', 'jinalaya', 'jinalay', 'basadi'],
  gaushala: ['goshala', 'panjrapole'],
  aushadhalaya: ['aushadhalay'],
  dharmshala: ['dharamshala', 'dharmashala'],
  digambar: ['digamber', 'digambara'],
  shwetambar: ['shwetamber', 'shvetambar', 'shvetambara', 'swetambar', 'swetamber', 'svetambara'],
};

const usualWord = (typed: string): string =>
  Object.entries(otherWords).find(([, words]) => words.includes(looseName(typed)))?.[0] ?? typed;

const wordCell = <const Choice extends string>(choices: readonly Choice[]) =>
  textCell.transform(usualWord).pipe(choiceCell(choices));

/** The forms' own rule for the field, in the operator's words. */
const detailCell = (field: keyof typeof textLimits) =>
  textCell.transform((typed, context) => {
    const text = typedDetailsSchema.shape[field].safeParse(typed).data;
    if (text === undefined) context.addIssue(`is longer than ${textLimits[field]} characters`);
    return text ?? z.NEVER;
  });

const degreesCell = cellOf('in degrees, such as 26.9205', readDegrees).optional();

const columnsSchema = z.object({
  id: cellOf(
    'made of letters, digits, - and _',
    (typed) => idSchema.safeParse(typed).data ?? null,
  ).optional(),
  name: detailCell('name'),
  type: wordCell(placeTypes),
  sect: wordCell(sects).optional(),
  address: detailCell('addressText'),
  city: detailCell('city'),
  // A spreadsheet takes a pincode for a number, and may add decimals or, losing digits, an exponent.
  pincode: cellOf('an Indian pincode', (typed) =>
    readPincode(/^([\d\s,-]+?)([.,]0{1,2})?$/.exec(typed)?.[1] ?? ''),
  ),
  lat: degreesCell,
  lon: degreesCell,
  description: detailCell('description').optional(),
});
type Row = z.output<typeof columnsSchema>;

const located = remember((pincode) => ({ area: locatePincode(String(pincode)) }));

const pinOfRow = ({ pincode, lat, lon }: Row) =>
  pinOf(located(Number(pincode)).area, lat && lon ? { lat, lon } : null);

const rowSchema = columnsSchema.superRefine((row, context) => {
  if (row.type === 'mandir' && !row.sect) context.addIssue('a mandir needs its sect');
  if (!row.lat !== !row.lon) context.addIssue('give both lat and lon, or neither');
  if (!pinOfRow(row)) {
    context.addIssue(
      row.lat
        ? `lat and lon are over ${PIN_WITHIN_KM} km from pincode ${row.pincode}; are they swapped?`
        : `pincode ${row.pincode} is unknown; check it, or give lat and lon`,
    );
  }
});

/** Without an id of its own, a place is known by its name, type and pincode. */
const idOf = ({ id, name, type, pincode }: Row): string =>
  id ??
  `${pincode}-${createHash('sha256')
    .update(`${type} ${looseName(name)}`)
    .digest('hex')
    .slice(0, 10)}`;

export async function readPlaces(file: string): Promise<ListedPlace[]> {
  const rows = await readCsv(file, rowSchema, {
    keyOf: ({ id, name, type, pincode }) =>
      id ? `the id ${id}` : `without an id, the ${type} "${printable(name)}" in ${pincode}`,
  });
  return rows.flatMap((row) => {
    const { name, type, sect = null, address, city, pincode, description = null } = row;
    const pin = pinOfRow(row);
    const details = { name, type, sect, addressText: address, city, pincode, description };
    return pin
      ? { id: idOf(row), details: { ...details, ...pin }, hasOwnPin: Boolean(row.lat) }
      : [];
  });
}
