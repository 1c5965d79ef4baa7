import { authors } from './authors';
import { explained, shelfText } from './shelfText';

const sutra = {
  ...authors.ganadharas,
  category: 'scripture',
  sect: 'shwetambar',
  language: 'pra',
} as const;

export const tassaUttari = shelfText(
  {
    ...sutra,
    id: 'tassa-uttari-sutra',
    title: 'तस्स उत्तरी सूत्र',
    titleLatin: 'Tassa Uttari Sutra',
    aliases: ['Uttarikaran Sutra'],
  },
  [
    explained(
      `
तस्स उत्तरीकरणेणं,
पायच्छित्तकरणेणं,
विसोहीकरणेणं, विसल्लीकरणेणं,
पावाणं कम्माणं निग्घायणट्ठाए,
ठामि काउस्सग्गं॥`,
      {
        en: 'To cleanse that fault further, to atone, to become pure, to draw out the thorns within and to destroy sinful karma, I stand in kayotsarga.',
        hi: 'उस दोष की और शुद्धि के लिए, प्रायश्चित्त के लिए, निर्मल और शल्य रहित होने के लिए तथा पाप कर्मों के नाश के लिए मैं कायोत्सर्ग करता हूँ।',
        gu: 'તે દોષની વધુ શુદ્ધિ માટે, પ્રાયશ્ચિત્ત માટે, નિર્મળ અને શલ્ય વિનાના થવા માટે તથા પાપકર્મોના નાશ માટે હું કાઉસ્સગ્ગ કરું છું.',
      },
    ),
  ],
);

export const annattha = shelfText(
  {
    ...sutra,
    id: 'annattha-sutra',
    title: 'अन्नत्थ सूत्र',
    titleLatin: 'Annattha Sutra',
    aliases: ['Agar Sutra', 'Kausagga Sutra', 'Kayotsarga Sutra'],
  },
  [
    explained(
      `
अन्नत्थ ऊससिएणं, नीससिएणं,
खासिएणं, छीएणं, जंभाइएणं,
उड्डुएणं, वायनिसग्गेणं,
भमलीए, पित्तमुच्छाए॥`,
      {
        en: 'Except for breathing in and out, coughing, sneezing, yawning, belching, passing wind, dizziness and fainting,',
        hi: 'साँस लेने और छोड़ने, खाँसी, छींक, जम्हाई, डकार, वायु निकलने, चक्कर और मूर्छा को छोड़कर,',
        gu: 'શ્વાસ લેવો અને મૂકવો, ઉધરસ, છીંક, બગાસું, ઓડકાર, વાછૂટ, ચક્કર અને મૂર્છા સિવાય,',
      },
    ),
    explained(
      `
सुहुमेहिं अंगसंचालेहिं,
सुहुमेहिं खेलसंचालेहिं,
सुहुमेहिं दिट्ठिसंचालेहिं॥`,
      {
        en: 'and for the slight movements of the limbs, of phlegm and of the eyes:',
        hi: 'और अंगों, कफ तथा दृष्टि की सूक्ष्म हलचल को छोड़कर,',
        gu: 'અને અંગો, કફ તથા દૃષ્ટિના સૂક્ષ્મ હલનચલન સિવાય,',
      },
    ),
    explained(
      `
एवमाइएहिं आगारेहिं,
अभग्गो अविराहिओ,
हुज्ज मे काउस्सग्गो॥`,
      {
        en: 'with these and such allowances, may my kayotsarga be unbroken and unspoiled.',
        hi: 'ऐसी छूटों के साथ मेरा कायोत्सर्ग अखंड और निर्दोष रहे।',
        gu: 'આવી છૂટ સાથે મારો કાઉસ્સગ્ગ અખંડ અને નિર્દોષ રહો.',
      },
    ),
    explained(
      `
जाव अरिहंताणं भगवंताणं,
नमुक्कारेणं न पारेमि॥`,
      {
        en: 'Until I end it by bowing to the blessed Arihants,',
        hi: 'जब तक अरिहंत भगवंतों को नमस्कार करके इसे पूरा न करूँ,',
        gu: 'જ્યાં સુધી અરિહંત ભગવંતોને નમસ્કાર કરીને તે પારું નહીં,',
      },
    ),
    explained(
      `
ताव कायं ठाणेणं, मोणेणं, झाणेणं,
अप्पाणं वोसिरामि॥`,
      {
        en: 'I let go of my body, in stillness, silence and meditation.',
        hi: 'तब तक स्थिर, मौन और ध्यान में रहकर अपनी काया की ममता छोड़ता हूँ।',
        gu: 'ત્યાં સુધી સ્થિર, મૌન અને ધ્યાનમાં રહીને મારી કાયાની મમતા છોડું છું.',
      },
    ),
  ],
);
