import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { sectSchema } from '../core/sects';
import { instantSchema } from '../core/time';
import { panSchema } from '../money/pan';

export const NAME_MAX = 80;
export const ADDRESS_MAX = 200;

export const personNameSchema = z.string().trim().max(NAME_MAX, 'common:error.nameTooLong');
export const addressSchema = z.string().trim().max(ADDRESS_MAX, 'common:error.addressTooLong');

export const pushTopics = ['payments', 'pledges', 'ads', 'support'] as const;
export type PushTopic = (typeof pushTopics)[number];

/** The fields that a user may write. The saved PAN and address belong to `displayName`. */
export const profileSchema = z.object({
  displayName: personNameSchema,
  language: languageSchema,
  sect: sectSchema,
  pan: panSchema.nullable(),
  address: addressSchema.nullable(),
  mutedTopics: z.array(z.enum(pushTopics)),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  /** The mobile number, in E.164. */
  authSubject: z.string(),
  userCode: z.string(),
  /** Set when deletion starts; from then on the account can only finish deleting itself. */
  deleting: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const users = defineCollection('users', userSchema);
