import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeMedia } from '../../dev/fakes/media';
import { createFakePush } from '../../dev/fakes/push';
import { createFakeSms } from '../../dev/fakes/sms';
import { testClock } from '../support/clock';
import { mediaStoreContract } from './mediaStoreContract';
import { pushSenderContract } from './pushSenderContract';
import { smsSenderContract } from './smsSenderContract';

const folder = mkdtempSync(path.join(tmpdir(), 'parvadeep-fakes-'));
const clock = testClock();
const print = () => undefined;
const files = createServer();

beforeAll(() => once(files.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => rmSync(folder, { recursive: true, force: true }));
afterAll(() => files.close().closeAllConnections());

smsSenderContract('the fake', () => {
  const sms = createFakeSms({ folder, clock, print });
  const mobile = '+919876543210';
  return { sms, mobile, lastText: () => sms.inbox(mobile)[0].code };
});

pushSenderContract('the fake', () => {
  const push = createFakePush({ folder, print });
  return {
    push,
    devices: [
      { token: 'phone', platform: 'android' },
      { token: 'tablet', platform: 'ios' },
    ],
    receivedBy: (token) =>
      push
        .sent()
        .flatMap(({ tokens, title, body, link }) =>
          tokens.includes(token) ? { title, body, link } : [],
        ),
  };
});

mediaStoreContract('the fake', () => {
  const media = createFakeMedia({
    folder,
    clock,
    filesUrl: `http://127.0.0.1:${files.address().port}`,
  });
  files.removeAllListeners('request').on('request', media.serve);
  function urlIssuedAgo(milliseconds, key) {
    clock.advance(-milliseconds);
    return media.urlFor(key).finally(() => clock.advance(milliseconds));
  }
  return { media, urlIssuedAgo };
});
