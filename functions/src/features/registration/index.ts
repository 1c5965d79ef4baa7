import type { Feature } from '../../core/feature';

export const registrationFeature: Feature = {};
