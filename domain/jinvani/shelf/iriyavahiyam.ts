import { authors } from './authors';
import { explained, shelfText } from './shelfText';

export const iriyavahiyam = shelfText(
  {
    id: 'iriyavahiyam-sutra',
    title: 'इरियावहियं सूत्र',
    titleLatin: 'Iriyavahiyam Sutra',
    aliases: ['Iriyavahi', 'Iryapathiki Sutra', 'Ichchhakarena'],
    ...authors.ganadharas,
    category: 'scripture',
    sect: 'shwetambar',
    language: 'pra',
  },
  [
    explained(
      `
इच्छाकारेण संदिसह भगवन्!
इरियावहियं पडिक्कमामि?
इच्छं, इच्छामि पडिक्कमिउं॥`,
      {
        en: 'Revered one, if it is your wish, allow me: may I turn back from the harm done as I moved about? As you say. I wish to turn back',
        hi: 'हे भगवन्, इच्छा हो तो आज्ञा दीजिए: क्या मैं चलने-फिरने में लगे दोषों का प्रतिक्रमण करूँ? आज्ञा स्वीकार है। मैं पीछे हटना चाहता हूँ',
        gu: 'હે ભગવન્, ઇચ્છા હોય તો આજ્ઞા આપો: હું હરતાં-ફરતાં લાગેલા દોષોનું પ્રતિક્રમણ કરું? આજ્ઞા સ્વીકારું છું. હું પાછો ફરવા ઇચ્છું છું',
      },
    ),
    explained('इरियावहियाए विराहणाए॥', {
      en: 'from the harm done to living beings on my way,',
      hi: 'मार्ग में हुई जीवों की विराधना से,',
      gu: 'માર્ગમાં થયેલી જીવોની વિરાધનાથી,',
    }),
    explained('गमणागमणे॥', {
      en: 'in going and in coming.',
      hi: 'जो जाते और आते समय हुई हो।',
      gu: 'જે જતાં અને આવતાં થઈ હોય.',
    }),
    explained(
      `
पाणक्कमणे, बीयक्कमणे, हरियक्कमणे,
ओसा-उत्तिंग-पणग-दग-मट्टी-मक्कडा-संताणा-संकमणे॥`,
      {
        en: 'In treading on creatures, seeds or green plants, on dew, ant holes, mould, water, earth or spiders’ webs,',
        hi: 'प्राणियों, बीजों, हरी वनस्पति, ओस, चींटियों के बिल, काई, पानी, मिट्टी या मकड़ी के जालों पर पैर पड़ने से,',
        gu: 'જીવજંતુ, બીજ, લીલી વનસ્પતિ, ઝાકળ, કીડીનાં દર, લીલફૂગ, પાણી, માટી કે કરોળિયાનાં જાળાં પર પગ પડવાથી,',
      },
    ),
    explained('जे मे जीवा विराहिया॥', {
      en: 'whatever beings I have harmed,',
      hi: 'मैंने जिन जीवों को दुख पहुँचाया हो,',
      gu: 'મેં જે જીવોને દુઃખ પહોંચાડ્યું હોય,',
    }),
    explained('एगिंदिया, बेइंदिया, तेइंदिया, चउरिंदिया, पंचिंदिया॥', {
      en: 'of one, two, three, four or five senses:',
      hi: 'वे एक, दो, तीन, चार या पाँच इंद्रियों वाले हों:',
      gu: 'તે એક, બે, ત્રણ, ચાર કે પાંચ ઇન્દ્રિયવાળા હોય:',
    }),
    explained(
      `
अभिहया, वत्तिया, लेसिया,
संघाइया, संघट्टिया, परियाविया,
किलामिया, उद्दविया,
ठाणाओ ठाणं संकामिया,
जीवियाओ ववरोविया,
तस्स मिच्छा मि दुक्कडं॥`,
      {
        en: 'if I have struck them, covered them with dust, rubbed them, heaped them, jostled, pained, wearied or frightened them, moved them from their place or taken their life, may that wrong of mine be undone.',
        hi: 'उन्हें ठोकर मारी हो, धूल से ढका हो, मसला हो, इकट्ठा किया हो, छुआ, सताया, थकाया या डराया हो, उनकी जगह से हटाया हो या उनके प्राण लिए हों, तो मेरा वह दुष्कृत मिथ्या हो।',
        gu: 'તેમને ઠોકર મારી હોય, ધૂળથી ઢાંક્યા હોય, મસળ્યા હોય, ભેગા કર્યા હોય, અડક્યા, સતાવ્યા, થકવ્યા કે ડરાવ્યા હોય, તેમની જગ્યાએથી ખસેડ્યા હોય કે તેમના પ્રાણ લીધા હોય, તો મારું તે દુષ્કૃત મિથ્યા થાઓ.',
      },
    ),
  ],
);
