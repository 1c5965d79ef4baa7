import type { Area } from '../area';

export const jinvaniArea: Area = {};
