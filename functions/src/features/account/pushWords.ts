import type { InEveryLanguage } from '@domain/core/languages';

import type { PushWords } from '../../core/notify';

export const supportAnswered: InEveryLanguage<PushWords> = {
  en: { title: 'Support has answered', body: 'Tap to read the answer to your message.' },
  hi: { title: 'सहायता से उत्तर आया है', body: 'अपने संदेश का उत्तर पढ़ने के लिए टैप करें।' },
  gu: { title: 'સહાય તરફથી જવાબ આવ્યો છે', body: 'તમારા સંદેશનો જવાબ વાંચવા ટૅપ કરો.' },
  mr: { title: 'मदत विभागाचे उत्तर आले आहे', body: 'तुमच्या संदेशाचे उत्तर वाचण्यासाठी टॅप करा.' },
  kn: { title: 'ಸಹಾಯ ತಂಡ ಉತ್ತರಿಸಿದೆ', body: 'ನಿಮ್ಮ ಸಂದೇಶದ ಉತ್ತರವನ್ನು ಓದಲು ಟ್ಯಾಪ್ ಮಾಡಿ.' },
  ta: { title: 'உதவிக் குழு பதிலளித்துள்ளது', body: 'உங்கள் செய்திக்கான பதிலைப் படிக்கத் தட்டுங்கள்.' },
};
