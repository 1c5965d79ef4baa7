import { scripts } from '@domain/core/scripts';

import type { Scene } from './scene';

const BHAKTAMAR = 'jinvani/text/bhaktamar-stotra-48';
const inUse = {
  lastPlaces: {
    places: [{ textId: 'bhaktamar-stotra-48', position: 26, label: '26', inPaath: false }],
  },
  readingLists: {
    paath: ['navkar-mantra', 'chattari-mangalam', 'bhaktamar-stotra-48'],
    bookmarks: [
      {
        textId: 'bhaktamar-stotra-48',
        position: 26,
        label: '26',
        line: 'तुभ्यं नमस्त्रिभुवनार्ति-हराय नाथ',
      },
      {
        textId: 'barah-bhavana',
        position: 1,
        label: '1',
        line: 'राजा राणा छत्रपति, हाथिन के असवार।',
      },
    ],
  },
};

const searchFor = (text: string, see: string) => [{ fill: 'search-field', text }, { see }];

const inEachScript = scripts.flatMap((script) =>
  Object.entries({ smallest: 16, largest: 48 }).map(([name, size]) => ({
    name: `reader-${script}-${name}`,
    path: `${BHAKTAMAR}?verse=38`,
    stores: { reader: { script, size } },
    steps: [{ see: 'verse-38' }],
  })),
);

export const scenes: Scene[] = [
  { name: 'library', path: 'jinvani', stores: inUse, steps: [{ see: 'continue-reading' }] },
  { name: 'library-offline', path: 'jinvani', sect: 'shwetambar', network: 'none' },
  {
    name: 'library-empty',
    path: 'jinvani',
    sect: 'other',
    steps: [{ tap: 'category-bhajan' }, { see: 'no-texts' }],
  },
  { name: 'search-start', path: 'jinvani/search', steps: [{ see: 'text-navkar-mantra' }] },
  { name: 'search', path: 'jinvani/search', steps: searchFor('mangal', 'text-chattari-mangalam') },
  { name: 'search-empty', path: 'jinvani/search', steps: searchFor('zzqqxx', 'search-none') },
  {
    name: 'save-failed',
    path: 'jinvani/search',
    steps: [
      ...searchFor('stotra sangrah', 'save-stotra-sangrah'),
      { network: 'none' },
      { tap: 'save-stotra-sangrah' },
    ],
  },
  {
    name: 'saved',
    path: 'jinvani/saved',
    stores: { readingLists: { paath: ['stotra-sangrah'] } },
    steps: [{ see: 'remove-stotra-sangrah' }],
  },
  { name: 'saved-empty', path: 'jinvani/saved', steps: [{ see: 'nothing-saved' }] },
  { name: 'bookmarks', path: 'jinvani/bookmarks', stores: inUse },
  { name: 'bookmarks-empty', path: 'jinvani/bookmarks', steps: [{ see: 'no-bookmarks' }] },
  { name: 'paath', path: 'jinvani/paath', stores: inUse, steps: [{ see: 'paath-begin' }] },
  { name: 'paath-empty', path: 'jinvani/paath', steps: [{ see: 'no-paath' }] },
  { name: 'paath-choice', path: 'jinvani/paath/choose', stores: inUse },
  { name: 'reader', path: BHAKTAMAR, steps: [{ see: 'verse-1' }] },
  {
    name: 'reader-resumed-night',
    path: BHAKTAMAR,
    stores: { ...inUse, reader: { night: true } },
    steps: [{ see: 'from-start' }],
  },
  {
    name: 'reader-meanings',
    path: 'jinvani/text/uvasaggaharam',
    sect: 'shwetambar',
    stores: { reader: { showsMeanings: true } },
    steps: [{ see: 'meaning' }],
  },
  { name: 'reader-end', path: 'jinvani/text/khamemi-savva-jive', steps: [{ see: 'verse-1' }] },
  { name: 'reader-options', path: 'jinvani/text/navkar-mantra', steps: [{ tap: 'open-options' }] },
  { name: 'reader-contents', path: 'jinvani/text/stotra-sangrah', steps: [{ tap: 'place' }] },
  { name: 'reader-verse', path: `${BHAKTAMAR}?verse=26`, steps: [{ tap: 'verse-26' }] },
  {
    name: 'reader-offline',
    path: 'jinvani/text/stotra-sangrah',
    network: 'none',
    steps: [{ see: 'error-state' }],
  },
  ...inEachScript,
];
