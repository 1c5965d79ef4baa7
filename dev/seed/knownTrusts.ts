import type { DonationCategory } from '@domain/places/donationCategory';
import type { Place } from '@domain/places/place';

type Particulars = Pick<Place, 'id' | 'name' | 'type' | 'sect' | 'lat' | 'lon' | 'addressText'> &
  Partial<Place>;

export interface KnownTrust<CategoryKey extends string = string> {
  place: Place;
  categories: Record<CategoryKey, DonationCategory>;
}

export const sample80GText = (serial: number): string =>
  `Donations are exempt under section 80G of the Income-tax Act, 1961. Sample registration DEMO80G${serial}F2021.`;

function inJaipur<CategoryKey extends string>(
  particulars: Particulars,
  categoryNames: Record<CategoryKey, string>,
): KnownTrust<CategoryKey> {
  const place: Place = {
    city: 'Jaipur',
    pincode: '302001',
    acceptsDonations: true,
    is80G: Boolean(particulars.reg80GText),
    reg80GText: null,
    status: 'approved',
    description: null,
    headerPhoto: null,
    ...particulars,
  };
  const categories = Object.entries<string>(categoryNames).map(([key, name]) => [
    key,
    { id: `${place.id}-${key}`, placeId: place.id, name, active: true },
  ]);
  return {
    place,
    categories: Object.fromEntries(categories) as Record<CategoryKey, DonationCategory>,
  };
}

/** The fictional trusts that other seeds and the tests name. */
export const knownTrusts = {
  /** The test logins' owner and editor keep this one. */
  mandir80G: inJaipur(
    {
      id: 'kalpana-adinath',
      name: 'Shri Adinath Digambar Jain Mandir, Kalpana Nagar',
      type: 'mandir',
      sect: 'digambar',
      lat: 26.9205,
      lon: 75.8082,
      addressText: '1 Namuna Marg, Kalpana Nagar',
      reg80GText: sample80GText(1001),
    },
    {
      shantiDhara: 'Shanti Dhara',
      bhojan: 'Bhojan',
      general: 'General Daan',
      jirnoddhar: 'Jirnoddhar',
      gyanDaan: 'Gyan Daan',
    },
  ),
  mandirNon80G: inJaipur(
    {
      id: 'swapna-parshvanath',
      name: 'Shri Parshvanath Shwetambar Derasar, Swapna Vihar',
      type: 'mandir',
      sect: 'shwetambar',
      lat: 26.9101,
      lon: 75.7968,
      addressText: '12 Udaharan Path, Swapna Vihar',
    },
    { sadharan: 'Sadharan', devDravya: 'Dev Dravya', aangi: 'Aangi' },
  ),
  gaushala80G: inJaipur(
    {
      id: 'katha-gaushala',
      name: 'Jivdaya Gaushala, Katha Kunj',
      type: 'gaushala',
      sect: null,
      lat: 26.9312,
      lon: 75.7921,
      addressText: 'Namuna Road, Katha Kunj',
      reg80GText: sample80GText(1002),
    },
    { fodder: 'Gau Gras', jivdaya: 'Jivdaya', medicine: 'Animal Medicine' },
  ),
  noDonations: inJaipur(
    {
      id: 'kahani-dharmshala',
      name: 'Vardhman Dharmshala, Kahani Bagh',
      type: 'dharmshala',
      sect: 'digambar',
      lat: 26.9043,
      lon: 75.8189,
      addressText: '7 Misal Gali, Kahani Bagh',
      acceptsDonations: false,
    },
    {},
  ),
  pending: inJaipur(
    {
      id: 'pratiksha-neminath',
      name: 'Shri Neminath Jinalaya, Pratiksha Puram',
      type: 'mandir',
      sect: 'digambar',
      lat: 26.9168,
      lon: 75.8049,
      addressText: '3 Namuna Marg, Pratiksha Puram',
      acceptsDonations: false,
      status: 'pending',
    },
    {},
  ),
  suspended: inJaipur(
    {
      id: 'viram-seva',
      name: 'Sahyog Seva Samiti, Viram Colony',
      type: 'ngo',
      sect: null,
      lat: 26.9189,
      lon: 75.8021,
      addressText: '9 Udaharan Path, Viram Colony',
      status: 'suspended',
    },
    { relief: 'Relief Fund' },
  ),
};
