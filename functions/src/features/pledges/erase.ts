import { anonymising } from '@domain/pledges/changes';
import { pledges } from '@domain/pledges/pledge';
import { pledgesCreatedBy, pledgesOfUser } from '@domain/pledges/queries';

import type { Context } from '../../core/context';
import { docRef } from '../../core/documents';
import { eachPage } from '../../core/queries';
import { changePledge } from './changePledge';

const CLOSED_AT_ONCE = 50;

/** Closes a user's pledges at what was paid, and takes them out of all. It can be run again. */
export async function erasePledges(context: Context, userId: string): Promise<void> {
  const { db, clock } = context;
  for await (const page of eachPage(db, pledgesOfUser, [userId], CLOSED_AT_ONCE)) {
    await Promise.all(
      page.map(({ id }) =>
        changePledge(context, id, (pledge) =>
          pledge.userId === userId ? anonymising(pledge, clock.now()) : {},
        ),
      ),
    );
  }
  for await (const page of eachPage(db, pledgesCreatedBy, [userId])) {
    const batch = db.batch();
    for (const { id } of page) batch.update(docRef(db, pledges, id), { createdBy: null });
    await batch.commit();
  }
}
