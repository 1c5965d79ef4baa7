import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { instantSchema } from '../core/time';

/** Serves the web form, in the language given as `?lang=`. */
export const REGISTRATION_FUNCTION = 'register';

/** Who registered a pending place, under its id, until the verdict. No client reads these. */
export const registrationSchema = z.object({
  id: idSchema,
  applicantName: z.string(),
  /** In E.164, and confirmed by a code. */
  mobile: z.string(),
  /** The trust's number with the registrar, which helps the operator to check it. */
  trustNumber: z.string().nullable(),
  language: languageSchema,
  /** Recognises the same form when a browser sends it twice. */
  formHash: z.string(),
  createdAt: instantSchema,
});
export const registrations = defineCollection('registrations', registrationSchema);
