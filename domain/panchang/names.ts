import type { InEveryLanguage, Language } from '../core/languages';
import { type Reckoning, monthIn } from './lunarMonth';
import type { NamedTithi, Paksha } from './tithi';
import { words } from './words';

/** Looks up a name by its number, from 1, in each language's comma-separated list. */
const numbered = (lists: InEveryLanguage) => (number: number, language: Language) =>
  lists[language].split(',')[number - 1] ?? '';

export const monthName = numbered({
  en: 'Chaitra,Vaishakha,Jyeshtha,Ashadha,Shravana,Bhadrapada,Ashvina,Kartika,Margashirsha,Pausha,Magha,Phalguna',
  hi: 'चैत्र,वैशाख,ज्येष्ठ,आषाढ़,श्रावण,भाद्रपद,आश्विन,कार्तिक,मार्गशीर्ष,पौष,माघ,फाल्गुन',
  gu: 'ચૈત્ર,વૈશાખ,જેઠ,અષાઢ,શ્રાવણ,ભાદરવા,આસો,કારતક,માગશર,પોષ,મહા,ફાગણ',
  mr: 'चैत्र,वैशाख,ज्येष्ठ,आषाढ,श्रावण,भाद्रपद,आश्विन,कार्तिक,मार्गशीर्ष,पौष,माघ,फाल्गुन',
  kn: 'ಚೈತ್ರ,ವೈಶಾಖ,ಜ್ಯೇಷ್ಠ,ಆಷಾಢ,ಶ್ರಾವಣ,ಭಾದ್ರಪದ,ಆಶ್ವಯುಜ,ಕಾರ್ತಿಕ,ಮಾರ್ಗಶಿರ,ಪುಷ್ಯ,ಮಾಘ,ಫಾಲ್ಗುಣ',
  ta: 'சைத்ர,வைசாக,ஜேஷ்ட,ஆஷாட,சிராவண,பாத்ரபத,ஆஸ்வின,கார்த்திக,மார்கசீர்ஷ,பௌஷ,மாக,பால்குன',
});

const tithiNames = numbered({
  en: 'Ekam,Dooj,Teej,Chauth,Panchami,Chhath,Saptami,Ashtami,Navami,Dashami,Ekadashi,Baras,Teras,Chaudas,Purnima,Amavasya',
  hi: 'प्रतिपदा,द्वितीया,तृतीया,चतुर्थी,पंचमी,षष्ठी,सप्तमी,अष्टमी,नवमी,दशमी,एकादशी,द्वादशी,त्रयोदशी,चतुर्दशी,पूर्णिमा,अमावस्या',
  gu: 'એકમ,બીજ,ત્રીજ,ચોથ,પાંચમ,છઠ,સાતમ,આઠમ,નોમ,દશમ,અગિયારસ,બારસ,તેરસ,ચૌદસ,પૂનમ,અમાસ',
  mr: 'प्रतिपदा,द्वितीया,तृतीया,चतुर्थी,पंचमी,षष्ठी,सप्तमी,अष्टमी,नवमी,दशमी,एकादशी,द्वादशी,त्रयोदशी,चतुर्दशी,पौर्णिमा,अमावास्या',
  kn: 'ಪಾಡ್ಯ,ಬಿದಿಗೆ,ತದಿಗೆ,ಚೌತಿ,ಪಂಚಮಿ,ಷಷ್ಠಿ,ಸಪ್ತಮಿ,ಅಷ್ಟಮಿ,ನವಮಿ,ದಶಮಿ,ಏಕಾದಶಿ,ದ್ವಾದಶಿ,ತ್ರಯೋದಶಿ,ಚತುರ್ದಶಿ,ಹುಣ್ಣಿಮೆ,ಅಮಾವಾಸ್ಯೆ',
  ta: 'பிரதமை,துவிதியை,திருதியை,சதுர்த்தி,பஞ்சமி,சஷ்டி,சப்தமி,அஷ்டமி,நவமி,தசமி,ஏகாதசி,துவாதசி,திரயோதசி,சதுர்தசி,பௌர்ணமி,அமாவாசை',
});

export const tithiName = ({ paksha, tithi }: NamedTithi, language: Language): string =>
  tithiNames(tithi === 15 && paksha === 'krishna' ? 16 : tithi, language);

export const pakshaNames: Record<Paksha, InEveryLanguage> = {
  shukla: words('Shukla', 'शुक्ल', 'સુદ', 'शुक्ल', 'ಶುಕ್ಲ', 'சுக்ல'),
  krishna: words('Krishna', 'कृष्ण', 'વદ', 'कृष्ण', 'ಕೃಷ್ಣ', 'கிருஷ்ண'),
};

const ADHIK = words('Adhik', 'अधिक', 'અધિક', 'अधिक', 'ಅಧಿಕ', 'அதிக');

