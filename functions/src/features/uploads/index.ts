import type { Feature } from '../../core/feature';

export const uploadsFeature: Feature = {};
