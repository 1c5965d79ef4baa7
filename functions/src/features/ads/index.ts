import type { Feature } from '../../core/feature';

export const adsFeature: Feature = {};
