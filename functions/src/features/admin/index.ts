import { adminCalls } from '@domain/admin/calls';
import { DAY, HOUR } from '@domain/core/time';
import { facilities } from '@domain/places/facility';
import { posts } from '@domain/places/post';
import type { AdminRole } from '@domain/places/trustAdmin';

import { requireTrustAdmin, type Caller } from '../../core/caller';
import { serveCalls } from '../../core/calls';
import type { Context } from '../../core/context';
import type { Feature } from '../../core/feature';
import { spend, type RateLimit } from '../../core/rateLimits';
import { removeReleased } from '../uploads/loosePictures';
import { refreshCopies } from './copies';
import { addFacility, editPage, saveCategory } from './page';
import { addPhoto, chooseHeaderPhoto, removePhoto } from './photos';
import { savePost } from './posts';
import { withTrust, type HeldTrust } from './withTrust';

// A trust's news reaches every devotee's Home, and an edit of its page rewrites all its posts.
const savedPosts: RateLimit = { name: 'savedPosts', max: 100, per: DAY };
const pageEdits: RateLimit = { name: 'pageEdits', max: 30, per: HOUR };

async function asAdmin<Result>(
  context: Context,
  { caller, placeId, limit }: { caller: Caller; placeId: string; limit?: RateLimit },
  work: (trust: HeldTrust, role: AdminRole) => Result | Promise<Result>,
): Promise<Result> {
  const { role } = await requireTrustAdmin(context, caller, placeId);
  if (limit) await spend(context, [limit, placeId]);
  return withTrust(context, placeId, (trust) => work(trust, role));
}

/** The handler of a change that is one transaction and no more. */
const change =
  <Input extends { placeId: string }>(
    work: (trust: HeldTrust, input: Input, context: Context) => Promise<void>,
    limit?: RateLimit,
  ) =>
  async (context: Context, input: Input, caller: Caller) => {
    const { placeId } = input;
    await asAdmin(context, { caller, placeId, limit }, (trust) => work(trust, input, context));
    return {};
  };

const calls = serveCalls(adminCalls, {
  async editPage(context, { placeId, details }, caller) {
    await asAdmin(context, { caller, placeId, limit: pageEdits }, (trust, role) =>
      editPage(trust, details, role),
    );
    await refreshCopies(context, placeId);
    return {};
  },

  savePost: change(
    (trust, { id, draft }, { clock }) => savePost(trust, id, draft, clock.now()),
    savedPosts,
  ),
  removePost: change((trust, { id }) => trust.removeOwn(posts, id)),

  addPhoto: change((trust, { storageKey }, context) => addPhoto(context, trust, storageKey)),
  chooseHeaderPhoto: change((trust, { id }) => chooseHeaderPhoto(trust, id)),
  async removePhoto(context, { placeId, id }, caller) {
    const removed = await asAdmin(context, { caller, placeId }, (trust) =>
      removePhoto(context, trust, id),
    );
    if (removed) await removeReleased(context, removed);
    return {};
  },

  addFacility: change(addFacility),
  removeFacility: change((trust, { id }) => trust.removeOwn(facilities, id)),
  saveCategory: change(saveCategory),
});

export const adminFeature: Feature = { calls: [calls] };
