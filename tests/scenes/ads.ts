import type { Scene } from './scene';

const inCity = (city: string) => ({ path: 'ads', stores: { ads: { city } } });
const jaipur = inCity('Jaipur, Rajasthan');

export const scenes: Scene[] = [
  { name: 'browse', ...jaipur, steps: [{ see: 'ad' }] },
  { name: 'report', ...jaipur, steps: [{ tap: 'report-ad' }] },
  { name: 'empty', ...inCity('Leh, Ladakh') },
  { name: 'offline', ...jaipur, network: 'none' },
  { name: 'mine', path: 'my-ads', as: 'devotee', steps: [{ see: 'ad' }] },
  { name: 'mine-empty', path: 'my-ads', as: 'fresh', steps: [{ see: 'post-ad' }] },
  { name: 'post', path: 'ads/new', as: 'devotee', steps: [{ tap: 'submit-ad' }] },
  { name: 'edit', path: 'my-ads/ad-2', as: 'devotee', steps: [{ see: 'submit-ad' }] },
];
