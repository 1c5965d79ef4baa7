import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from '../../dev/stack';
import { newId } from '../../functions/src/core/documents';
import { productionContext } from '../../functions/src/production';
import { notSetUp } from '../../functions/src/providers/notSetUp';
import { bundleFunctions } from '../../scripts/release/functions';
import { strayFiles } from '../../scripts/release/strayFiles';
import { testBackend } from '../support/backend';
import { makeTrust, makeUser } from '../support/makers';

const { app, context, dump } = testBackend();
const folder = path.join(ROOT, '.cache', 'production-functions');

const CALL_EACH = `
  const functions = require('./index.js');
  (async () => {
    const outcomes = [];
    for (const [name, action, input, uid] of JSON.parse(process.argv[1])) {
      const request = { data: { action, input }, auth: { uid }, rawRequest: { headers: {}, socket: {} } };
      outcomes.push(await functions[name].run(request).then(() => 'ok', (error) => error.message));
    }
    console.log(JSON.stringify({ outcomes, loaded: Object.keys(require.cache) }));
  })();
`;

const node = (args, options) => promisify(execFile)(process.execPath, args, options);

/** Makes the calls to the built production entry, in a process of its own and on the emulators. */
async function callProduction(...calls) {
  const { projectId } = app.options;
  const settings = { FIREBASE_CONFIG: JSON.stringify({ projectId }), GCLOUD_PROJECT: projectId };
  const env = { ...process.env, ...settings, HASH_KEY: 'test' };
  const { stdout } = await node(['-e', CALL_EACH, JSON.stringify(calls)], { cwd: folder, env });
  return JSON.parse(stdout.trim().split('\n').at(-1));
}

let sources;
beforeAll(async () => {
  sources = await bundleFunctions(folder);
});

test('the production functions hold nothing from dev/, and the build would notice', () => {
  expect(sources).toContain('functions/src/production.ts');
  expect(strayFiles([...sources, 'dev/fakes/sms.ts', '/dev/logins.ts'])).toEqual([
    'dev/fakes/sms.ts',
    '/dev/logins.ts',
  ]);
});

test('with no provider plugged in, what needs one says "not set up" and the rest works', async () => {
  const [user, { place, categories }] = await Promise.all([makeUser(context), makeTrust(context)]);
  const gift = {
    idempotencyKey: newId(),
    placeId: place.id,
    categoryId: categories[0].id,
    amountPaise: 50_100,
    donor: { name: 'Asha Jain', pan: null, address: null },
    remark: null,
    evenIfPending: false,
  };
  // A provider that has been plugged in is real, and is never called from here.
  const unplugged = Object.entries({
    sms: ['signIn', 'sendCode', { mobile: user.authSubject, language: 'en' }],
    gateway: ['giving', 'startDonation', gift, user.id],
    push: ['account', 'registerDevice', { token: 'phone', platform: 'ios' }, user.id],
  }).filter(([provider]) => productionContext(app)[provider] === notSetUp());
  const { outcomes, loaded } = await callProduction(
    ...unplugged.map(([, request]) => request),
    [
      'account',
      'contactSupport',
      { ticketId: newId(), message: 'Hello', mobile: null, language: 'en' },
    ],
    ['account', 'deleteAccount', {}, user.id],
  );

  expect(outcomes).toEqual([...unplugged.map(() => 'common:error.notSetUp'), 'ok', 'ok']);
  expect(
    Object.keys(await dump()).filter((at) => /^(payments|smsCodes|deviceTokens)\//.test(at)),
  ).toEqual([]);
  // None of these made a PDF or a picture, so none may have paid for loading their libraries.
  expect(loaded).toContainEqual(expect.stringContaining('/node_modules/firebase-admin/'));
  expect(loaded.filter((file) => /\/node_modules\/(pdfkit|fontkit|sharp)\//.test(file))).toEqual(
    [],
  );
});

test.each([
  [[], 'Name the Firebase project'],
  [['--project', 'demo-parvadeep'], 'Set GOOGLE_APPLICATION_CREDENTIALS'],
])('the production operator, given %j, touches no data', async (options, complaint) => {
  const env = { ...process.env, GOOGLE_APPLICATION_CREDENTIALS: '' };
  const args = ['--import', 'tsx', 'operator/index.ts', ...options, 'tickets', 'list'];
  await expect(node(args, { cwd: ROOT, env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(complaint),
  });
});
