import type { Area } from '../area';

export const calendarArea: Area = {};
