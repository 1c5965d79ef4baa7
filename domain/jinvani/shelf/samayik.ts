import { authors } from './authors';
import { explained, shelfText } from './shelfText';

const sutra = { category: 'scripture', sect: 'shwetambar', language: 'pra' } as const;

export const karemiBhante = shelfText(
  {
    ...sutra,
    id: 'karemi-bhante',
    title: 'करेमि भंते सूत्र',
    titleLatin: 'Karemi Bhante Sutra',
    aliases: ['Samayik Sutra', 'Samayik Pachchakkhan'],
    ...authors.ganadharas,
  },
  [
    explained(
      `
करेमि भंते! सामाइयं,
सावज्जं जोगं पच्चक्खामि,
जाव नियमं पज्जुवासामि,
दुविहं तिविहेणं,
मणेणं वायाए काएणं,
न करेमि न कारवेमि,
तस्स भंते! पडिक्कमामि,
निंदामि गरिहामि,
अप्पाणं वोसिरामि॥`,
      {
        en: 'Revered one, I take up samayik and give up all harmful activity. As long as I keep this vow I will neither do it nor have it done, in thought, word or deed. I turn back from the harm I have done, regret it, confess it, and let go of the self that did it.',
        hi: 'हे भगवन्, मैं सामायिक करता हूँ और पाप वाले कार्यों का त्याग करता हूँ। जब तक इस नियम में हूँ, मन, वचन और काया से उन्हें न करूँगा, न कराऊँगा। पहले किए पापों से पीछे हटता हूँ, उनकी निंदा करता हूँ, उन्हें आपके सामने स्वीकारता हूँ और अपने उस रूप को छोड़ता हूँ।',
        gu: 'હે ભગવન્, હું સામાયિક કરું છું અને પાપવાળાં કાર્યોનો ત્યાગ કરું છું. જ્યાં સુધી આ નિયમમાં છું, મન, વચન અને કાયાથી તે કરીશ નહીં કે કરાવીશ નહીં. પહેલાં કરેલાં પાપોથી પાછો ફરું છું, તેને નિંદું છું, આપની સામે કબૂલું છું અને મારા એ રૂપને છોડું છું.',
      },
    ),
  ],
);

export const panchindiya = shelfText(
  {
    ...sutra,
    id: 'panchindiya-sutra',
    title: 'पंचिंदिय सूत्र',
    titleLatin: 'Panchindiya Sutra',
    aliases: ['Guru Sthapana Sutra'],
  },
  [
    explained(
      `
पंचिंदिय-संवरणो,
तह नवविह-बंभचेर-गुत्तिधरो।
चउविह-कसाय-मुक्को,
इअ अट्ठारस-गुणेहिं संजुत्तो॥`,
      {
        en: 'He restrains the five senses, keeps the nine guards of celibacy and is free of the four passions: these eighteen virtues are his.',
        hi: 'जो पाँच इंद्रियों को वश में रखते हैं, ब्रह्मचर्य की नौ मर्यादाएँ पालते हैं और चार कषायों से मुक्त हैं: इन अठारह गुणों वाले,',
        gu: 'જે પાંચ ઇન્દ્રિયોને વશમાં રાખે છે, બ્રહ્મચર્યની નવ વાડ પાળે છે અને ચાર કષાયથી મુક્ત છે: આ અઢાર ગુણવાળા,',
      },
    ),
    explained(
      `
पंच-महव्वय-जुत्तो,
पंचविहायार-पालण-समत्थो।
पंच-समिओ तिगुत्तो,
छत्तीस-गुणो गुरू मज्झ॥`,
      {
        en: 'He holds the five great vows, follows the fivefold conduct, and keeps the five cares and the three restraints. One with these thirty-six virtues is my guru.',
        hi: 'और जो पाँच महाव्रत, पाँच आचार, पाँच समिति और तीन गुप्ति पालते हैं: ऐसे छत्तीस गुणों वाले मेरे गुरु हैं।',
        gu: 'અને જે પાંચ મહાવ્રત, પાંચ આચાર, પાંચ સમિતિ અને ત્રણ ગુપ્તિ પાળે છે: એવા છત્રીસ ગુણવાળા મારા ગુરુ છે.',
      },
    ),
  ],
);
