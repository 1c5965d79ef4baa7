import { z } from 'zod';

/** Every stored or sent instant is in milliseconds since 1970, which survives JSON unchanged. */
export const instantSchema = z.int();

// Apart, so that the panchang engine can have them without loading zod.
export * from './clock';
