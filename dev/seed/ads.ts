import { ads, type Ad } from '@domain/ads/ad';
import { DAY } from '@domain/core/time';
import { places } from '@domain/places/place';

import { requireRow, setRows } from '../../functions/src/core/documents';
import type { DevContext } from '../context';
import { logins } from '../logins';
import { knownTrusts } from './knownTrusts';

type Sample = Pick<Ad, 'title' | 'body' | 'category'> &
  Partial<Ad> & { pictureOf?: keyof typeof knownTrusts };

const devotee = logins.devotee.uid;

const samples: Sample[] = [
  {
    title: 'Namuna Yatra: Shikharji in ten days',
    body: 'A group yatra by train, with Jain meals before sunset and a doli for elders.',
    category: 'travel',
    pictureOf: 'mandir80G',
  },
  {
    title: 'नमूना शुद्ध टिफ़िन सेवा',
    body: 'बिना कंदमूल का घर का भोजन, सूर्यास्त से पहले आपके द्वार पर।',
    category: 'food',
    contact: 'tiffin@example.com',
  },
  {
    title: 'Namuna Puja Bhandar',
    body: 'Kesar, chandan, puja thalis and hand-woven puja clothes.',
    category: 'shop',
    userId: devotee,
  },
  {
    title: 'Prakrit for beginners',
    body: 'Sunday classes for all ages. Learn to read the sutras that you recite.',
    category: 'education',
    userId: devotee,
    status: 'pending',
  },
  {
    title: 'Accounts for trusts',
    body: 'Book-keeping and yearly filings.',
    category: 'services',
    userId: devotee,
    status: 'rejected',
    reason: 'Please name your firm in the ad.',
  },
  {
    title: 'Diwali gift boxes',
    body: 'Dry fruit and sweets without silver leaf.',
    category: 'food',
    userId: devotee,
    status: 'expired',
    expiresAt: 0,
  },
  {
    title: 'નમૂના અતિથિ ગૃહ',
    body: 'દેરાસરની નજીક સ્વચ્છ રૂમ અને ચૌવિહારની વ્યવસ્થા.',
    category: 'travel',
    city: 'Ahmedabad, Gujarat',
  },
];

export async function seedAds({ db, clock }: DevContext): Promise<void> {
  const rows = samples.map(async ({ pictureOf, ...sample }, index): Promise<Ad> => {
    const userId = sample.userId ?? logins.editor.uid;
    const trust = pictureOf && (await requireRow(db, places, knownTrusts[pictureOf].place.id));
    return {
      id: `ad-${index}`,
      userId,
      city: 'Jaipur, Rajasthan',
      contact: 'https://example.com/namuna',
      status: 'approved',
      submittedAt: clock.now() - (index + 1) * DAY,
      expiresAt: clock.now() + (29 - index) * DAY,
      reason: null,
      image: trust?.headerPhoto ?? null,
      ...sample,
    };
  });
  await setRows(db, ads, await Promise.all(rows));
}
