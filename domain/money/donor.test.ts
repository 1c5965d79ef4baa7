import { donorSchema } from './donor';
import { maskPan } from './pan';

const typed = { name: '  Meena\n Shah ', pan: ' abcde 1234 f ', address: '' };

it('cleans the name and the PAN, and takes a blank as absent', () => {
  expect(donorSchema.parse(typed)).toEqual({
    name: 'Meena Shah',
    pan: 'ABCDE1234F',
    address: null,
  });
  expect(donorSchema.parse({ ...typed, pan: ' ' }).pan).toBeNull();
});

it.each([
  ['PAN: ABCDE1234F', 'ABCDE1234F'],
  ['Pan No. abcde 1234 f', 'ABCDE1234F'],
  ['PAN NOPQR1234F', 'NOPQR1234F'],
  ['PANPS1234F', 'PANPS1234F'],
])('reads the PAN in "%s"', (pan, clean) => {
  expect(donorSchema.parse({ ...typed, pan }).pan).toBe(clean);
});

it.each([
  [{ name: ' ' }, 'giving:error.nameMissing'],
  [{ name: 'a'.repeat(81) }, 'common:error.nameTooLong'],
  [{ pan: 'ABCD12345F' }, 'common:error.panFormat'],
  [{ address: 'a'.repeat(201) }, 'common:error.addressTooLong'],
])('names what is wrong: case %#', (wrong, cause) => {
  expect(donorSchema.safeParse({ ...typed, ...wrong }).error.issues[0].message).toBe(cause);
});

it('masks all of a PAN but its last four characters', () => {
  expect(maskPan('ABCDE1234F')).toBe('******234F');
});
