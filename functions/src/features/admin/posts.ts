import type { PostDraft } from '@domain/admin/postDraft';
import { copiedFromPlace, eventOverAt, posts } from '@domain/places/post';

import type { HeldTrust } from './withTrust';

export async function savePost(trust: HeldTrust, id: string, draft: PostDraft, now: number) {
  const earlier = await trust.readOwn(posts, id);
  trust.write(posts, {
    ...draft,
    ...copiedFromPlace(trust.place),
    id,
    placeId: trust.place.id,
    overAt: eventOverAt(draft),
    // An edit does not lift a post back to the top of everyone's news.
    publishedAt: earlier?.publishedAt ?? now,
  });
}
