import { explained, shelfText } from './shelfText';

export const chattariMangalam = shelfText(
  {
    id: 'chattari-mangalam',
    title: 'चत्तारि मंगलं',
    titleLatin: 'Chattari Mangalam',
    aliases: ['Mangal Path', 'Manglik', 'Chattari Dandak'],
    category: 'stuti',
    sect: 'all',
    language: 'pra',
  },
  [
    explained(
      `
चत्तारि मंगलं।
अरिहंता मंगलं।
सिद्धा मंगलं।
साहू मंगलं।
केवलिपण्णत्तो धम्मो मंगलं॥`,
      {
        en: 'Four are auspicious: the Arihants, the Siddhas, the monks, and the dharma taught by the all-knowing.',
        hi: 'मंगल चार हैं: अरिहंत, सिद्ध, साधु, और केवली भगवान का बताया धर्म।',
        gu: 'મંગલ ચાર છે: અરિહંત, સિદ્ધ, સાધુ, અને કેવળી ભગવાને બતાવેલો ધર્મ.',
      },
    ),
    explained(
      `
चत्तारि लोगुत्तमा।
अरिहंता लोगुत्तमा।
सिद्धा लोगुत्तमा।
साहू लोगुत्तमा।
केवलिपण्णत्तो धम्मो लोगुत्तमो॥`,
      {
        en: 'Four are the highest in the world: the Arihants, the Siddhas, the monks, and the dharma taught by the all-knowing.',
        hi: 'लोक में उत्तम चार हैं: अरिहंत, सिद्ध, साधु, और केवली भगवान का बताया धर्म।',
        gu: 'લોકમાં ઉત્તમ ચાર છે: અરિહંત, સિદ્ધ, સાધુ, અને કેવળી ભગવાને બતાવેલો ધર્મ.',
      },
    ),
    explained(
      `
चत्तारि सरणं पव्वज्जामि।
अरिहंते सरणं पव्वज्जामि।
सिद्धे सरणं पव्वज्जामि।
साहू सरणं पव्वज्जामि।
केवलिपण्णत्तं धम्मं सरणं पव्वज्जामि॥`,
      {
        en: 'In four I take refuge: the Arihants, the Siddhas, the monks, and the dharma taught by the all-knowing.',
        hi: 'मैं चार की शरण लेता हूँ: अरिहंतों की, सिद्धों की, साधुओं की, और केवली भगवान के बताए धर्म की।',
        gu: 'હું ચારનું શરણ લઉં છું: અરિહંતોનું, સિદ્ધોનું, સાધુઓનું, અને કેવળી ભગવાને બતાવેલા ધર્મનું.',
      },
    ),
  ],
);
