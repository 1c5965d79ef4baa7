import { explained, shelfText } from './shelfText';

const forgiveness = {
  en: 'I forgive all living beings; may all living beings forgive me. I am a friend to every being, and an enemy to none.',
  hi: 'मैं सब जीवों को क्षमा करता हूँ; सब जीव मुझे क्षमा करें। हर प्राणी से मेरी मित्रता है, किसी से मेरा वैर नहीं।',
  gu: 'હું બધા જીવોને ક્ષમા આપું છું; બધા જીવો મને ક્ષમા આપે. દરેક જીવ સાથે મારે મૈત્રી છે, કોઈ સાથે મારે વેર નથી.',
};

export const digambarKhamemi = shelfText(
  {
    id: 'khamemi-savva-jive',
    title: 'खम्मामि सव्वजीवाणं',
    titleLatin: 'Khammami Savva Jivanam',
    aliases: ['Khamemi Savva Jive', 'Kshamapana', 'Kshamavani', 'Uttam Kshama'],
    category: 'stuti',
    sect: 'digambar',
    recension: 'digambar',
    language: 'pra',
  },
  [
    explained(
      `
खम्मामि सव्वजीवाणं, सव्वे जीवा खमंतु मे।
मित्ती मे सव्वभूदेसु, वेरं मज्झं ण केण वि॥`,
      forgiveness,
    ),
  ],
);

export const shwetambarKhamemi = shelfText(
  {
    id: 'khamemi-savva-jive-shwetambar',
    title: 'खामेमि सव्वजीवे',
    titleLatin: 'Khamemi Savva Jive',
    aliases: ['Kshamapana Sutra', 'Michchhami Dukkadam'],
    category: 'stuti',
    sect: 'shwetambar',
    recension: 'shwetambar',
    language: 'pra',
  },
  [
    explained(
      `
खामेमि सव्वजीवे, सव्वे जीवा खमंतु मे।
मित्ती मे सव्वभूएसु, वेरं मज्झं न केणइ॥`,
      forgiveness,
    ),
  ],
);
