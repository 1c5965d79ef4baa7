import { z } from 'zod';

import { toLatinDigits } from '../core/digits';

// As it is copied from a message. A PAN of its own may begin with these three letters.
const label = /^PAN(CARD)?(NO|NUMBER)?[.:]*(?=[A-Z]{5}\d)/;

export const cleanPan = (typed: string): string =>
  toLatinDigits(typed).replace(/[\s-]/g, '').toUpperCase().replace(label, '');

export const panSchema = z
  .string()
  .max(40, 'common:error.panFormat')
  .overwrite(cleanPan)
  .regex(/^[A-Z]{5}\d{4}[A-Z]$/, 'common:error.panFormat');

export const maskPan = (pan: string): string => pan.slice(-4).padStart(pan.length, '*');
