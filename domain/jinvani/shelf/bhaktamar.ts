import { authors } from './authors';
import { bhaktamarVerses } from './bhaktamarVerses';
import { shelfText } from './shelfText';

export const digambarBhaktamar = shelfText(
  {
    id: 'bhaktamar-stotra-48',
    title: 'भक्तामर स्तोत्र',
    titleLatin: 'Bhaktamar Stotra',
    aliases: ['Bhaktambar', 'Adinath Stotra'],
    ...authors.manatunga,
    category: 'stuti',
    sect: 'digambar',
    recension: 'digambar',
    language: 'sa',
  },
  bhaktamarVerses,
);

/** Lacks verses 32 to 35, on the drum, the rain of flowers, the halo and the divine speech. */
export const shwetambarBhaktamar = shelfText(
  { ...digambarBhaktamar, id: 'bhaktamar-stotra-44', sect: 'shwetambar', recension: 'shwetambar' },
  [...bhaktamarVerses.slice(0, 31), ...bhaktamarVerses.slice(35)],
);
