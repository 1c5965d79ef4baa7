import type { Clock } from '../../functions/src/providers/clock';
import type { CodeMessage, SmsSender } from '../../functions/src/providers/smsSender';
import { openJournal } from './journal';

export type SentCode = CodeMessage & { sentAt: number };

export interface FakeSms extends SmsSender {
  /** Newest first. */
  inbox(mobile?: string): SentCode[];
}

interface Options {
  folder: string;
  clock: Clock;
  print(line: string): void;
}

export function createFakeSms({ folder, clock, print }: Options): FakeSms {
  const sent = openJournal<SentCode>(folder, 'sms');
  return {
    async sendCode(message) {
      if (!/^\+\d{8,15}$/.test(message.mobile)) throw new Error('The number is not in E.164.');
      sent.append({ ...message, sentAt: clock.now() });
      print(`SMS to ${message.mobile}: your code is ${message.code}`);
    },
    inbox: (mobile) =>
      sent
        .read()
        .filter((message) => !mobile || message.mobile === mobile)
        .reverse(),
  };
}
