import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteApp } from 'firebase-admin/app';
import type { DocumentData } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Actions, Calls } from '@domain/core/calls';

import { emulatedApp } from '../../dev/connect';
import { fakeContext } from '../../dev/context';
import { currentStack } from '../../dev/stack';
import { product } from '../../functions/src/backend';
import { runJobs } from '../../functions/src/core/jobs';
import { testClock } from './clock';
import { emptyDatabase } from './emptyDatabase';

const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));

/** The whole backend in this process, on an empty emulator project with fakes of its own. */
export function isolatedBackend() {
  const stack = currentStack();
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const folder = path.join(tmpdir(), `parvadeep-${projectId}`);
  const app = emulatedApp(projectId);
  const clock = testClock();
  const fakes = fakeContext(app, { ...stack, folder, clock, print: () => undefined });
  const context = { ...fakes, clock };
  const seenByTriggers = new Set<string>();

  /** Calls as the user `uid`, or signed out. A "no" rejects with its Refusal. */
  async function call<Defined extends Actions, Action extends keyof Defined>(
    contract: Calls<Defined>,
    action: Action,
    input: z.input<Defined[Action]['input']>,
    uid: string | null = null,
    address = '203.0.113.1',
  ): Promise<z.output<Defined[Action]['output']>> {
    const served = product.calls.find((each) => each.contract.name === contract.name);
    if (!served) throw new Error(`No feature serves ${contract.name}.`);
    const request = overTheWire({ action, input });
    return overTheWire(await served.answer(context, request, { uid, address }));
  }

  /** Fires the triggers for what was written since the last time. Here none fires by itself. */
  async function runTriggers() {
    for (const [name, trigger] of Object.entries(product.triggers)) {
      for (const created of (await context.db.collection(trigger.on.name).get()).docs) {
        if (!seenByTriggers.has(`${name}/${created.id}`)) await trigger.run(context, created);
        seenByTriggers.add(`${name}/${created.id}`);
      }
    }
  }

  /** Every document, by its path. */
  async function dump(): Promise<Record<string, DocumentData>> {
    const collections = await context.db.listCollections();
    const results = await Promise.all(collections.map((collection) => collection.get()));
    const documents = results.flatMap(({ docs }) => docs);
    return Object.fromEntries(documents.map((each) => [each.ref.path, each.data()]));
  }

  /** Forgets every document, file and message. */
  async function reset() {
    await emptyDatabase(projectId);
    rmSync(folder, { recursive: true, force: true });
    seenByTriggers.clear();
  }

  async function close() {
    await reset();
    await context.db.terminate();
    await deleteApp(app);
  }

  const runAllJobs = () => runJobs(context, Object.values(product.jobs));
  return { app, context, call, runTriggers, runJobs: runAllJobs, dump, reset, close };
}

export type IsolatedBackend = ReturnType<typeof isolatedBackend>;