/** Such as "Shukla Ashtami". */
export const fullTithiName = (named: NamedTithi, language: Language): string =>
  `${pakshaNames[named.paksha][language]} ${tithiName(named, language)}`;

/** Such as "Adhik Jyeshtha". */
export function fullMonthName(
  fortnight: { month: number; adhik: boolean; paksha: Paksha },
  reckoning: Reckoning,
  language: Language,
): string {
  const name = monthName(monthIn(reckoning, fortnight), language);
  return fortnight.adhik ? `${ADHIK[language]} ${name}` : name;
}

export const nakshatraName = numbered({
  en: 'Ashvini,Bharani,Krittika,Rohini,Mrigashira,Ardra,Punarvasu,Pushya,Ashlesha,Magha,Purva Phalguni,Uttara Phalguni,Hasta,Chitra,Swati,Vishakha,Anuradha,Jyeshtha,Mula,Purva Ashadha,Uttara Ashadha,Shravana,Dhanishtha,Shatabhisha,Purva Bhadrapada,Uttara Bhadrapada,Revati',
  hi: 'अश्विनी,भरणी,कृत्तिका,रोहिणी,मृगशिरा,आर्द्रा,पुनर्वसु,पुष्य,आश्लेषा,मघा,पूर्वा फाल्गुनी,उत्तरा फाल्गुनी,हस्त,चित्रा,स्वाति,विशाखा,अनुराधा,ज्येष्ठा,मूल,पूर्वाषाढ़ा,उत्तराषाढ़ा,श्रवण,धनिष्ठा,शतभिषा,पूर्वा भाद्रपद,उत्तरा भाद्रपद,रेवती',
  gu: 'અશ્વિની,ભરણી,કૃત્તિકા,રોહિણી,મૃગશીર્ષ,આર્દ્રા,પુનર્વસુ,પુષ્ય,આશ્લેષા,મઘા,પૂર્વા ફાલ્ગુની,ઉત્તરા ફાલ્ગુની,હસ્ત,ચિત્રા,સ્વાતિ,વિશાખા,અનુરાધા,જ્યેષ્ઠા,મૂળ,પૂર્વાષાઢા,ઉત્તરાષાઢા,શ્રવણ,ધનિષ્ઠા,શતભિષા,પૂર્વા ભાદ્રપદ,ઉત્તરા ભાદ્રપદ,રેવતી',
  mr: 'अश्विनी,भरणी,कृत्तिका,रोहिणी,मृग,आर्द्रा,पुनर्वसू,पुष्य,आश्लेषा,मघा,पूर्वा फाल्गुनी,उत्तरा फाल्गुनी,हस्त,चित्रा,स्वाती,विशाखा,अनुराधा,ज्येष्ठा,मूळ,पूर्वाषाढा,उत्तराषाढा,श्रवण,धनिष्ठा,शततारका,पूर्वा भाद्रपदा,उत्तरा भाद्रपदा,रेवती',
  kn: 'ಅಶ್ವಿನಿ,ಭರಣಿ,ಕೃತ್ತಿಕಾ,ರೋಹಿಣಿ,ಮೃಗಶಿರಾ,ಆರ್ದ್ರಾ,ಪುನರ್ವಸು,ಪುಷ್ಯ,ಆಶ್ಲೇಷಾ,ಮಘಾ,ಪೂರ್ವ ಫಲ್ಗುಣಿ,ಉತ್ತರ ಫಲ್ಗುಣಿ,ಹಸ್ತ,ಚಿತ್ರಾ,ಸ್ವಾತಿ,ವಿಶಾಖಾ,ಅನುರಾಧಾ,ಜ್ಯೇಷ್ಠಾ,ಮೂಲಾ,ಪೂರ್ವಾಷಾಢ,ಉತ್ತರಾಷಾಢ,ಶ್ರವಣ,ಧನಿಷ್ಠಾ,ಶತಭಿಷಾ,ಪೂರ್ವಾಭಾದ್ರ,ಉತ್ತರಾಭಾದ್ರ,ರೇವತಿ',
  ta: 'அசுவினி,பரணி,கார்த்திகை,ரோகிணி,மிருகசீரிடம்,திருவாதிரை,புனர்பூசம்,பூசம்,ஆயில்யம்,மகம்,பூரம்,உத்திரம்,அஸ்தம்,சித்திரை,சுவாதி,விசாகம்,அனுஷம்,கேட்டை,மூலம்,பூராடம்,உத்திராடம்,திருவோணம்,அவிட்டம்,சதயம்,பூரட்டாதி,உத்திரட்டாதி,ரேவதி',
});

