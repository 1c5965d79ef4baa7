import { authors } from './authors';
import { explained, shelfText } from './shelfText';

export const namutthunam = shelfText(
  {
    id: 'namutthunam',
    title: 'नमुत्थुणं सूत्र',
    titleLatin: 'Namutthunam Sutra',
    aliases: ['Namotthunam', 'Shakrastava', 'Pranipat Sutra'],
    ...authors.ganadharas,
    category: 'stuti',
    sect: 'shwetambar',
    language: 'pra',
  },
  [
    explained('नमुत्थु णं अरिहंताणं भगवंताणं॥', {
      en: 'Homage to the Arihants, the blessed ones:',
      hi: 'अरिहंत भगवंतों को नमस्कार हो,',
      gu: 'અરિહંત ભગવંતોને નમસ્કાર હો,',
    }),
    explained('आइगराणं, तित्थयराणं, सयंसंबुद्धाणं॥', {
      en: 'who begin the teaching, found the ford, and awaken by themselves;',
      hi: 'जो धर्म का आरंभ करते हैं, तीर्थ की स्थापना करते हैं और स्वयं बोध पाते हैं;',
      gu: 'જે ધર્મનો આરંભ કરે છે, તીર્થ સ્થાપે છે અને જાતે જ બોધ પામે છે;',
    }),
    explained(
      `
पुरिसुत्तमाणं, पुरिससीहाणं,
पुरिसवर-पुंडरीआणं, पुरिसवर-गंधहत्थीणं॥`,
      {
        en: 'the best of people, who among them are as the lion, the white lotus and the noblest elephant;',
        hi: 'जो पुरुषों में उत्तम हैं, और उनमें सिंह, श्वेत कमल और गंधहस्ती के समान हैं;',
        gu: 'જે પુરુષોમાં ઉત્તમ છે, અને તેમનામાં સિંહ, શ્વેત કમળ અને ગંધહસ્તી જેવા છે;',
      },
    ),
    explained(
      `
लोगुत्तमाणं, लोगनाहाणं, लोगहिआणं,
लोगपईवाणं, लोगपज्जोअगराणं॥`,
      {
        en: 'the highest in the world, its guardians and well-wishers, its lamps and its light;',
        hi: 'जो लोक में उत्तम, लोक के नाथ, हितकारी, दीपक और प्रकाश फैलाने वाले हैं;',
        gu: 'જે લોકમાં ઉત્તમ, લોકના નાથ, હિતકારી, દીપક અને પ્રકાશ ફેલાવનારા છે;',
      },
    ),
    explained(
      `
अभयदयाणं, चक्खुदयाणं, मग्गदयाणं,
सरणदयाणं, बोहिदयाणं॥`,
      {
        en: 'who give freedom from fear, sight, the path, refuge and right faith;',
        hi: 'जो अभय, दृष्टि, मार्ग, शरण और बोधि देते हैं;',
        gu: 'જે અભય, દૃષ્ટિ, માર્ગ, શરણ અને બોધિ આપે છે;',
      },
    ),
    explained(
      `
धम्मदयाणं, धम्मदेसयाणं,
धम्मनायगाणं, धम्मसारहीणं,
धम्मवर-चाउरंत-चक्कवट्टीणं॥`,
      {
        en: 'who give dharma, teach it, lead it and steer it, emperors whose wheel of dharma ends the four kinds of birth;',
        hi: 'जो धर्म के दाता, उपदेशक, नायक और सारथी हैं, और चारों गतियों का अंत करने वाले धर्म-चक्रवर्ती हैं;',
        gu: 'જે ધર્મના દાતા, ઉપદેશક, નાયક અને સારથિ છે, અને ચારેય ગતિનો અંત કરનારા ધર્મચક્રવર્તી છે;',
      },
    ),
    explained(
      `
अप्पडिहय-वरनाण-दंसणधराणं,
विअट्टछउमाणं॥`,
      {
        en: 'whose perfect knowledge and vision nothing can block, and from whom every veil has fallen;',
        hi: 'जिनके श्रेष्ठ ज्ञान और दर्शन को कोई रोक नहीं सकता, और जिनके सब आवरण हट चुके हैं;',
        gu: 'જેમનાં શ્રેષ્ઠ જ્ઞાન અને દર્શનને કોઈ રોકી શકતું નથી, અને જેમનાં બધાં આવરણ હટી ગયાં છે;',
      },
    ),
    explained(
      `
जिणाणं जावयाणं, तिन्नाणं तारयाणं,
बुद्धाणं बोहयाणं, मुत्ताणं मोअगाणं॥`,
      {
        en: 'who have conquered, crossed over, awakened and become free, and who help others to do the same;',
        hi: 'जो स्वयं जीते, तरे, जागे और मुक्त हुए, और दूसरों को जिताते, तारते, जगाते और मुक्त कराते हैं;',
        gu: 'જે પોતે જીત્યા, તર્યા, જાગ્યા અને મુક્ત થયા, અને બીજાને જિતાડે, તારે, જગાડે અને મુક્ત કરાવે છે;',
      },
    ),
    explained(
      `
सव्वन्नूणं, सव्वदरिसीणं,
सिवमयलमरुअ-मणंतमक्खय-मव्वाबाह-मपुणरावित्ति
सिद्धिगइ-नामधेयं ठाणं संपत्ताणं,
नमो जिणाणं जिअभयाणं॥`,
      {
        en: 'who know all and see all, and have reached the place called Siddhi: blessed, still, without sickness, end, decay or pain, from which none returns. Homage to the Jinas, who have conquered fear.',
        hi: 'जो सब जानते और सब देखते हैं, और उस सिद्धिगति को पा चुके हैं जो कल्याणमय, अचल, नीरोग, अनंत, अक्षय और बाधा रहित है, जहाँ से लौटना नहीं होता। भय को जीतने वाले उन जिनों को नमस्कार हो।',
        gu: 'જે બધું જાણે અને બધું જુએ છે, અને કલ્યાણમય, અચળ, નીરોગી, અનંત, અક્ષય અને પીડા વિનાની સિદ્ધિગતિ પામ્યા છે, જ્યાંથી પાછા ફરવાનું નથી. ભયને જીતનારા તે જિનોને નમસ્કાર હો.',
      },
    ),
    explained(
      `
जे अ अईआ सिद्धा,
जे अ भविस्संति णागए काले।
संपइ अ वट्टमाणा,
सव्वे तिविहेण वंदामि॥`,
      {
        en: 'To those liberated in the past, those who will be in time to come, and those who live now: to all I bow in thought, word and deed.',
        hi: 'जो पहले सिद्ध हुए, जो आगे होंगे और जो अभी विद्यमान हैं, उन सबको मैं मन, वचन और काया से वंदन करता हूँ।',
        gu: 'જે પહેલાં સિદ્ધ થયા, જે હવે પછી થશે અને જે અત્યારે વિદ્યમાન છે, તે સૌને હું મન, વચન અને કાયાથી વંદન કરું છું.',
      },
    ),
  ],
);
