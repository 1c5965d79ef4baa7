import { languages } from '../core/languages';
import { amountInWords } from './amountInWords';

it.each([
  ['en', 501, 'Five Hundred One Rupees Only'],
  ['en', 125_000, 'One Lakh Twenty Five Thousand Rupees Only'],
  ['hi', 1, 'एक रुपया मात्र'],
  ['hi', 251, 'दो सौ इक्यावन रुपये मात्र'],
  ['hi', 1100, 'एक हज़ार एक सौ रुपये मात्र'],
  ['hi', 5.5, 'पांच रुपये पचास पैसे मात्र'],
  ['gu', 251, 'બસો એકાવન રૂપિયા પૂરા'],
  ['gu', 1_000_000, 'દસ લાખ રૂપિયા પૂરા'],
  ['mr', 101, 'एकशे एक रुपये फक्त'],
  ['mr', 2100, 'दोन हजार शंभर रुपये फक्त'],
  ['kn', 501, 'ಐನೂರ ಒಂದು ರೂಪಾಯಿಗಳು ಮಾತ್ರ'],
  ['kn', 5100, 'ಐದು ಸಾವಿರದ ನೂರು ರೂಪಾಯಿಗಳು ಮಾತ್ರ'],
  ['ta', 1, 'ஒரு ரூபாய் மட்டும்'],
  ['ta', 101, 'நூற்று ஒன்று ரூபாய் மட்டும்'],
  ['ta', 1100, 'ஆயிரத்து நூறு ரூபாய் மட்டும்'],
  ['ta', 2100, 'இரண்டாயிரத்து நூறு ரூபாய் மட்டும்'],
  ['ta', 21_000, 'இருபத்தி ஓராயிரம் ரூபாய் மட்டும்'],
  ['ta', 101_000, 'ஒரு லட்சத்து ஆயிரம் ரூபாய் மட்டும்'],
])('%s: ₹%d', (language, rupees, words) => {
  expect(amountInWords(rupees * 100, language)).toBe(words);
});

it.each(languages)('gives no two amounts the same words in %s', (language) => {
  const amounts = Array.from({ length: 2000 }, (_, index) => [
    index + 1,
    2001 + index * 499,
  ]).flat();
  const phrases = amounts.map((rupees) => amountInWords(rupees * 100, language));
  expect(new Set(phrases).size).toBe(amounts.length);
});
