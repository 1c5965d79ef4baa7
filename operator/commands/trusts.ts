import type { Area } from '../area';

export const trustsArea: Area = {};
