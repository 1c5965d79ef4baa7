import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY, HOUR, INDIA_ZONE } from '@domain/core/time';
import type { Place, PlaceType } from '@domain/places/place';
import {
  copiedFromPlace,
  eventOverAt,
  postKinds,
  type Post,
  type PostKind,
} from '@domain/places/post';

import { inTurn } from './trusts';

type Words = [title: string, body: string];

const wordsByType: Record<PlaceType, Record<PostKind, Words[]>> = {
  mandir: {
    notice: [
      [
        'Morning abhishek now begins at 7',
        'From this week the doors open at 5:30 and abhishek begins at 7.\n\nPlease come in washed pooja clothes, and leave leather belts and purses at the counter.',
      ],
      [
        'पाठशाला का नया सत्र',
        'पाँच से पंद्रह वर्ष के बच्चों के लिए पाठशाला हर रविवार सुबह 9 बजे लगेगी। नाम कार्यालय में लिखवाएँ।',
      ],
      [
        'Please park behind the hall',
        'The front lane is being paved. Two-wheelers and cars can use the ground behind the hall.',
      ],
    ],
    news: [
      [
        'The shikhar has been restored',
        'After eleven months of work the marble shikhar is whole again, and the new dhwaja was raised on Sunday.\n\nThe trust thanks every family that gave to the Jirnoddhar fund. The accounts can be seen at the office.',
      ],
      [
        'Sixty children finish the pathshala year',
        'Each child recited a stuti before the sangh and took home a book. The new year begins next month.',
      ],
      [
        'Old manuscripts find a safe home',
        'The library’s 140 handwritten granths have been cleaned, wrapped in cloth and moved to a dry room.',
      ],
    ],
    event: [
      [
        'Bhaktamar path with lamps',
        'A lamp is offered with each verse. Families who wish to offer one may give their names at the office.\n\nAll are welcome. Please be seated ten minutes early.',
      ],
      [
        'Annual dhwajarohan',
        'The procession leaves from the main gate, and the flag is raised after the pooja. Swami vatsalya follows.',
      ],
      [
        'Swadhyay shivir for young people',
        'A day of study and questions on the Tattvartha Sutra. Lunch is provided.',
      ],
    ],
  },
  gaushala: {
    notice: [
      ['Please bring no food in plastic', 'Green fodder and jaggery can be had at the gate.'],
    ],
    news: [
      [
        'A new shed for eighty cows',
        'The shed has fans, a water trough and a soft floor for the oldest animals.',
      ],
    ],
    event: [
      [
        'Gau seva morning for families',
        'Help to feed and brush the cows, and meet the vet who looks after them.',
      ],
    ],
  },
  aushadhalaya: {
    notice: [
      [
        'The vaidya also sits on Sundays',
        'Tokens are given from 8:30. Please bring your earlier prescriptions.',
      ],
    ],
    news: [
      [
        'Twelve thousand patients seen this year',
        'Every consultation and all medicines were free, thanks to our donors.',
      ],
    ],
    event: [
      ['Free eye check-up camp', 'Spectacles are given the same day. No registration is needed.'],
    ],
  },
  dharmshala: {
    notice: [
      [
        'The evening meal ends before sunset',
        'Pilgrims who will arrive late can ask the office to keep boiled water ready.',
      ],
    ],
    news: [
      [
        'A lift now serves all floors',
        'Elderly pilgrims can now be given any room in the building.',
      ],
    ],
    event: [
      [
        'Day yatra to five nearby temples',
        'The bus leaves from our gate and returns before the evening meal.',
      ],
    ],
  },
  ngo: {
    notice: [
      [
        'Scholarship forms are ready',
        'Students of class 9 and above can collect a form from the office.',
      ],
    ],
    news: [
      [
        'Five hundred water bowls for birds',
        'Volunteers hung clay bowls across the neighbourhood, and will fill them daily.',
      ],
    ],
    event: [
      ['Blood donation camp', 'Donors should be between 18 and 60, and eat before they come.'],
    ],
  },
};

/** One post of each kind, or all that there are words for. `serial` varies words and dates. */
export function postsOf(place: Place, serial: number, now: number, inFull: boolean): Post[] {
  const midnight = startOfDay(now, { in: tz(INDIA_ZONE) }).getTime();
  return postKinds.flatMap((kind) => {
    const choices = wordsByType[place.type][kind];
    return Array.from({ length: inFull ? choices.length : 1 }, (_, index) => {
      const [title, body] = inTurn(choices, serial + index);
      const days = 2 + ((serial * 3 + index * 17) % 44);
      const startsAt = kind === 'event' ? midnight + days * DAY + (7 + (serial % 3)) * HOUR : null;
      const times = { startsAt, endsAt: startsAt && serial % 2 === 0 ? startsAt + 3 * HOUR : null };
      return {
        id: `${place.id}-${kind}-${index + 1}`,
        placeId: place.id,
        kind,
        title,
        body,
        publishedAt: now - (5 + serial * 13) * HOUR - index * 9 * DAY,
        ...times,
        overAt: eventOverAt(times),
        ...copiedFromPlace(place),
      };
    });
  });
}
