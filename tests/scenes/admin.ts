import type { Place } from '@domain/places/place';

import { knownTrusts } from '../../dev/seed/knownTrusts';
import { choosePictures } from '../support/browser/pictures';
import { makeAdmin, makeTrust } from '../support/makers';
import { phonePhoto } from '../support/pictures';
import type { Scene } from './scene';

const seeded = (screen = '') =>
  ({ path: `admin/${knownTrusts.mandir80G.place.id}/${screen}`, as: 'owner' }) as const;

const ofNewTrust = (screen: string, changes: Partial<Place> = {}): Omit<Scene, 'name'> => ({
  path: '',
  async prepare(server) {
    const { place } = await makeTrust(server, changes, []);
    return { path: `admin/${place.id}/${screen}`, as: await makeAdmin(server, place.id) };
  },
});

export const scenes: Scene[] = [
  { name: 'profile', path: 'profile', as: 'owner', steps: [{ see: 'managed-trust' }] },
  { name: 'home', ...seeded(), steps: [{ see: 'open-Trust' }] },
  {
    name: 'home-no-donations',
    ...ofNewTrust('', { acceptsDonations: false }),
    steps: [{ see: 'standing' }],
  },
  {
    name: 'home-suspended',
    ...ofNewTrust('', { status: 'suspended' }),
    steps: [{ see: 'standing' }],
  },
  { name: 'no-access', ...seeded(), as: 'newcomer', steps: [{ see: 'no-access' }] },
  { name: 'details', ...seeded('details'), steps: [{ see: 'save' }] },
  { name: 'posts', ...seeded('posts'), steps: [{ see: 'own-post' }] },
  { name: 'posts-empty', ...ofNewTrust('posts'), steps: [{ see: 'empty' }] },
  { name: 'posts-offline', ...seeded('posts'), network: 'none', steps: [{ see: 'error-state' }] },
  { name: 'post-edit', ...seeded('posts'), steps: [{ tap: 'own-post' }, { see: 'remove' }] },
  {
    name: 'post-event-faults',
    ...seeded('post'),
    steps: [
      { tap: 'kind-event' },
      { tap: 'ends-date' },
      { tap: 'date-picker-done' },
      { tap: 'save' },
    ],
  },
  { name: 'photos', ...seeded('photos'), steps: [{ see: 'own-photo' }] },
  { name: 'photos-empty', ...ofNewTrust('photos'), steps: [{ see: 'empty' }] },
  { name: 'photo', ...seeded('photos'), steps: [{ tap: 'own-photo' }] },
  {
    name: 'photos-sending',
    ...ofNewTrust('photos'),
    steps: [
      { see: 'empty' },
      { network: 'silent' },
      async ({ page }) => choosePictures(page, Buffer.from('%PDF-1.7'), await phonePhoto(400, 300)),
      { see: 'upload-failed' },
    ],
  },
  { name: 'facilities', ...seeded('facilities'), steps: [{ see: 'facility' }] },
  { name: 'categories', ...seeded('categories'), steps: [{ see: 'own-category' }] },
  { name: 'categories-empty', ...ofNewTrust('categories'), steps: [{ tap: 'new-name-save' }] },
  { name: 'category', ...seeded('categories'), steps: [{ tap: 'own-category' }] },
];
