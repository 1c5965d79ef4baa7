import type { InEveryLanguage } from '../../core/languages';
import { type TraditionId, shwetambarTraditions } from '../traditions';
import { composed, words } from '../words';
import { type LunarDate, type TraditionalRule, sud, vad } from './rule';

// prettier-ignore
const eventNames = {
  'janma': words('birth anniversary', 'जन्म दिवस', 'જન્મ દિવસ', 'जन्मदिन', 'ಜನ್ಮ ದಿನ', 'பிறந்த நாள்'),
  'diksha': words('diksha day', 'दीक्षा दिवस', 'દીક્ષા દિવસ', 'दीक्षा दिन', 'ದೀಕ್ಷಾ ದಿನ', 'தீட்சை நாள்'),
  'acharya-pad': words('acharya pad day', 'आचार्य पद दिवस', 'આચાર્ય પદ દિવસ', 'आचार्यपद दिन', 'ಆಚಾರ್ಯ ಪದ ದಿನ', 'ஆச்சார்ய பதவி நாள்'),
  'samadhi': words('samadhi day', 'समाधि दिवस', 'સમાધિ દિવસ', 'समाधी दिन', 'ಸಮಾಧಿ ದಿನ', 'சமாதி நாள்'),
  'punyatithi': words('punyatithi', 'पुण्यतिथि', 'પુણ્યતિથિ', 'पुण्यतिथी', 'ಪುಣ್ಯತಿಥಿ', 'நினைவு நாள்'),
};

const rankNames = {
  acharya: words('Acharya', 'आचार्य', 'આચાર્ય', 'आचार्य', 'ಆಚಾರ್ಯ', 'ஆச்சார்ய'),
  muni: words('Muni', 'मुनि', 'મુનિ', 'मुनी', 'ಮುನಿ', 'முனி'),
};

type Anniversary = [event: keyof typeof eventNames, on: LunarDate];
type Teacher = [rank: keyof typeof rankNames, name: InEveryLanguage, ...Anniversary[]];

const rememberedBy = (keptBy: readonly TraditionId[], teachers: Teacher[]): TraditionalRule[] =>
  teachers.flatMap(([rank, name, ...dates]) =>
    dates.map(([event, on]) => ({
      id: `${rank}-${name.en.toLowerCase().replace(/ /g, '-')}-${event}`,
      kind: `${rank}_tithi` as const,
      title: composed(
        (lang) => `${rankNames[rank][lang]} ${name[lang]} ${eventNames[event][lang]}`,
      ),
      timing: { on },
      keptBy,
    })),
  );

