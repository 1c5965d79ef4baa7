import type { InEveryLanguage } from '@domain/core/languages';

import type { PushWords } from '../../core/notify';

export const verdictWords: Record<'approved' | 'rejected', InEveryLanguage<PushWords>> = {
  approved: {
    en: { title: 'Your ad is approved', body: 'The community can now see it.' },
    hi: { title: 'आपका विज्ञापन स्वीकृत हुआ', body: 'अब समाज इसे देख सकता है।' },
    gu: { title: 'તમારી જાહેરાત મંજૂર થઈ', body: 'હવે સમાજ તે જોઈ શકે છે.' },
    mr: { title: 'तुमची जाहिरात मंजूर झाली', body: 'आता समाज ती पाहू शकतो.' },
    kn: { title: 'ನಿಮ್ಮ ಜಾಹೀರಾತು ಅನುಮೋದಿತ', body: 'ಈಗ ಸಮಾಜ ಅದನ್ನು ನೋಡಬಹುದು.' },
    ta: { title: 'உங்கள் விளம்பரம் ஏற்கப்பட்டது', body: 'இப்போது சமூகத்தினர் அதைக் காணலாம்.' },
  },
  rejected: {
    en: { title: 'Your ad was not approved', body: 'Open it to see why, and to correct it.' },
    hi: { title: 'आपका विज्ञापन स्वीकृत नहीं हुआ', body: 'कारण देखने और सुधारने के लिए खोलें।' },
    gu: { title: 'તમારી જાહેરાત મંજૂર થઈ નથી', body: 'કારણ જોવા અને સુધારવા ખોલો.' },
    mr: { title: 'तुमची जाहिरात मंजूर झाली नाही', body: 'कारण पाहण्यासाठी व सुधारण्यासाठी उघडा.' },
    kn: { title: 'ನಿಮ್ಮ ಜಾಹೀರಾತು ಅನುಮೋದನೆ ಆಗಲಿಲ್ಲ', body: 'ಕಾರಣ ನೋಡಲು ಮತ್ತು ತಿದ್ದಲು ತೆರೆಯಿರಿ.' },
    ta: { title: 'உங்கள் விளம்பரம் ஏற்கப்படவில்லை', body: 'காரணம் அறிந்து திருத்தத் திறவுங்கள்.' },
  },
};
