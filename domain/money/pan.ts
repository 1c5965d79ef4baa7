import { z } from 'zod';

import { toLatinDigits } from '../core/digits';

export const cleanPan = (typed: string): string =>
  toLatinDigits(typed).replace(/[\s-]/g, '').toUpperCase();

export const panSchema = z
  .string()
  .max(40, 'common:error.panFormat')
  .overwrite(cleanPan)
  .regex(/^[A-Z]{5}\d{4}[A-Z]$/, 'common:error.panFormat');

export const maskPan = (pan: string): string => pan.slice(-4).padStart(pan.length, '*');
