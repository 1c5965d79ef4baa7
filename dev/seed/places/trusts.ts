import type { Sect } from '@domain/core/sects';
import type { Point } from '@domain/geo/distance';
import type { Place, PlaceType } from '@domain/places/place';

import { knownTrusts, sample80GText, type KnownTrust } from '../knownTrusts';

const cities: [
  city: string,
  pincode: string,
  lat: number,
  lon: number,
  trusts: number,
  spreadKm: number,
  only?: Sect,
][] = [
  ['Jaipur', '302001', 26.9175, 75.8037, 20, 14],
  ['Mumbai', '400022', 19.07, 72.875, 7, 4],
  ['Ahmedabad', '380001', 23.026, 72.587, 6, 7],
  ['Delhi', '110006', 28.6565, 77.2263, 5, 8],
  ['Indore', '452001', 22.718, 75.833, 3, 5],
  ['Bengaluru', '560053', 12.972, 77.578, 3, 6],
  ['Chennai', '600001', 13.085, 80.255, 3, 3],
  ['Palitana', '364270', 21.5247, 71.8157, 3, 2, 'shwetambar'],
  ['Shikharji', '825329', 23.99, 86.137, 2, 2],
  ['Shravanabelagola', '573135', 12.8574, 76.4876, 2, 1, 'digambar'],
];

/** No such quarters exist: each name means "imagined", "sample" or "story". */
const quarters = [
  'Kalpit',
  'Namuna',
  'Kissa',
  'Misal',
  'Sapna',
  'Gatha',
  'Rupak',
  'Khayal',
  'Drishtant',
].flatMap((word) =>
  ['Nagar', 'Vihar', 'Bagh', 'Kunj', 'Puram', 'Chowk'].map((kind) => `${word} ${kind}`),
);
const tirthankaras = [
  'Mahavir',
  'Shantinath',
  'Chandraprabhu',
  'Sambhavnath',
  'Munisuvrat',
  'Vasupujya',
  'Sumatinath',
];
const typeCycle: PlaceType[] = [
  'mandir',
  'mandir',
  'dharmshala',
  'mandir',
  'aushadhalaya',
  'gaushala',
  'mandir',
  'ngo',
];

export const inTurn = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

const categoriesByType: Record<PlaceType, string[]> = {
  mandir: ['General Daan', 'Jirnoddhar', 'Pooja', 'Gyan Daan'],
  gaushala: ['Gau Gras', 'Jivdaya'],
  aushadhalaya: ['Aushadh Daan', 'Eye Camp'],
  dharmshala: ['Bhojanshala', 'Room Fund'],
  ngo: ['Scholarships', 'Sadharmik Bhakti'],
};

export const descriptionsByType: Record<PlaceType, string> = {
  mandir:
    'Open for darshan from 5:30 to 11:30 in the morning and from 5:30 to 9 in the evening. Abhishek begins at 7.',
  gaushala: 'A home for 240 old and injured cows. Visitors may feed them every morning until 10.',
  aushadhalaya:
    'Free Ayurvedic consultation and medicines for all, Monday to Saturday from 9 to 1.',
  dharmshala: 'Forty clean rooms for pilgrims, with a bhojanshala that serves until sunset.',
  ngo: 'Volunteers who help families with school fees, rations and medical bills.',
};

export const facilitiesByType: Record<PlaceType, string[]> = {
  mandir: ['Parking', 'Pathshala', 'Pooja clothes', 'Wheelchair ramp', 'Boiled water'],
  gaushala: ['Parking', 'Veterinary care', 'Fodder counter'],
  aushadhalaya: ['Free medicines', 'Pathology lab', 'Wheelchair ramp'],
  dharmshala: ['AC rooms', 'Bhojanshala', 'Lift', 'Parking', 'Hot water'],
  ngo: ['Library', 'Meeting hall'],
};

function nameOf(type: PlaceType, sect: Sect | null, patron: string): string {
  return {
    mandir: `Shri ${patron} ${sect === 'digambar' ? 'Digambar Jain Mandir' : 'Jain Derasar'}`,
    gaushala: `${patron} Gaushala`,
    aushadhalaya: `${patron} Aushadhalaya`,
    dharmshala: `${patron} Yatri Bhavan`,
    ngo: `${patron} Seva Sangh`,
  }[type];
}

const GOLDEN_ANGLE = 2.39996;
const KM_PER_DEGREE = 111;

/** Scatters points evenly around a middle, and the same way on every run. */
export const onSpiral = (middle: Point, km: number, turn: number): Point => ({
  lat: middle.lat + (km / KM_PER_DEGREE) * Math.sin(turn * GOLDEN_ANGLE),
  lon: middle.lon + (km / KM_PER_DEGREE) * Math.cos(turn * GOLDEN_ANGLE),
});

const generatedTrusts = cities
  .flatMap((city) => Array.from({ length: city[4] }, (_, index) => ({ city, index })))
  .map(
    ({ city: [city, pincode, lat, lon, count, spreadKm, onlySect], index }, serial): KnownTrust => {
      const type = inTurn(typeCycle, index);
      const sect = type === 'mandir' ? (onlySect ?? (index % 2 ? 'shwetambar' : 'digambar')) : null;
      const quarter = inTurn(quarters, serial * 7);
      const acceptsDonations = serial % 4 !== 3;
      const is80G = acceptsDonations && serial % 3 !== 1;
      const place: Place = {
        id: `${city.toLowerCase()}-${index + 1}`,
        name: `${nameOf(type, sect, inTurn(tirthankaras, serial))}, ${quarter}`,
        type,
        sect,
        ...onSpiral({ lat, lon }, spreadKm * (0.18 + (0.82 * index) / count), index),
        addressText: `${serial + 2} Udaharan Marg, ${quarter}`,
        city,
        pincode,
        acceptsDonations,
        is80G,
        reg80GText: is80G ? sample80GText(2000 + serial) : null,
        status: 'approved',
        description: null,
        headerPhoto: null,
      };
      const categories = (acceptsDonations ? categoriesByType[type] : []).map((name, position) => [
        name,
        { id: `${place.id}-category-${position}`, placeId: place.id, name, active: true },
      ]);
      return { place, categories: Object.fromEntries(categories) };
    },
  );

export const seededTrusts: KnownTrust[] = [...Object.values(knownTrusts), ...generatedTrusts];
