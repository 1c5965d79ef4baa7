import { languages } from '@domain/core/languages';
import { monthName, nakshatraName, tithiName } from '@domain/panchang/names';

import { monthCell, nakshatraCell, tithiCell } from './cells';

test.each([
  ['month', 12, monthName, monthCell],
  ['nakshatra', 27, nakshatraName, nakshatraCell],
  ['tithi', 15, (tithi, language) => tithiName({ paksha: 'shukla', tithi }, language), tithiCell],
])('no %s is read as another, in any language', (_, length, nameOf, cell) => {
  const numbers = Array.from({ length }, (_, index) => index + 1);
  for (const language of languages) {
    expect(numbers.map((number) => cell.parse(nameOf(number, language)))).toEqual(numbers);
  }
});
