import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, beforeEach, expect } from '@jest/globals';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { trustAdminId } from '@domain/places/trustAdmin';

import { rulesProjectOf } from '../../dev/scripts/ruleCoverage';
import { currentStack, HOST, ROOT } from '../../dev/stack';

export const TRUST = 'trust';
export const OTHER_TRUST = 'other-trust';

/**
 * Each one's uid is its name. `admin` keeps TRUST and `otherAdmin` OTHER_TRUST; `visitor` is signed
 * out. `deleted` holds the still valid token of `owner`, after that profile is gone.
 */
export const actors = ['owner', 'stranger', 'admin', 'otherAdmin', 'visitor', 'deleted'] as const;
export type Actor = (typeof actors)[number];

type Documents = Record<string, object | null>;

export const profileOf = (uid: string) => ({
  authSubject: '+919876543210',
  userCode: 'P00005724',
  displayName: uid,
  language: 'en',
  sect: 'digambar',
  pan: null,
  address: null,
  mutedTopics: [],
  deleting: false,
  createdAt: 0,
});

const link = (placeId: string, userId: string) => ({
  [`trustAdmins/${trustAdminId(placeId, userId)}`]: { placeId, userId, role: 'owner' },
});

const cast: Documents = {
  'users/owner': profileOf('owner'),
  'users/stranger': profileOf('stranger'),
  'users/admin': profileOf('admin'),
  'users/otherAdmin': profileOf('otherAdmin'),
  ...link(TRUST, 'admin'),
  ...link(OTHER_TRUST, 'otherAdmin'),
};

/** The rules, on a project that only this test file uses. Call it at the top of the file. */
export function testRules() {
  let environment: RulesTestEnvironment;
  let documents = cast;
  const clients = new Map<string, Firestore>();

  const write = (changes: Documents) =>
    environment.withSecurityRulesDisabled(async (server) => {
      const db = server.firestore();
      const batch = db.batch();
      for (const [at, fields] of Object.entries(changes)) {
        if (fields) batch.set(db.doc(at), fields);
        else batch.delete(db.doc(at));
      }
      await batch.commit();
    });

  async function restore() {
    await environment.clearFirestore();
    await write(documents);
  }

  /** Stores documents by path, as the server would, until the test ends. Null removes one. */
  function given(more: Documents): Promise<void> {
    documents = { ...documents, ...more };
    return write(more);
  }

  function as(uid: string): Firestore {
    const connect = () =>
      uid === 'visitor'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid);
    const client = clients.get(uid) ?? (connect().firestore() as unknown as Firestore);
    clients.set(uid, client);
    return client;
  }

  /** Lets each actor try on the same documents, and names those who were allowed. */
  async function whoCan(attempt: (db: Firestore) => Promise<unknown>): Promise<Actor[]> {
    const allowed: Actor[] = [];
    for (const actor of actors) {
      if (actor === 'deleted') await write({ 'users/owner': null });
      try {
        const result = await attempt(as(actor === 'deleted' ? 'owner' : actor));
        allowed.push(actor);
        const wasRead = result instanceof Object && 'metadata' in result;
        if (!wasRead) await restore();
      } catch (error) {
        if ((error as { code?: string }).code !== 'permission-denied') throw error;
      }
    }
    await write({ 'users/owner': documents['users/owner'] ?? null });
    return allowed;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: rulesProjectOf(expect.getState().testPath ?? ''),
      firestore: { host: HOST, port: currentStack().ports.firestore, rules },
    });
  });
  beforeEach(() => {
    documents = cast;
    return restore();
  });
  afterAll(() => environment.cleanup());

  return { given, as, whoCan };
}
