import { adCalls } from '@domain/ads/calls';

import { requireUser } from '../../core/caller';
import { serveCalls } from '../../core/calls';
import type { Feature } from '../../core/feature';
import { expireAds } from './moderation';
import { permitAd, removeAd, setAdImage } from './ownAds';
import { reportAd } from './reports';

const calls = serveCalls(adCalls, {
  async permit(context, { adId }, caller) {
    await permitAd(context, (await requireUser(context, caller)).id, adId);
    return {};
  },
  async setImage(context, { adId, imageKey }, caller) {
    await setAdImage(context, (await requireUser(context, caller)).id, adId, imageKey);
    return {};
  },
  async remove(context, { adId }, caller) {
    await removeAd(context, (await requireUser(context, caller)).id, adId);
    return {};
  },
  async report(context, { adId, cause }, caller) {
    await reportAd(context, caller, adId, cause);
    return {};
  },
});

export const adsFeature: Feature = {
  calls: [calls],
  jobs: { expireAds: { every: 'hour', run: expireAds } },
};
