import { Refusal } from '@domain/core/refusal';
import { closedStatuses, dueStatuses, pledges, type Pledge } from '@domain/pledges/pledge';
import { ownAllocations, ownPledges } from '@domain/pledges/queries';
import { oldestFirst } from '@domain/pledges/split';

import { readDocument } from '../firebase/documents';
import type { Cursor } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const DUE_PAGE_SIZE = 200;
const PAGE_SIZE = 20;

/** All of them, since a total or a split that missed some would be wrong. */
export async function readDuePledges(userId: string): Promise<Pledge[]> {
  const read = (after: Cursor | null) =>
    readPage(ownPledges, [userId, dueStatuses], DUE_PAGE_SIZE, after);
  let page = await read(null);
  const due = [...page.rows];
  while (page.next) {
    page = await read(page.next);
    due.push(...page.rows);
  }
  return due.sort(oldestFirst);
}

export const readClosedPledges = (userId: string, after: Cursor | null) =>
  readPage(ownPledges, [userId, closedStatuses], PAGE_SIZE, after);

/** Null for one that is not, or is no longer, this user's. */
export async function readPledge(pledgeId: string): Promise<Pledge | null> {
  try {
    return await readDocument(pledges, pledgeId);
  } catch (error) {
    if (error instanceof Refusal && error.kind === 'permission-denied') return null;
    throw error;
  }
}

export const readAllocations = (userId: string, pledgeId: string, after: Cursor | null) =>
  readPage(ownAllocations, [userId, pledgeId], PAGE_SIZE, after);