export const yogaName = numbered({
  en: 'Vishkambha,Priti,Ayushman,Saubhagya,Shobhana,Atiganda,Sukarma,Dhriti,Shula,Ganda,Vriddhi,Dhruva,Vyaghata,Harshana,Vajra,Siddhi,Vyatipata,Variyan,Parigha,Shiva,Siddha,Sadhya,Shubha,Shukla,Brahma,Indra,Vaidhriti',
  hi: 'विष्कुंभ,प्रीति,आयुष्मान,सौभाग्य,शोभन,अतिगंड,सुकर्मा,धृति,शूल,गंड,वृद्धि,ध्रुव,व्याघात,हर्षण,वज्र,सिद्धि,व्यतीपात,वरीयान,परिघ,शिव,सिद्ध,साध्य,शुभ,शुक्ल,ब्रह्म,इंद्र,वैधृति',
  gu: 'વિષ્કુંભ,પ્રીતિ,આયુષ્માન,સૌભાગ્ય,શોભન,અતિગંડ,સુકર્મા,ધૃતિ,શૂલ,ગંડ,વૃદ્ધિ,ધ્રુવ,વ્યાઘાત,હર્ષણ,વજ્ર,સિદ્ધિ,વ્યતીપાત,વરીયાન,પરિઘ,શિવ,સિદ્ધ,સાધ્ય,શુભ,શુક્લ,બ્રહ્મ,ઇન્દ્ર,વૈધૃતિ',
  mr: 'विष्कंभ,प्रीती,आयुष्मान,सौभाग्य,शोभन,अतिगंड,सुकर्मा,धृती,शूल,गंड,वृद्धी,ध्रुव,व्याघात,हर्षण,वज्र,सिद्धी,व्यतिपात,वरीयान,परिघ,शिव,सिद्ध,साध्य,शुभ,शुक्ल,ब्रह्मा,ऐंद्र,वैधृती',
  kn: 'ವಿಷ್ಕಂಭ,ಪ್ರೀತಿ,ಆಯುಷ್ಮಾನ್,ಸೌಭಾಗ್ಯ,ಶೋಭನ,ಅತಿಗಂಡ,ಸುಕರ್ಮ,ಧೃತಿ,ಶೂಲ,ಗಂಡ,ವೃದ್ಧಿ,ಧ್ರುವ,ವ್ಯಾಘಾತ,ಹರ್ಷಣ,ವಜ್ರ,ಸಿದ್ಧಿ,ವ್ಯತೀಪಾತ,ವರೀಯಾನ್,ಪರಿಘ,ಶಿವ,ಸಿದ್ಧ,ಸಾಧ್ಯ,ಶುಭ,ಶುಕ್ಲ,ಬ್ರಹ್ಮ,ಐಂದ್ರ,ವೈಧೃತಿ',
  ta: 'விஷ்கம்பம்,பிரீதி,ஆயுஷ்மான்,சௌபாக்கியம்,சோபனம்,அதிகண்டம்,சுகர்மம்,திருதி,சூலம்,கண்டம்,விருத்தி,துருவம்,வியாகாதம்,ஹர்ஷணம்,வஜ்ரம்,சித்தி,வியதீபாதம்,வரீயான்,பரிகம்,சிவம்,சித்தம்,சாத்தியம்,சுபம்,சுப்பிரம்,பிராம்யம்,ஐந்திரம்,வைதிருதி',
});

const karanaNames = numbered({
  en: 'Bava,Balava,Kaulava,Taitila,Gara,Vanija,Vishti,Shakuni,Chatushpada,Naga,Kimstughna',
  hi: 'बव,बालव,कौलव,तैतिल,गर,वणिज,विष्टि,शकुनि,चतुष्पद,नाग,किंस्तुघ्न',
  gu: 'બવ,બાલવ,કૌલવ,તૈતિલ,ગર,વણિજ,વિષ્ટિ,શકુનિ,ચતુષ્પદ,નાગ,કિંસ્તુઘ્ન',
  mr: 'बव,बालव,कौलव,तैतिल,गरज,वणिज,विष्टी,शकुनी,चतुष्पाद,नाग,किंस्तुघ्न',
  kn: 'ಬವ,ಬಾಲವ,ಕೌಲವ,ತೈತಿಲ,ಗರಜ,ವಣಿಜ,ವಿಷ್ಟಿ,ಶಕುನಿ,ಚತುಷ್ಪಾದ,ನಾಗ,ಕಿಂಸ್ತುಘ್ನ',
  ta: 'பவம்,பாலவம்,கௌலவம்,தைதுலம்,கரசை,வணிசை,பத்திரை,சகுனி,சதுஷ்பாதம்,நாகவம்,கிம்ஸ்துக்னம்',
});

/** Seven karanas repeat eight times, between one that opens the month and three that close it. */
export function karanaName(number: number, language: Language): string {
  if (number === 1) return karanaNames(11, language);
  return karanaNames(number > 57 ? number - 50 : ((number - 2) % 7) + 1, language);
}
