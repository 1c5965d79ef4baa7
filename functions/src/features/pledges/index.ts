import type { Feature } from '../../core/feature';

export const pledgesFeature: Feature = {};