/** Only tithis that a source gives, or that the ephemeris confirms from the event's civil date. */
// prettier-ignore
export const anniversaries: readonly TraditionalRule[] = [
  ...rememberedBy(['digambar'], [
    ['acharya', words('Kundakunda', 'कुंदकुंद', 'કુંદકુંદ', 'कुंदकुंद', 'ಕುಂದಕುಂದ', 'குந்தகுந்தர்'),
      ['janma', sud('magha', 5)]],
    ['acharya', words('Shantisagar', 'शांतिसागर', 'શાંતિસાગર', 'शांतिसागर', 'ಶಾಂತಿಸಾಗರ', 'சாந்திசாகரர்'),
      ['janma', vad('ashadha', 6)], ['samadhi', sud('bhadrapada', 2)]],
    ['acharya', words('Veersagar', 'वीरसागर', 'વીરસાગર', 'वीरसागर', 'ವೀರಸಾಗರ', 'வீரசாகரர்'),
      ['samadhi', vad('ashvina', 15)]],
    ['acharya', words('Shivsagar', 'शिवसागर', 'શિવસાગર', 'शिवसागर', 'ಶಿವಸಾಗರ', 'சிவசாகரர்'),
      ['samadhi', vad('phalguna', 15)]],
    ['acharya', words('Dharmsagar', 'धर्मसागर', 'ધર્મસાગર', 'धर्मसागर', 'ಧರ್ಮಸಾಗರ', 'தர்மசாகரர்'),
      ['samadhi', vad('vaishakha', 9)]],
    ['acharya', words('Gyansagar', 'ज्ञानसागर', 'જ્ઞાનસાગર', 'ज्ञानसागर', 'ಜ್ಞಾನಸಾಗರ', 'ஞானசாகரர்'),
      ['samadhi', vad('jyeshtha', 15)]],
    ['acharya', words('Vimalsagar', 'विमलसागर', 'વિમલસાગર', 'विमलसागर', 'ವಿಮಲಸಾಗರ', 'விமலசாகரர்'),
      ['samadhi', vad('pausha', 12)]],
    ['acharya', words('Vidyasagar', 'विद्यासागर', 'વિદ્યાસાગર', 'विद्यासागर', 'ವಿದ್ಯಾಸಾಗರ', 'வித்யாசாகரர்'),
      ['janma', sud('ashvina', 15)], ['diksha', sud('ashadha', 5)],
      ['acharya-pad', vad('margashirsha', 2)], ['samadhi', sud('magha', 9)]],
    ['muni', words('Sudhasagar', 'सुधासागर', 'સુધાસાગર', 'सुधासागर', 'ಸುಧಾಸಾಗರ', 'சுதாசாகரர்'),
      ['diksha', vad('ashvina', 3)]],
    ['muni', words('Pramansagar', 'प्रमाणसागर', 'પ્રમાણસાગર', 'प्रमाणसागर', 'ಪ್ರಮಾಣಸಾಗರ', 'பிரமாணசாகரர்'),
      ['diksha', sud('chaitra', 13)]],
  ]),
  ...rememberedBy(shwetambarTraditions, [
    ['acharya', words('Hemachandra', 'हेमचंद्र', 'હેમચંદ્રસૂરિ', 'हेमचंद्र', 'ಹೇಮಚಂದ್ರ', 'ஹேமசந்திரர்'),
      ['janma', sud('kartika', 15)]],
    ['acharya', words('Rajendra Suri', 'राजेंद्र सूरि', 'રાજેન્દ્રસૂરિ', 'राजेंद्र सूरी', 'ರಾಜೇಂದ್ರ ಸೂರಿ', 'ராஜேந்திர சூரி'),
      ['punyatithi', sud('pausha', 7)]],
  ]),
  ...rememberedBy(['tapagachchha'], [
    ['acharya', words('Hiravijay Suri', 'हीरविजय सूरि', 'હીરવિજયસૂરિ', 'हीरविजय सूरी', 'ಹೀರವಿಜಯ ಸೂರಿ', 'ஹீரவிஜய சூரி'),
      ['punyatithi', sud('bhadrapada', 11)]],
    ['acharya', words('Vijay Vallabh Suri', 'विजय वल्लभ सूरि', 'વિજય વલ્લભસૂરિ', 'विजय वल्लभ सूरी', 'ವಿಜಯ ವಲ್ಲಭ ಸೂರಿ', 'விஜய வல்லப சூரி'),
      ['janma', sud('kartika', 2)]],
    ['acharya', words('Buddhisagar Suri', 'बुद्धिसागर सूरि', 'બુદ્ધિસાગરસૂરિ', 'बुद्धिसागर सूरी', 'ಬುದ್ಧಿಸಾಗರ ಸೂರಿ', 'புத்திசாகர சூரி'),
      ['punyatithi', vad('ashadha', 3)]],
    ['acharya', words('Ramchandra Suri', 'रामचंद्र सूरि', 'રામચંદ્રસૂરિ', 'रामचंद्र सूरी', 'ರಾಮಚಂದ್ರ ಸೂರಿ', 'ராமசந்திர சூரி'),
      ['punyatithi', vad('shravana', 14)]],
  ]),
  ...rememberedBy(['khartargachchha'], [
    ['acharya', words('Jinadatta Suri', 'जिनदत्त सूरि', 'જિનદત્તસૂરિ', 'जिनदत्त सूरी', 'ಜಿನದತ್ತ ಸೂರಿ', 'ஜினதத்த சூரி'),
      ['punyatithi', sud('ashadha', 11)]],
    ['acharya', words('Manidhari Jinachandra Suri', 'मणिधारी जिनचंद्र सूरि', 'મણિધારી જિનચંદ્રસૂરિ', 'मणिधारी जिनचंद्र सूरी', 'ಮಣಿಧಾರಿ ಜಿನಚಂದ್ರ ಸೂರಿ', 'மணிதாரி ஜினசந்திர சூரி'),
      ['punyatithi', vad('bhadrapada', 14)]],
    ['acharya', words('Jinakushal Suri', 'जिनकुशल सूरि', 'જિનકુશલસૂરિ', 'जिनकुशल सूरी', 'ಜಿನಕುಶಲ ಸೂರಿ', 'ஜினகுசல சூரி'),
      ['punyatithi', vad('phalguna', 15)]],
    ['acharya', words('Jinachandra Suri', 'जिनचंद्र सूरि', 'જિનચંદ્રસૂરિ', 'जिनचंद्र सूरी', 'ಜಿನಚಂದ್ರ ಸೂರಿ', 'ஜினசந்திர சூரி'),
      ['punyatithi', vad('ashvina', 2)]],
    ['acharya', words('Jinakantisagar Suri', 'जिनकांतिसागर सूरि', 'જિનકાંતિસાગરસૂરિ', 'जिनकांतिसागर सूरी', 'ಜಿನಕಾಂತಿಸಾಗರ ಸೂರಿ', 'ஜினகாந்திசாகர சூரி'),
      ['punyatithi', vad('margashirsha', 7)]],
  ]),
  ...rememberedBy(['sthanakvasi'], [
    ['acharya', words('Anand Rishi', 'आनंद ऋषि', 'આનંદઋષિ', 'आनंदऋषी', 'ಆನಂದ ಋಷಿ', 'ஆனந்த ரிஷி'),
      ['janma', sud('shravana', 1)]],
    ['acharya', words('Hastimal', 'हस्तीमल', 'હસ્તીમલ', 'हस्तीमल', 'ಹಸ್ತೀಮಲ್', 'ஹஸ்திமல்'),
      ['punyatithi', sud('vaishakha', 8)]],
    ['muni', words('Mishrimal', 'मिश्रीमल', 'મિશ્રીમલ', 'मिश्रीमल', 'ಮಿಶ್ರೀಮಲ್', 'மிஸ்ரீமல்'),
      ['punyatithi', sud('pausha', 14)]],
    ['muni', words('Chauthmal', 'चौथमल', 'ચૌથમલ', 'चौथमल', 'ಚೌಥಮಲ್', 'சௌத்மல்'),
      ['janma', sud('kartika', 13)]],
  ]),
  ...rememberedBy(['terapanth'], [
    ['acharya', words('Bhikshu', 'भिक्षु', 'ભિક્ષુ', 'भिक्षू', 'ಭಿಕ್ಷು', 'பிக்ஷு'),
      ['punyatithi', sud('bhadrapada', 13)]],
    ['acharya', words('Jeetmal', 'जीतमल', 'જીતમલ', 'जीतमल', 'ಜೀತಮಲ್', 'ஜீத்மல்'),
      ['punyatithi', vad('bhadrapada', 12)]],
    ['acharya', words('Kalugani', 'कालूगणी', 'કાલૂગણી', 'कालूगणी', 'ಕಾಲೂಗಣಿ', 'காலூகணி'),
      ['janma', sud('phalguna', 2)]],
    ['acharya', words('Tulsi', 'तुलसी', 'તુલસી', 'तुलसी', 'ತುಲಸಿ', 'துளசி'),
      ['janma', sud('kartika', 2)], ['punyatithi', vad('ashadha', 3)]],
    ['acharya', words('Mahapragya', 'महाप्रज्ञ', 'મહાપ્રજ્ઞ', 'महाप्रज्ञ', 'ಮಹಾಪ್ರಜ್ಞ', 'மகாபிரக்ஞர்'),
      ['janma', vad('ashadha', 13)], ['punyatithi', vad('vaishakha', 11)]],
    ['acharya', words('Mahashraman', 'महाश्रमण', 'મહાશ્રમણ', 'महाश्रमण', 'ಮಹಾಶ್ರಮಣ', 'மகாஸ்ரமணர்'),
      ['janma', sud('vaishakha', 9)]],
  ]),
];
