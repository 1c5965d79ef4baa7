import type { Area } from '../area';

export const adsArea: Area = {};
