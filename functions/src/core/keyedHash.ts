import { createHmac } from 'node:crypto';

import type { Context } from './context';

/** Keyed, because a plain hash of a code or a mobile number is undone by trying them all. */
export const keyedHash = ({ settings }: Context, ...parts: string[]): string =>
  createHmac('sha256', settings.hashKey()).update(JSON.stringify(parts)).digest('hex');
