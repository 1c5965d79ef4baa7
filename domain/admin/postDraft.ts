import { z } from 'zod';

import { instantSchema } from '../core/time';
import { postKinds, type Post } from '../places/post';
import { isFilledIn, lineSchema, paragraphsSchema } from './fields';

const eventTimeSchema = instantSchema
  .min(Date.UTC(2000, 0), 'admin:error.eventDate')
  .max(Date.UTC(2100, 0), 'admin:error.eventDate')
  .nullable();

export const postDraftSchema = z
  .strictObject({
    kind: z.enum(postKinds),
    title: lineSchema(1, 120, 'admin:error.title'),
    body: paragraphsSchema(1, 5000, 'admin:error.body'),
    startsAt: eventTimeSchema,
    endsAt: eventTimeSchema,
  })
  .overwrite((post) => (post.kind === 'event' ? post : { ...post, startsAt: null, endsAt: null }))
  .refine(({ kind, startsAt }) => kind !== 'event' || startsAt !== null, {
    path: ['startsAt'],
    error: 'admin:error.eventStart',
    when: isFilledIn,
  })
  .refine(({ startsAt, endsAt }) => startsAt === null || endsAt === null || endsAt > startsAt, {
    path: ['endsAt'],
    error: 'admin:error.eventEnd',
  });
export type PostDraft = z.output<typeof postDraftSchema>;

export function draftOf(post: Partial<Post> = {}): PostDraft {
  const { kind = 'notice', title = '', body = '', startsAt = null, endsAt = null } = post;
  return { kind, title, body, startsAt, endsAt };
}
