import { describe, expect, test } from '@jest/globals';

import { distanceKm } from '../geo/distance';
import { readPosition } from './position';
import { newPlace, trustDetailsSchema, typedDetailsOf } from './trustDetails';

const typed = {
  name: 'Shri Shantinath Mandir',
  type: 'mandir',
  sect: 'digambar',
  addressText: '4 Namuna Marg',
  city: 'Jaipur',
  pincode: '302001',
  position: '',
  description: '',
};

const faultsOf = (changes) =>
  Object.fromEntries(
    trustDetailsSchema
      .safeParse({ ...typed, ...changes })
      .error.issues.map(({ path, message }) => [path.join(), message]),
  );

describe('a position', () => {
  test.each([
    '26.9205, 75.8082',
    '26.9205,75.8082',
    ' 26.9205 75.8082 ',
    '(26.9205000, 75.8082000)',
    '26.92050° N, 75.80820° E',
    `26°55'13.8"N 75°48'29.5"E`,
    '26° 55′ 13.8″ N, 75° 48′ 29.5″ E',
    '२६.९२०५, ७५.८०८२',
  ])('is read from %s', (text) => {
    expect(distanceKm(readPosition(text), { lat: 26.9205, lon: 75.8082 })).toBeLessThan(0.002);
  });

  test.each([
    '26.9205',
    '26,9205',
    '26.9, 75.8, 12.5',
    '26.9205° S, 75.8082° E',
    'near the station',
  ])('is not guessed from %s', (text) => expect(readPosition(text)).toBeNull());
});

describe("a trust's details", () => {
  test('are tidied, and pinned at the pincode when no position is given', () => {
    const details = trustDetailsSchema.parse({
      ...typed,
      name: '  Shri  Shantinath\nMandir ',
      pincode: '३०२ ००१',
      description: ' Darshan at 6. \r\n\r\n\r\n\r\nAarti at 7. ',
    });
    expect(details).toMatchObject({
      name: 'Shri Shantinath Mandir',
      pincode: '302001',
      description: 'Darshan at 6.\n\nAarti at 7.',
    });
    expect(distanceKm(details, { lat: 26.9175, lon: 75.8037 })).toBeLessThan(5);
  });

  test('have all their faults told at once', () => {
    expect(faultsOf({ name: ' ', sect: null, pincode: '3020', position: 'here' })).toEqual({
      name: 'admin:error.name',
      sect: 'admin:error.sect',
      pincode: 'admin:error.pincode',
      position: 'admin:error.position',
    });
  });

  test.each(['75.8082, 26.9205', '18.9455, 72.8285'])('cannot be pinned at %s', (position) => {
    expect(faultsOf({ position })).toEqual({ position: 'admin:error.positionFar' });
  });

  test('need a position if their pincode is in no table', () => {
    expect(faultsOf({ pincode: '111001' })).toEqual({ pincode: 'admin:error.pincodeUnknown' });
    const pinned = { ...typed, pincode: '111001', position: '28.65, 77.22' };
    expect(trustDetailsSchema.parse(pinned)).toMatchObject({ lat: 28.65, lon: 77.22 });
  });

  test.each(['', '26.92050, 75.80820'])('return to the form with the position "%s"', (position) => {
    const place = newPlace('id', trustDetailsSchema.parse({ ...typed, position }), 'approved');
    expect(typedDetailsOf(place)).toEqual({ ...typed, position });
  });
});
