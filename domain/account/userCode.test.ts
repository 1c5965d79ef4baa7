import fc from 'fast-check';

import { parseMobile } from './mobile';
import { formatUserCode, parseUserCode, USER_CODE_COUNT, userCodeOf } from './userCode';

const codes = fc.nat(USER_CODE_COUNT - 1).map(userCodeOf);
const holds = (property) => fc.assert(property, { seed: 24, numRuns: 300 });

test.each(['P-0000-5724', 'p 0000 5724', ' P00005724 ', 'P–0000–5724', 'P ००००-५७२४'])(
  '%s is read as the stored code',
  (typed) => {
    expect(parseUserCode(typed)).toBe(userCodeOf(572));
  },
);

test('a shown code reads back, and never as a mobile number', () => {
  holds(
    fc.property(codes, (code) => {
      expect(parseUserCode(formatUserCode(code))).toBe(code);
      expect(parseMobile(formatUserCode(code))).toBeNull();
    }),
  );
});

test('one wrong digit, or two swapped, is caught', () => {
  const position = fc.integer({ min: 1, max: 7 });
  holds(
    fc.property(codes, position, fc.nat(9), (code, at, digit) => {
      const wrong = code.slice(0, at) + digit + code.slice(at + 1);
      const swapped = code.slice(0, at) + code[at + 1] + code[at] + code.slice(at + 2);
      for (const typed of [wrong, swapped]) {
        expect(parseUserCode(typed)).toBe(typed === code ? code : null);
      }
    }),
  );
});
