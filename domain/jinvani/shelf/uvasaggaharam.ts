import { authors } from './authors';
import { explained, shelfText } from './shelfText';

export const uvasaggaharam = shelfText(
  {
    id: 'uvasaggaharam',
    title: 'उवसग्गहरं स्तोत्र',
    titleLatin: 'Uvasaggaharam Stotra',
    aliases: ['Upsargahar Stotra', 'Parshvanath Stavan'],
    ...authors.bhadrabahu,
    category: 'stuti',
    sect: 'shwetambar',
    language: 'pra',
  },
  [
    explained(
      `
उवसग्गहरं पासं,
पासं वंदामि कम्म-घण-मुक्कं।
विसहर-विस-निन्नासं,
मंगल-कल्लाण-आवासं॥`,
      {
        en: 'I bow to Parshvanath, whose attendant Parshva takes troubles away. He is free of the mass of karma, destroys the serpent’s poison, and is the home of blessing and well-being.',
        hi: 'उपसर्ग हरने वाला पार्श्व यक्ष जिनका सेवक है, जो कर्मों के समूह से मुक्त हैं, साँप के विष को मिटाते हैं और मंगल तथा कल्याण के धाम हैं, उन पार्श्वनाथ को मैं वंदन करता हूँ।',
        gu: 'ઉપસર્ગ હરનાર પાર્શ્વ યક્ષ જેમનો સેવક છે, જે કર્મોના સમૂહથી મુક્ત છે, સાપનું ઝેર મટાડે છે અને મંગલ તથા કલ્યાણનું ધામ છે, તે પાર્શ્વનાથને હું વંદન કરું છું.',
      },
    ),
    explained(
      `
विसहर-फुलिंग-मंतं,
कंठे धारेइ जो सया मणुओ।
तस्स गह-रोग-मारी,
दुट्ठ-जरा जंति उवसामं॥`,
      {
        en: 'For one who always keeps the Visahara Phulinga mantra on the lips, ill stars, sickness, plague and harsh fevers are stilled.',
        hi: 'जो मनुष्य विसहर फुलिंग मंत्र को सदा कंठ में रखता है, उसके ग्रह-दोष, रोग, महामारी और कठिन ज्वर शांत हो जाते हैं।',
        gu: 'જે મનુષ્ય વિસહર ફુલિંગ મંત્રને સદા કંઠમાં રાખે છે, તેના ગ્રહદોષ, રોગ, મરકી અને આકરા તાવ શમી જાય છે.',
      },
    ),
    explained(
      `
चिट्ठउ दूरे मंतो,
तुज्झ पणामो वि बहुफलो होइ।
नर-तिरिएसु वि जीवा,
पावंति न दुक्ख-दोगच्चं॥`,
      {
        en: 'Let the mantra be: even a bow to you bears much fruit. Whether born human or animal, such souls meet neither sorrow nor want.',
        hi: 'मंत्र तो दूर रहा, आपको किया प्रणाम भी बहुत फल देता है। ऐसे जीव मनुष्य या तिर्यंच गति में भी दुख और दुर्दशा नहीं पाते।',
        gu: 'મંત્ર તો દૂર રહ્યો, આપને કરેલો પ્રણામ પણ ઘણું ફળ આપે છે. એવા જીવો મનુષ્ય કે તિર્યંચ ગતિમાં પણ દુઃખ અને દુર્દશા પામતા નથી.',
      },
    ),
    explained(
      `
तुह सम्मत्ते लद्धे,
चिंतामणि-कप्पपायवब्भहिए।
पावंति अविग्घेणं,
जीवा अयरामरं ठाणं॥`,
      {
        en: 'Your right faith is worth more than the wishing gem and the wishing tree. Souls who gain it reach, unhindered, the place beyond age and death.',
        hi: 'आपका सम्यक्त्व चिंतामणि और कल्पवृक्ष से भी बढ़कर है। उसे पाकर जीव बिना विघ्न के अजर-अमर स्थान पा लेते हैं।',
        gu: 'આપનું સમ્યક્ત્વ ચિંતામણિ અને કલ્પવૃક્ષથી પણ ચઢિયાતું છે. તે પામીને જીવો વિઘ્ન વિના અજર-અમર સ્થાને પહોંચે છે.',
      },
    ),
    explained(
      `
इअ संथुओ महायस,
भत्तिब्भर-निब्भरेण हिअएण।
ता देव दिज्ज बोहिं,
भवे भवे पास जिणचंद॥`,
      {
        en: 'So I have praised you, glorious one, with a heart brimming with devotion. Lord Parshva, moon among the Jinas, grant me right faith in life after life.',
        hi: 'हे महायशस्वी, भक्ति से भरे हृदय से मैंने आपकी यह स्तुति की है। हे जिनों में चंद्र समान पार्श्व देव, मुझे हर भव में बोधि दीजिए।',
        gu: 'હે મહાયશસ્વી, ભક્તિથી છલકાતા હૃદયે મેં આપની આ સ્તુતિ કરી છે. હે જિનોમાં ચંદ્ર સમાન પાર્શ્વ દેવ, મને ભવોભવ બોધિ આપજો.',
      },
    ),
  ],
);
