import { knownTrusts } from '../../dev/seed/knownTrusts';
import { JAIPUR } from '../support/browser/openApp';
import { makeTrust } from '../support/makers';
import type { Scene, Step } from './scene';

const mandir = knownTrusts.mandir80G.place.id;
const listed: Step = { see: 'explore-count' };
const search = (text: string): Step => ({ fill: 'town-search', text });
const toMap: Step[] = [listed, { tap: 'show-map' }, { see: 'map-centre' }];
const explore = (name: string, ...steps: Step[]): Scene => ({ name, path: 'explore', steps });

const trustTab = (tab: string, shown: string): Scene => ({
  name: `trust-${tab}`,
  path: `trust/${mandir}`,
  steps: [
    { see: 'trust-facilities' },
    { tap: `trust-tab-${tab}` },
    ({ page }) => page.getByTestId(shown).scrollIntoViewIfNeeded(),
  ],
});

export const scenes: Scene[] = [
  explore('prompt', { see: 'explore-prompt' }),
  explore('location-denied', { tap: 'use-location' }, ({ page }) =>
    page.getByRole('alert').waitFor(),
  ),
  explore('suggestions', search('sha'), { see: 'town-suggestion' }),
  explore('unknown-town', search('Xyzzy'), { see: 'town-not-found' }),
  explore('list', search('302001'), listed),
  { ...explore('near-you', listed), location: JAIPUR },
  explore('widened', search('364001'), { see: 'explore-widened' }),
  explore('approximate', search('600079'), listed),
  explore('no-places', search('795001'), ({ page }) =>
    page.getByTestId('explore-register').scrollIntoViewIfNeeded(),
  ),
  explore('list-offline', search('302001'), listed, { network: 'none' }, { see: 'offline-banner' }),
  explore('search-offline', search('302001'), listed, { network: 'none' }, search('400002'), {
    see: 'explore-last',
  }),
  explore('map', search('302001'), ...toMap),
  explore('map-coast', search('400002'), ...toMap),
  explore('map-card', search('364270'), ...toMap, { tap: 'map-pin' }, { see: 'pin-card' }),
  { name: 'trust', path: `trust/${mandir}`, steps: [{ see: 'trust-facilities' }] },
  trustTab('notice', `post-${mandir}-notice-3`),
  trustTab('event', `post-${mandir}-event-3`),
  trustTab('photos', `photo-${mandir}-dusk`),
  {
    name: 'trust-new',
    path: '',
    prepare: async (server) => ({ path: `trust/${(await makeTrust(server)).place.id}` }),
    steps: [{ see: 'none-notice' }],
  },
  {
    name: 'trust-suspended',
    path: `trust/${knownTrusts.suspended.place.id}`,
    steps: [{ see: 'trust-unlisted' }],
  },
  {
    name: 'trust-missing',
    path: `trust/${knownTrusts.pending.place.id}`,
    steps: [{ see: 'trust-missing' }],
  },
  {
    name: 'trust-offline',
    path: `trust/${mandir}`,
    steps: [
      { see: 'trust-facilities' },
      { network: 'none' },
      { tap: 'trust-tab-news' },
      { see: 'section-error' },
    ],
  },
  {
    name: 'trust-error',
    path: `trust/${mandir}`,
    network: 'none',
    steps: [{ see: 'error-state' }],
  },
  { name: 'event', path: `post/${mandir}-event-1`, steps: [{ see: 'post-title' }] },
  { name: 'news', path: `post/${mandir}-news-1`, steps: [{ see: 'post-title' }] },
  { name: 'post-removed', path: 'post/gone', steps: [{ see: 'removed' }] },
  { name: 'photo', path: `trust/${mandir}/photo/${mandir}-dusk`, steps: [{ see: 'photo' }] },
];
