import { formatMobile, mobileSchema } from './mobile';

test.each([
  '98765 43210',
  '098765-43210',
  '+91 9876543210',
  '919876543210',
  '0091 98765 43210',
  '(+91) 98765.43210',
  '\u202a+91 98765 43210\u202c',
  '९८७६५४३२१०',
  '૯૮૭૬૫ ૪૩૨૧૦',
  '೯೮೭೬೫೪೩೨೧೦',
  '௯௮௭௬௫௪௩௨௧௦',
])('%s is one number', (typed) => {
  expect(mobileSchema.parse(typed)).toBe('+919876543210');
});

test.each(['', '98765', '98765432101', '0141 2345678', 'P00005724', '9'.repeat(500)])(
  '%s is no mobile number',
  (typed) => {
    expect(mobileSchema.safeParse(typed).error.issues[0].message).toBe('common:error.mobileFormat');
  },
);

test('a foreign number keeps its country', () => {
  expect(mobileSchema.parse('+44 7400 123456')).toBe('+447400123456');
});

test('a number is shown in groups', () => {
  expect(formatMobile('+919876543210')).toBe('+91 98765 43210');
});
