import { z } from 'zod';

import { addressSchema, personNameSchema } from '../account/user';
import { panSchema } from './pan';
import { asOneLine } from './remark';

const blankAsNull = z
  .string()
  .nullable()
  .transform((typed) => typed?.trim() || null);

/** Whom a receipt is made out to. Families share a phone, so these three always travel together. */
export const donorSchema = z.strictObject({
  name: personNameSchema.overwrite(asOneLine).min(1, 'giving:error.nameMissing'),
  pan: blankAsNull.pipe(panSchema.nullable()),
  address: blankAsNull.pipe(addressSchema.overwrite(asOneLine).nullable()),
});
export type Donor = z.infer<typeof donorSchema>;

/** A name without its case, dots and spare spaces, for telling whether two are the same. */
export const plainName = (name: string): string =>
  asOneLine(name.toLowerCase().replace(/[.,()-]/g, ' '));

export const isSameName = (one: string, other: string): boolean =>
  plainName(one) === plainName(other);
