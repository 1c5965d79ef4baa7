import { knownTrusts } from '../../dev/seed/knownTrusts';

/** Every row has this id, so it fills any parameter of any link. */
export const ID = 'one';

const place = { ...knownTrusts.mandir80G.place, id: ID };
const at = Date.now();
const picture = { storageKey: 'photos/one.jpg', width: 4, height: 3, blurhash: '00OZZy' };
const tally = { paise: 50_100, count: 1 };
const owned = { id: ID, userId: ID, placeId: ID, placeName: place.name, createdAt: at };
const line = { categoryId: ID, categoryName: 'Shanti Dhara', amountPaise: tally.paise };
const gift = {
  ...owned,
  ...line,
  donorName: 'આશા Jain',
  panMasked: '******234F',
  remark: null,
  mode: 'upi',
  bankReference: null,
  financialYear: '2026-27',
  paidAt: at,
};
const receipt = {
  ...gift,
  number: '2026-27/1',
  placeAddress: place.addressText,
  reg80GText: place.reg80GText,
  pledge: null,
  status: 'issued',
  voidedAt: null,
};
const payment = {
  ...gift,
  kind: 'donation',
  lines: [{ ...line, receiptNumber: receipt.number }],
  shares: [],
  excessPaise: 0,
  status: 'paid',
  settlement: 'done',
  datedAt: at,
};
const pledge = {
  ...owned,
  ...line,
  devoteeName: gift.donorName,
  paidPaise: 0,
  status: 'open',
  adjustments: [],
  recordedBy: 'trust',
  contactHint: null,
  disowned: false,
};
const words = { title: 'Paryushan', body: 'All are welcome.' };

/** What a screen shows of one row of each collection. */
export const rowOf = {
  places: { ...place, headerPhoto: picture },
  trustAdmins: { ...owned, role: 'owner' },
  donationCategories: { ...owned, name: line.categoryName, active: true },
  facilities: { ...owned, label: 'Bhojanshala' },
  photos: { ...owned, ...picture },
  posts: { ...place, ...owned, ...words, kind: 'event', startsAt: at, endsAt: null },
  payments: payment,
  receipts: receipt,
  givingSummaries: { years: { '2026-27': { [ID]: tally } }, placeNames: { [ID]: place.name } },
  pledges: pledge,
  pledgeAllocations: { ...gift, status: 'settled', receiptId: ID, receiptNumber: receipt.number },
  users: {
    displayName: gift.donorName,
    authSubject: '+919812345678',
    userCode: 'P00005724',
    pan: null,
    address: null,
    mutedTopics: [],
  },
  supportTickets: { ...owned, message: words.body, status: 'open', answers: [] },
  mediaItems: { id: ID, ...words, kind: 'audio', storageKey: 'media/one.mp3', durationSec: 90 },
  ads: {
    ...owned,
    ...words,
    category: 'shop',
    city: 'Jaipur',
    contact: 'shop@example.com',
    status: 'approved',
    image: picture,
    expiresAt: 2 * at,
  },
};

export const answerTo = {
  recheck: { payment, receipts: [receipt] },
  statements: {
    statements: [
      { ...gift, donorKey: ID, totalPaise: tally.paise, total80GPaise: 0, receiptCount: 1 },
    ],
  },
  list: { rows: [pledge], next: null },
  pledgeTotals: { count: 1, pledgedPaise: tally.paise, paidPaise: 0, cancelledPaise: 0 },
  paymentTotals: tally,
};
