import type { InEveryLanguage } from '../core/languages';
import { words } from './words';

export type Emblem =
  | 'bull'
  | 'elephant'
  | 'horse'
  | 'monkey'
  | 'goose'
  | 'curlew'
  | 'redLotus'
  | 'swastika'
  | 'crescent'
  | 'crocodile'
  | 'wishingTree'
  | 'shrivatsa'
  | 'rhinoceros'
  | 'buffalo'
  | 'boar'
  | 'porcupine'
  | 'falcon'
  | 'vajra'
  | 'deer'
  | 'goat'
  | 'fish'
  | 'nandyavarta'
  | 'kalash'
  | 'tortoise'
  | 'blueLotus'
  | 'conch'
  | 'serpent'
  | 'lion';

export type BodyColour = 'golden' | 'red' | 'white' | 'green' | 'blue' | 'black';

/** The two sects whose accounts of the Tirthankaras differ. */
export type Lineage = 'digambar' | 'shwetambar';

export interface Tirthankar {
  /** From 1, Rishabhdev, to 24, Mahavir. */
  number: number;
  name: InEveryLanguage;
  emblem: Emblem;
  colour: BodyColour;
}

type Traits = Omit<Tirthankar, 'number'>;

// prettier-ignore
const digambarAccount: readonly (readonly [Emblem, BodyColour, InEveryLanguage])[] = [
  ['bull', 'golden', words('Rishabhdev', 'ऋषभदेव', 'ઋષભદેવ', 'ऋषभदेव', 'ಋಷಭದೇವ', 'ரிஷபதேவர்')],
  ['elephant', 'golden', words('Ajitnath', 'अजितनाथ', 'અજિતનાથ', 'अजितनाथ', 'ಅಜಿತನಾಥ', 'அஜிதநாதர்')],
  ['horse', 'golden', words('Sambhavnath', 'संभवनाथ', 'સંભવનાથ', 'संभवनाथ', 'ಸಂಭವನಾಥ', 'சம்பவநாதர்')],
  ['monkey', 'golden', words('Abhinandannath', 'अभिनंदननाथ', 'અભિનંદનસ્વામી', 'अभिनंदननाथ', 'ಅಭಿನಂದನನಾಥ', 'அபிநந்தனர்')],
  ['goose', 'golden', words('Sumatinath', 'सुमतिनाथ', 'સુમતિનાથ', 'सुमतिनाथ', 'ಸುಮತಿನಾಥ', 'சுமதிநாதர்')],
  ['redLotus', 'red', words('Padmaprabh', 'पद्मप्रभ', 'પદ્મપ્રભ', 'पद्मप्रभ', 'ಪದ್ಮಪ್ರಭ', 'பத்மபிரபர்')],
  ['swastika', 'green', words('Suparshvanath', 'सुपार्श्वनाथ', 'સુપાર્શ્વનાથ', 'सुपार्श्वनाथ', 'ಸುಪಾರ್ಶ್ವನಾಥ', 'சுபார்சுவநாதர்')],
  ['crescent', 'white', words('Chandraprabh', 'चंद्रप्रभ', 'ચંદ્રપ્રભ', 'चंद्रप्रभ', 'ಚಂದ್ರಪ್ರಭ', 'சந்திரபிரபர்')],
  ['crocodile', 'white', words('Pushpadant', 'पुष्पदंत', 'પુષ્પદંત', 'पुष्पदंत', 'ಪುಷ್ಪದಂತ', 'புஷ்பதந்தர்')],
  ['wishingTree', 'golden', words('Shitalnath', 'शीतलनाथ', 'શીતલનાથ', 'शीतलनाथ', 'ಶೀತಲನಾಥ', 'சீதளநாதர்')],
  ['rhinoceros', 'golden', words('Shreyansnath', 'श्रेयांसनाथ', 'શ્રેયાંસનાથ', 'श्रेयांसनाथ', 'ಶ್ರೇಯಾಂಸನಾಥ', 'சிரேயாம்சநாதர்')],
  ['buffalo', 'red', words('Vasupujya', 'वासुपूज्य', 'વાસુપૂજ્ય', 'वासुपूज्य', 'ವಾಸುಪೂಜ್ಯ', 'வாசுபூஜ்யர்')],
  ['boar', 'golden', words('Vimalnath', 'विमलनाथ', 'વિમલનાથ', 'विमलनाथ', 'ವಿಮಲನಾಥ', 'விமலநாதர்')],
  ['porcupine', 'golden', words('Anantnath', 'अनंतनाथ', 'અનંતનાથ', 'अनंतनाथ', 'ಅನಂತನಾಥ', 'அனந்தநாதர்')],
  ['vajra', 'golden', words('Dharmanath', 'धर्मनाथ', 'ધર્મનાથ', 'धर्मनाथ', 'ಧರ್ಮನಾಥ', 'தர்மநாதர்')],
  ['deer', 'golden', words('Shantinath', 'शांतिनाथ', 'શાંતિનાથ', 'शांतिनाथ', 'ಶಾಂತಿನಾಥ', 'சாந்திநாதர்')],
  ['goat', 'golden', words('Kunthunath', 'कुंथुनाथ', 'કુંથુનાથ', 'कुंथुनाथ', 'ಕುಂಥುನಾಥ', 'குந்துநாதர்')],
  ['fish', 'golden', words('Aranath', 'अरनाथ', 'અરનાથ', 'अरनाथ', 'ಅರನಾಥ', 'அரநாதர்')],
  ['kalash', 'golden', words('Mallinath', 'मल्लिनाथ', 'મલ્લિનાથ', 'मल्लिनाथ', 'ಮಲ್ಲಿನಾಥ', 'மல்லிநாதர்')],
  ['tortoise', 'black', words('Munisuvrat', 'मुनिसुव्रत', 'મુનિસુવ્રત', 'मुनिसुव्रत', 'ಮುನಿಸುವ್ರತ', 'முனிசுவிரதர்')],
  ['blueLotus', 'golden', words('Naminath', 'नमिनाथ', 'નમિનાથ', 'नमिनाथ', 'ನಮಿನಾಥ', 'நமிநாதர்')],
  ['conch', 'black', words('Neminath', 'नेमिनाथ', 'નેમિનાથ', 'नेमिनाथ', 'ನೇಮಿನಾಥ', 'நேமிநாதர்')],
  ['serpent', 'green', words('Parshvanath', 'पार्श्वनाथ', 'પાર્શ્વનાથ', 'पार्श्वनाथ', 'ಪಾರ್ಶ್ವನಾಥ', 'பார்சுவநாதர்')],
  ['lion', 'golden', words('Mahavir', 'महावीर', 'મહાવીર', 'महावीर', 'ಮಹಾವೀರ', 'மகாவீரர்')],
];

const shwetambarDifferences: Record<number, Partial<Traits>> = {
  5: { emblem: 'curlew' },
  7: { colour: 'golden' },
  9: {
    name: words('Suvidhinath', 'सुविधिनाथ', 'સુવિધિનાથ', 'सुविधिनाथ', 'ಸುವಿಧಿನಾಥ', 'சுவிதிநாதர்'),
  },
  10: { emblem: 'shrivatsa' },
  14: { emblem: 'falcon' },
  18: { emblem: 'nandyavarta' },
  19: { colour: 'blue' },
  23: { colour: 'blue' },
};

const digambar = digambarAccount.map(([emblem, colour, name], index): Tirthankar => ({
  number: index + 1,
  name,
  emblem,
  colour,
}));

/** The 24 Tirthankaras in order, as each sect names and depicts them. */
export const tirthankaras: Record<Lineage, readonly Tirthankar[]> = {
  digambar,
  shwetambar: digambar.map((jina) => ({ ...jina, ...shwetambarDifferences[jina.number] })),
};
