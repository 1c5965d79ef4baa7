import { authors } from './authors';
import { explained, shelfText } from './shelfText';

export const logassa = shelfText(
  {
    id: 'logassa',
    title: 'लोगस्स सूत्र',
    titleLatin: 'Logassa Sutra',
    aliases: ['Chaturvimshati Stava', 'Chauvisattho', 'Namastava'],
    ...authors.ganadharas,
    category: 'stuti',
    sect: 'shwetambar',
    language: 'pra',
  },
  [
    explained(
      `
लोगस्स उज्जोअगरे,
धम्मतित्थयरे जिणे।
अरिहंते कित्तइस्सं,
चउवीसं पि केवली॥`,
      {
        en: 'I shall praise all twenty-four all-knowing Arihants: the Jinas who light up the world and found the ford of dharma.',
        hi: 'लोक में उजाला करने वाले और धर्मतीर्थ की स्थापना करने वाले चौबीसों केवली अरिहंत जिनों का मैं कीर्तन करूँगा।',
        gu: 'લોકમાં અજવાળું કરનારા અને ધર્મતીર્થ સ્થાપનારા ચોવીસેય કેવળી અરિહંત જિનોનું હું કીર્તન કરીશ.',
      },
    ),
    explained(
      `
उसभमजिअं च वंदे,
संभवमभिणंदणं च सुमइं च।
पउमप्पहं सुपासं,
जिणं च चंदप्पहं वंदे॥`,
      {
        en: 'I bow to the Jinas Rishabha, Ajita, Sambhava, Abhinandana, Sumati, Padmaprabha, Suparshva and Chandraprabha.',
        hi: 'ऋषभ, अजित, संभव, अभिनंदन, सुमति, पद्मप्रभ, सुपार्श्व और चंद्रप्रभ जिन को मैं वंदन करता हूँ।',
        gu: 'ઋષભ, અજિત, સંભવ, અભિનંદન, સુમતિ, પદ્મપ્રભ, સુપાર્શ્વ અને ચંદ્રપ્રભ જિનને હું વંદન કરું છું.',
      },
    ),
    explained(
      `
सुविहिं च पुप्फदंतं,
सीअल-सिज्जंस-वासुपुज्जं च।
विमलमणंतं च जिणं,
धम्मं संतिं च वंदामि॥`,
      {
        en: 'I bow to the Jinas Suvidhi, also called Pushpadanta, Shitala, Shreyansa, Vasupujya, Vimala, Ananta, Dharma and Shanti.',
        hi: 'सुविधि यानी पुष्पदंत, शीतल, श्रेयांस, वासुपूज्य, विमल, अनंत, धर्म और शांति जिन को मैं वंदन करता हूँ।',
        gu: 'સુવિધિ એટલે પુષ્પદંત, શીતલ, શ્રેયાંસ, વાસુપૂજ્ય, વિમલ, અનંત, ધર્મ અને શાંતિ જિનને હું વંદન કરું છું.',
      },
    ),
    explained(
      `
कुंथुं अरं च मल्लिं,
वंदे मुणिसुव्वयं नमिजिणं च।
वंदामि रिट्ठनेमिं,
पासं तह वद्धमाणं च॥`,
      {
        en: 'I bow to the Jinas Kunthu, Ara, Malli, Munisuvrata, Nami, Arishtanemi, Parshva and Vardhamana.',
        hi: 'कुंथु, अर, मल्लि, मुनिसुव्रत, नमि, अरिष्टनेमि, पार्श्व और वर्धमान जिन को मैं वंदन करता हूँ।',
        gu: 'કુંથુ, અર, મલ્લિ, મુનિસુવ્રત, નમિ, અરિષ્ટનેમિ, પાર્શ્વ અને વર્ધમાન જિનને હું વંદન કરું છું.',
      },
    ),
    explained(
      `
एवं मए अभिथुआ,
विहुय-रय-मला पहीण-जर-मरणा।
चउवीसं पि जिणवरा,
तित्थयरा मे पसीयंतु॥`,
      {
        en: 'They have shaken off the dust of karma, and are past age and death. May the twenty-four Tirthankaras whom I have so praised be gracious to me.',
        hi: 'जिन्होंने कर्म की धूल और मैल झाड़ दी है और जो जरा-मरण से परे हैं, मेरे द्वारा स्तुति किए गए वे चौबीसों तीर्थंकर मुझ पर प्रसन्न हों।',
        gu: 'જેમણે કર્મની રજ અને મેલ ખંખેરી નાખ્યાં છે અને જે જરા-મરણથી પર છે, મેં સ્તવેલા તે ચોવીસેય તીર્થંકરો મારા પર પ્રસન્ન થાઓ.',
      },
    ),
    explained(
      `
कित्तिय-वंदिय-महिया,
जे ए लोगस्स उत्तमा सिद्धा।
आरुग्ग-बोहिलाभं,
समाहिवरमुत्तमं दिंतु॥`,
      {
        en: 'Praised, honoured and worshipped, they are the Siddhas, highest in the world. May they give me health of soul, right faith and the deepest calm.',
        hi: 'जिनका कीर्तन, वंदन और पूजन होता है और जो लोक में उत्तम सिद्ध हैं, वे मुझे आत्मा का आरोग्य, बोधि और उत्तम समाधि दें।',
        gu: 'જેમનું કીર્તન, વંદન અને પૂજન થાય છે અને જે લોકમાં ઉત્તમ સિદ્ધ છે, તેઓ મને આત્માનું આરોગ્ય, બોધિ અને ઉત્તમ સમાધિ આપો.',
      },
    ),
    explained(
      `
चंदेसु निम्मलयरा,
आइच्चेसु अहियं पयासयरा।
सागरवर-गंभीरा,
सिद्धा सिद्धिं मम दिसंतु॥`,
      {
        en: 'Purer than moons, brighter than suns, deep as the great ocean: may the Siddhas show me liberation.',
        hi: 'चंद्रमाओं से अधिक निर्मल, सूर्यों से अधिक प्रकाश देने वाले और महासागर जैसे गंभीर सिद्ध मुझे सिद्धि दें।',
        gu: 'ચંદ્રોથી વધુ નિર્મળ, સૂર્યોથી વધુ પ્રકાશ આપનારા અને મહાસાગર જેવા ગંભીર સિદ્ધો મને સિદ્ધિ આપો.',
      },
    ),
  ],
);
