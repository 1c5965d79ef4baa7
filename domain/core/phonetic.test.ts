import { foldSpelling } from './phonetic';

test.each([
  ['baktamara', ['Bhaktaamara', 'bhaktāmara', 'भक्तामर', 'ભક્તામર', 'ಭಕ್ತಾಮರ']],
  ['santi', ['Shaanti', 'śānti', 'शान्ति', 'शांति', 'ஶாந்தி']],
  ['gnana', ['gyaana', 'jñāna', 'Dnyana', 'ज्ञान']],
  ['svayanbu', ['Swayambhoo', 'स्वयंभू', 'स्वयम्भू']],
  ['risaba', ['Rishabha', 'ṛṣabha', 'ऋषभ']],
  ['gada 48', ['Gadha-48', ' गढ़ (४८) ']],
])('%s', (folded, spellings) => {
  expect(spellings.map(foldSpelling)).toEqual(spellings.map(() => folded));
});
