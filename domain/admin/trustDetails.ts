import { z } from 'zod';

import { sectSchema } from '../core/sects';
import { locatePincode } from '../geo/pincodes';
import { readPincode } from '../geo/pincodeText';
import { placeTypes, type Place } from '../places/place';
import { formatPosition, pinOf, readPosition } from './position';
import { isFilledIn, lineSchema, paragraphsSchema } from './fields';

export const textLimits = { name: 120, addressText: 300, city: 60, description: 1000 };
const TYPED_MAX = 80;

/** What a trust says of itself, as it is typed on the web form or in the app. */
export const typedDetailsSchema = z.strictObject({
  name: lineSchema(1, textLimits.name, 'admin:error.name'),
  type: z.enum(placeTypes, 'admin:error.type'),
  sect: sectSchema.nullable(),
  addressText: lineSchema(1, textLimits.addressText, 'admin:error.address'),
  city: lineSchema(1, textLimits.city, 'admin:error.city'),
  pincode: z
    .string()
    .max(TYPED_MAX, 'admin:error.pincode')
    .transform(readPincode)
    .pipe(z.string('admin:error.pincode')),
  position: z
    .string()
    .max(TYPED_MAX, 'admin:error.position')
    .transform((typed, context) => {
      const position = readPosition(typed);
      if (!position && typed.trim()) context.addIssue('admin:error.position');
      return position;
    }),
  description: paragraphsSchema(0, textLimits.description, 'admin:error.description'),
});
export type TypedDetails = z.input<typeof typedDetailsSchema>;

export const trustDetailsSchema = typedDetailsSchema
  .refine(({ type, sect }) => type !== 'mandir' || sect !== null, {
    path: ['sect'],
    error: 'admin:error.sect',
    when: isFilledIn,
  })
  .transform(({ position, description, ...details }, context) => {
    const pin = pinOf(locatePincode(details.pincode), position);
    if (pin) return { ...details, ...pin, description: description || null };
    context.addIssue(
      position
        ? { code: 'custom', path: ['position'], message: 'admin:error.positionFar' }
        : { code: 'custom', path: ['pincode'], message: 'admin:error.pincodeUnknown' },
    );
    return z.NEVER;
  });
export type TrustDetails = z.output<typeof trustDetailsSchema>;

export function typedDetailsOf(place: Place): TypedDetails {
  const { name, type, sect, addressText, city, pincode, lat, lon } = place;
  const middle = locatePincode(pincode);
  // A pin that only stands for the pincode is left empty, so that it follows a corrected pincode.
  const position = middle?.lat === lat && middle.lon === lon ? '' : formatPosition(place);
  const description = place.description ?? '';
  return { name, type, sect, addressText, city, pincode, position, description };
}

export const newPlace = (id: string, details: TrustDetails, status: Place['status']): Place => ({
  ...details,
  id,
  status,
  acceptsDonations: false,
  is80G: false,
  reg80GText: null,
  headerPhoto: null,
});
