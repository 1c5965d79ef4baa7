import { knownTrusts } from '../../dev/seed/knownTrusts';
import type { Scene } from './scene';

const mandir = knownTrusts.mandir80G.place.id;

const openedBy = (as: Scene['as'], paths: Record<string, string>): Scene[] =>
  Object.entries(paths).map(([name, path]) => ({
    name,
    path,
    as,
    network: 'none',
    steps: [{ see: 'error-state' }],
  }));

/** Screens opened with no network and no copy on the phone. */
export const scenes: Scene[] = [
  ...openedBy(undefined, {
    donate: `donate/${mandir}`,
    'new-pledge': `trust/${mandir}/pledge`,
    post: 'post/any',
    photo: `trust/${mandir}/photo/any`,
    video: 'video/any',
  }),
  ...openedBy('devotee', {
    history: 'daan',
    receipt: 'receipt/any',
    statements: 'statements',
    pledges: 'daan/pledges',
    pledge: 'pledge/devotee-bhojan',
    'pledge-payment': `trust/${mandir}/pay-pledges?pledgeIds=devotee-bhojan`,
    'own-ads': 'my-ads',
    'own-ad': 'my-ads/ad-2',
    'own-details': 'profile/details',
  }),
];
