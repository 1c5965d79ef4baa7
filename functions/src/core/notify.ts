import * as logger from 'firebase-functions/logger';

import type { PushTopic } from '@domain/account/user';
import type { InEveryLanguage } from '@domain/core/languages';

import { liveUser } from './caller';
import type { Context } from './context';

export interface PushWords {
  title: string;
  body: string;
}

/**
 * Pushes in the user's language, unless they muted the topic or are gone. `link` is a deep-link
 * path such as `receipt/ID`. It never throws: a push only tells of what the app already shows.
 */
export async function notify(
  context: Context,
  userId: string | null,
  topic: PushTopic,
  words: InEveryLanguage<PushWords>,
  link: string,
): Promise<void> {
  try {
    const user = await liveUser(context, userId);
    if (!user || user.mutedTopics.includes(topic)) return;
    await context.push.send(user.id, { ...words[user.language], link });
  } catch (error) {
    logger.warn(`A push about ${topic} was not sent.`, error);
  }
}
