import type { InEveryLanguage } from '@domain/core/languages';
import { formatRupees } from '@domain/money/amount';
import type { Pledge } from '@domain/pledges/pledge';

import type { PushWords } from '../../core/notify';

export function newPledgeWords(pledge: Pledge): InEveryLanguage<PushWords> {
  const amount = formatRupees(pledge.amountPaise);
  const body = `${pledge.categoryName} · ${pledge.placeName}`;
  return {
    en: { title: `Your pledge of ${amount} is recorded`, body },
    hi: { title: `आपकी ${amount} की बोली दर्ज हुई`, body },
    gu: { title: `આપની ${amount}ની બોલી નોંધાઈ`, body },
    mr: { title: `आपली ${amount} ची बोली नोंदवली`, body },
    kn: { title: `ನಿಮ್ಮ ${amount} ವಾಗ್ದಾನ ದಾಖಲಾಗಿದೆ`, body },
    ta: { title: `உங்கள் ${amount} வாக்குறுதி பதிவானது`, body },
  };
}
