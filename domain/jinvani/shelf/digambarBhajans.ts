import { authors } from './authors';
import { plainVerses, shelfText } from './shelfText';

const bhajan = { category: 'bhajan', sect: 'digambar', language: 'hi' } as const;

export const abHumAmarBhaye = shelfText(
  {
    ...bhajan,
    id: 'ab-hum-amar-bhaye',
    title: 'अब हम अमर भये न मरेंगे',
    titleLatin: 'Ab Hum Amar Bhaye',
    aliases: [],
    ...authors.dyanatrai,
  },
  plainVerses(`
अब हम अमर भये न मरेंगे।
तन कारन मिथ्यात दियो तज, क्यों करि देह धरेंगे॥

उपजै मरै काल तैं प्रानी, तातैं काल हरेंगे।
राग दोष जग बंध करत हैं, इनको नाश करेंगे॥

देह विनाशी मैं अविनाशी, भेदज्ञान पकरेंगे।
नासी जासी हम थिरवासी, चोखे हो निखरेंगे॥

मरे अनंत बार बिन समझैं, अब सब दुख बिसरेंगे।
द्यानत निपट निकट दो अक्षर, बिन सुमरैं सुमरेंगे॥
`),
);

export const humToKabahun = shelfText(
  {
    ...bhajan,
    id: 'hum-to-kabahu-na-nij-ghar',
    title: 'हम तो कबहुँ न निज घर आये',
    titleLatin: 'Hum To Kabahun Na Nij Ghar Aaye',
    aliases: [],
    ...authors.daulatram,
  },
  plainVerses(`
हम तो कबहुँ न निज घर आये।
पर घर फिरत बहुत दिन बीते, नाम अनेक धराये॥

पर पद निज पद मानि मगन ह्वै, पर परनति लपटाये।
शुद्ध बुद्ध सुखकंद मनोहर, चेतन भाव न भाये॥

नर पशु देव नरक निज जान्यो, परजय बुद्धि लहाये।
अमल अखंड अतुल अविनाशी, आतम गुन नहिं गाये॥

यह बहु भूल भई हमरी फिर, कहा काज पछताये।
दौल तजो अजहूँ विषयन को, सतगुरु वचन सुहाये॥
`),
);

export const bhagwantBhajan = shelfText(
  {
    ...bhajan,
    id: 'bhagwant-bhajan-kyon-bhoola',
    title: 'भगवंत भजन क्यों भूला रे',
    titleLatin: 'Bhagwant Bhajan Kyon Bhoola Re',
    aliases: [],
    ...authors.bhudhardas,
  },
  plainVerses(`
भगवंत भजन क्यों भूला रे।
यह संसार रैन का सुपना, तन धन वारि बबूला रे॥

इस जोवन का कौन भरोसा, पावक में तृण पूला रे।
काल कुदार लिये सिर ठाड़ा, क्या समझै मन फूला रे॥

स्वारथ साधै पाँच पाँव तू, परमारथ को लूला रे।
कहु कैसे सुख पैहै प्राणी, काम करै दुख मूला रे॥

मोह पिशाच छल्यो मति मारै, निज कर कंध वसूला रे।
भज श्री राजमतीवर भूधर, दो दुरमति सिर धूला रे॥
`),
);

export const dekhoJiAdishwar = shelfText(
  {
    ...bhajan,
    id: 'dekho-ji-adishwar-swami',
    title: 'देखो जी आदीश्वर स्वामी',
    titleLatin: 'Dekho Ji Adishwar Swami',
    aliases: [],
    ...authors.daulatram,
  },
  plainVerses(`
देखो जी आदीश्वर स्वामी, कैसा ध्यान लगाया है।
कर ऊपर कर सुभग विराजै, आसन थिर ठहराया है॥

जगत विभूति भूति सम तजकर, निजानंद पद ध्याया है।
सुरभित श्वासा आशा वासा, नासा दृष्टि सुहाया है॥

कंचन वरन चलै मन रंच न, सुरगिरि ज्यों थिर थाया है।
जास पास अहि मोर मृगी हरि, जाति विरोध नशाया है॥

शुध उपयोग हुताशन में जिन, वसुविधि समिध जलाया है।
श्यामलि अलकावलि सिर सोहै, मानो धुआँ उड़ाया है॥

जीवन मरन अलाभ लाभ जिन, तृन मनि को सम भाया है।
सुर नर नाग नमहिं पद जाके, दौल तास जस गाया है॥
`),
);

export const panchParmeshthiAarti = shelfText(
  {
    ...bhajan,
    id: 'panch-parmeshthi-aarti',
    title: 'पंच परमेष्ठी आरती',
    titleLatin: 'Panch Parmeshthi Aarti',
    aliases: ['Ih Vidhi Mangal Aarti Kije'],
    ...authors.dyanatrai,
  },
  plainVerses(`
इह विधि मंगल आरति कीजै।
पंच परम पद भज सुख लीजै॥

पहली आरति श्री जिनराजा।
भवदधि पार उतार जिहाजा॥

दूसरि आरति सिद्धन केरी।
सुमिरन करत मिटै भव फेरी॥

तीजी आरति सूरि मुनिंदा।
जनम मरन दुख दूर करिंदा॥

चौथी आरति श्री उवझाया।
दर्शन देखत पाप पलाया॥

पाँचमि आरति साधु तिहारी।
कुमति विनाशन शिव अधिकारी॥

छट्ठी ग्यारह प्रतिमा धारी।
श्रावक वंदौं आनंदकारी॥

सातमि आरति श्री जिनवानी।
द्यानत सुरग मुकति सुखदानी॥
`),
);
