import { explained, shelfText } from './shelfText';

const homage = {
  en: 'I bow to the Arihants, who have conquered the enemies within. I bow to the Siddhas, the liberated souls. I bow to the Acharyas, who lead the order. I bow to the Upadhyayas, who teach. I bow to all the monks in the world.',
  hi: 'अरिहंतों को नमस्कार हो। सिद्धों को नमस्कार हो। आचार्यों को नमस्कार हो। उपाध्यायों को नमस्कार हो। लोक के सभी साधुओं को नमस्कार हो।',
  gu: 'અરિહંતોને નમસ્કાર હો. સિદ્ધોને નમસ્કાર હો. આચાર્યોને નમસ્કાર હો. ઉપાધ્યાયોને નમસ્કાર હો. લોકના સર્વ સાધુઓને નમસ્કાર હો.',
};
const fruit = {
  en: 'This fivefold bow destroys every sin. Of all that is auspicious, it is the first.',
  hi: 'पाँचों को किया गया यह नमस्कार सब पापों का नाश करता है, और सब मंगलों में पहला मंगल है।',
  gu: 'પાંચેયને કરેલો આ નમસ્કાર બધાં પાપોનો નાશ કરે છે, અને બધાં મંગલોમાં પહેલું મંગલ છે.',
};

export const digambarNavkar = shelfText(
  {
    id: 'navkar-mantra',
    title: 'णमोकार मंत्र',
    titleLatin: 'Namokar Mantra',
    aliases: ['Navkar Mantra', 'Namaskar Mahamantra', 'Panch Namaskar'],
    category: 'stuti',
    sect: 'digambar',
    recension: 'digambar',
    language: 'pra',
  },
  [
    explained(
      `
णमो अरिहंताणं।
णमो सिद्धाणं।
णमो आइरियाणं।
णमो उवज्झायाणं।
णमो लोए सव्वसाहूणं॥`,
      homage,
    ),
    explained(
      `
एसो पंच णमोयारो, सव्वपावप्पणासणो।
मंगलाणं च सव्वेसिं, पढमं होइ मंगलं॥`,
      fruit,
    ),
  ],
);

export const shwetambarNavkar = shelfText(
  {
    id: 'navkar-mantra-shwetambar',
    title: 'नवकार मंत्र',
    titleLatin: 'Navkar Mantra',
    aliases: ['Namokar Mantra', 'Namaskar Mahamantra', 'Panch Namaskar'],
    category: 'stuti',
    sect: 'shwetambar',
    recension: 'shwetambar',
    language: 'pra',
  },
  [
    explained(
      `
नमो अरिहंताणं।
नमो सिद्धाणं।
नमो आयरियाणं।
नमो उवज्झायाणं।
नमो लोए सव्वसाहूणं॥`,
      homage,
    ),
    explained(
      `
एसो पंच नमुक्कारो, सव्वपावप्पणासणो।
मंगलाणं च सव्वेसिं, पढमं हवइ मंगलं॥`,
      fruit,
    ),
  ],
);
