import type { Feature } from '../../core/feature';

export const givingFeature: Feature = {};
