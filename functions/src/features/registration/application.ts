import { z } from 'zod';

import { mobileSchema } from '@domain/account/mobile';
import { NAME_MAX } from '@domain/account/user';
import { lineSchema } from '@domain/admin/fields';
import { trustDetailsSchema } from '@domain/admin/trustDetails';
import { isMessageKey, type MessageKey } from '@domain/core/refusal';

/** Far more than any field takes, so text that is too long comes back whole to be shortened. */
const ECHOED_MAX = 5000;

const typedText = z
  .string()
  .catch('')
  .transform((text) => text.slice(0, ECHOED_MAX));

/** The form's fields as they were typed. Whatever a browser sends, this reads. */
export const typedFormSchema = z.object({
  name: typedText,
  type: typedText,
  sect: typedText,
  trustNumber: typedText,
  addressText: typedText,
  city: typedText,
  pincode: typedText,
  position: typedText,
  applicantName: typedText,
  mobile: typedText,
});
export type TypedForm = z.output<typeof typedFormSchema>;
export type Faults = Partial<Record<keyof TypedForm | 'code', MessageKey>>;

const applicationSchema = z.object({
  details: trustDetailsSchema,
  trustNumber: lineSchema(0, 60, 'admin:error.trustNumber').transform((number) => number || null),
  applicantName: lineSchema(1, NAME_MAX, 'admin:error.applicantName'),
  mobile: mobileSchema,
});
export type Application = z.output<typeof applicationSchema>;

export function checkForm(typed: TypedForm): { application?: Application; faults: Faults } {
  const { trustNumber, applicantName, mobile, ...trust } = typed;
  const details = { ...trust, sect: trust.sect || null, description: '' };
  const { data, error } = applicationSchema.safeParse({
    details,
    trustNumber,
    applicantName,
    mobile,
  });
  const faults = (error?.issues ?? []).map(({ path, message }) => [
    path.at(-1),
    isMessageKey(message) ? message : 'common:error.badRequest',
  ]);
  return { application: data, faults: Object.fromEntries(faults) };
}
