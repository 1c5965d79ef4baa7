import { type InEveryLanguage, languages } from '@domain/core/languages';
import { formatRupees } from '@domain/money/amount';
import type { Payment } from '@domain/payments/payment';

import type { PushWords } from '../../core/notify';
import type { PaymentNotice } from './records';

type Wording = (amount: string, trust: string) => InEveryLanguage<PushWords>;

const wordings: Record<PaymentNotice['status'], Wording> = {
  paid: (amount, trust) => ({
    en: { title: 'Your receipt is ready', body: `${trust} received your ${amount}.` },
    hi: { title: 'आपकी रसीद तैयार है', body: `${trust} को आपके ${amount} मिल गए।` },
    gu: { title: 'તમારી રસીદ તૈયાર છે', body: `${trust}ને તમારા ${amount} મળી ગયા.` },
    mr: { title: 'आपली पावती तयार आहे', body: `${trust} यांना आपले ${amount} मिळाले.` },
    kn: { title: 'ನಿಮ್ಮ ರಸೀದಿ ಸಿದ್ಧವಾಗಿದೆ', body: `${trust}: ನಿಮ್ಮ ${amount} ತಲುಪಿದೆ.` },
    ta: { title: 'உங்கள் ரசீது தயார்', body: `${trust} உங்கள் ${amount} தொகையைப் பெற்றது.` },
  }),
  failed: (amount, trust) => ({
    en: { title: 'Payment failed', body: `${amount} to ${trust}. You can try again.` },
    hi: { title: 'भुगतान नहीं हो सका', body: `${trust}, ${amount}। फिर से कोशिश करें।` },
    gu: { title: 'ચુકવણી થઈ શકી નહીં', body: `${trust}, ${amount}. ફરી પ્રયાસ કરો.` },
    mr: { title: 'पेमेंट होऊ शकले नाही', body: `${trust}, ${amount}. पुन्हा प्रयत्न करा.` },
    kn: { title: 'ಪಾವತಿ ವಿಫಲವಾಗಿದೆ', body: `${trust}, ${amount}. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.` },
    ta: { title: 'பணம் செலுத்த முடியவில்லை', body: `${trust}, ${amount}. மீண்டும் முயலுங்கள்.` },
  }),
  expired: (amount, trust) => ({
    en: {
      title: 'The bank has not confirmed',
      body: `${amount} to ${trust}. If it confirms later, your receipt will come.`,
    },
    hi: {
      title: 'बैंक ने पुष्टि नहीं की',
      body: `${trust}, ${amount}। बाद में पुष्टि होने पर रसीद मिल जाएगी।`,
    },
    gu: { title: 'બેંકે પુષ્ટિ કરી નથી', body: `${trust}, ${amount}. પછીથી પુષ્ટિ થશે તો રસીદ મળી જશે.` },
    mr: { title: 'बँकेने पुष्टी केलेली नाही', body: `${trust}, ${amount}. नंतर पुष्टी झाल्यास पावती मिळेल.` },
    kn: { title: 'ಬ್ಯಾಂಕ್ ದೃಢೀಕರಿಸಿಲ್ಲ', body: `${trust}, ${amount}. ನಂತರ ದೃಢಪಟ್ಟರೆ ರಸೀದಿ ಬರುತ್ತದೆ.` },
    ta: {
      title: 'வங்கி உறுதிப்படுத்தவில்லை',
      body: `${trust}, ${amount}. பின்னர் உறுதியானால் ரசீது வரும்.`,
    },
  }),
  refunded: (amount, trust) => ({
    en: { title: 'Your payment was returned', body: `${amount} to ${trust}.` },
    hi: { title: 'आपकी राशि लौटा दी गई', body: `${trust}, ${amount}।` },
    gu: { title: 'આપની રકમ પરત કરવામાં આવી', body: `${trust}, ${amount}.` },
    mr: { title: 'आपली रक्कम परत केली', body: `${trust}, ${amount}.` },
    kn: { title: 'ನಿಮ್ಮ ಹಣ ಹಿಂದಿರುಗಿಸಲಾಗಿದೆ', body: `${trust}, ${amount}.` },
    ta: { title: 'உங்கள் பணம் திருப்பித் தரப்பட்டது', body: `${trust}, ${amount}.` },
  }),
};

const excessNotes = (excess: string): InEveryLanguage => ({
  en: `${excess} was no longer due on the pledge, and became a donation.`,
  hi: `${excess} बोली में बाकी नहीं थे, इसलिए दान में जमा हुए।`,
  gu: `${excess} બોલીમાં બાકી ન હતા, તેથી દાનમાં જમા થયા.`,
  mr: `${excess} बोलीत बाकी नव्हते, म्हणून देणगीत जमा झाले.`,
  kn: `${excess} ವಾಗ್ದಾನದಲ್ಲಿ ಬಾಕಿ ಇರಲಿಲ್ಲ, ಹಾಗಾಗಿ ದಾನವಾಗಿ ಜಮೆಯಾಗಿದೆ.`,
  ta: `${excess} வாக்குறுதியில் நிலுவை இல்லாததால் நன்கொடையாகச் சேர்ந்தது.`,
});

export function pushWordsFor(
  payment: Payment,
  status: PaymentNotice['status'],
): InEveryLanguage<PushWords> {
  const amount = formatRupees(payment.takenPaise ?? payment.amountPaise);
  const words = wordings[status](amount, payment.placeName);
  if (status === 'paid' && payment.excessPaise > 0) {
    const notes = excessNotes(formatRupees(payment.excessPaise));
    for (const language of languages) words[language].body += ` ${notes[language]}`;
  }
  return words;
}
