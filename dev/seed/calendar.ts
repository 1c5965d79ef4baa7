import { INDIA_ZONE } from '@domain/core/time';
import { toIsoDate } from '@domain/panchang/civilDay';
import { thoughts } from '@domain/panchang/thoughts/thought';
import { wallClock } from '@domain/panchang/zone';

import { setRow } from '../../functions/src/core/documents';
import type { DevContext } from '../context';

/** One published thought. No date is seeded: a made-up one would look like a wrong fast day. */
export async function seedCalendar({ db, clock }: DevContext): Promise<void> {
  const date = toIsoDate(wallClock(clock.now(), INDIA_ZONE).day);
  await setRow(db, thoughts, {
    id: date,
    date,
    text: {
      en: 'I forgive all beings; may all beings forgive me. I am a friend to all, and an enemy to none.',
      hi: 'मैं सब जीवों को क्षमा करता हूँ, सब जीव मुझे क्षमा करें। सबसे मेरी मैत्री है, किसी से वैर नहीं।',
      gu: 'હું સર્વ જીવોને ક્ષમા આપું છું, સર્વ જીવો મને ક્ષમા આપો. સૌ સાથે મારી મૈત્રી છે, કોઈ સાથે વેર નથી.',
      mr: 'मी सर्व जीवांना क्षमा करतो, सर्व जीव मला क्षमा करोत. सर्वांशी माझी मैत्री आहे, कोणाशीही वैर नाही.',
      kn: 'ಎಲ್ಲ ಜೀವಿಗಳನ್ನು ಕ್ಷಮಿಸುತ್ತೇನೆ, ಅವು ನನ್ನನ್ನು ಕ್ಷಮಿಸಲಿ. ಎಲ್ಲರೊಡನೆ ನನಗೆ ಮೈತ್ರಿ, ಯಾರೊಡನೆಯೂ ವೈರವಿಲ್ಲ.',
      ta: 'எல்லா உயிர்களையும் மன்னிக்கிறேன்; அவை என்னை மன்னிக்கட்டும். எல்லாரும் என் நண்பர்; யாரிடமும் பகை இல்லை.',
    },
    attribution: 'Pratikraman Sutra',
  });
}
