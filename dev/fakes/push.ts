import type { PushPayload, PushSender } from '../../functions/src/providers/pushSender';
import { openJournal } from './journal';

export type SentPush = PushPayload & { userId: string; tokens: string[] };

export interface FakePush extends PushSender {
  /** Oldest first, each with the tokens that it reached, if any. */
  sent(userId?: string): SentPush[];
}

interface Options {
  folder: string;
  print(line: string): void;
}

export function createFakePush({ folder, print }: Options): FakePush {
  const owners = openJournal<[token: string, userId: string | null]>(folder, 'devices');
  const pushes = openJournal<SentPush>(folder, 'pushes');
  return {
    register: async ({ token, userId }) => owners.append([token, userId]),
    unregister: async (token) => owners.append([token, null]),
    async send(userId, payload) {
      const devices = [...new Map(owners.read())];
      const tokens = devices.flatMap(([token, owner]) => (owner === userId ? token : []));
      pushes.append({ ...payload, userId, tokens });
      if (tokens.length > 0) print(`Push to ${userId}: ${payload.title} (${payload.link})`);
    },
    sent: (userId) => pushes.read().filter((push) => !userId || push.userId === userId),
  };
}
