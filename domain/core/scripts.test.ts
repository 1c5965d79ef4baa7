import { toLatinDigits } from './digits';
import { splitByScript } from './scripts';

test('text is cut where its script changes, even inside a word', () => {
  expect(splitByScript('₹501 दान, આંગીpuja ಬಸದಿ। தீபம்')).toEqual([
    { script: 'devanagari', text: '₹501 दान, ' },
    { script: 'gujarati', text: 'આંગી' },
    { script: 'latin', text: 'puja ' },
    { script: 'kannada', text: 'ಬಸದಿ। ' },
    { script: 'tamil', text: 'தீபம்' },
  ]);
});

test.each(['०१२३४५६७८९', '૦૧૨૩૪૫૬૭૮૯', '೦೧೨೩೪೫೬೭೮೯', '௦௧௨௩௪௫௬௭௮௯'])('%s are digits', (digits) => {
  expect(toLatinDigits(digits)).toBe('0123456789');
});
