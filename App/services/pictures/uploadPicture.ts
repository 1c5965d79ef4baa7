import timeLimit from 'p-timeout';
import { z } from 'zod';

import { Refusal, refusalDetailsSchema } from '@domain/core/refusal';
import { pictureSchema, type Picture } from '@domain/places/photo';
import {
  notAPicture,
  PICTURE_SIDE,
  UPLOAD_FUNCTION,
  type UploadTarget,
} from '@domain/storage/uploads';

import { useConnection } from '@/state/connectionStore';

import { unreachable } from '../failures';
import { functionAddress } from '../firebase/calls';
import { cloud, device } from '../outside';
import { STALL_LIMIT, transfer, type Watching } from './transfer';

const refusedSchema = z.object({ error: z.object({ details: refusalDetailsSchema }) });

async function shrunkFile(uri: string, signal: AbortSignal): Promise<Blob> {
  const url = await device().shrinkImage(uri, PICTURE_SIDE);
  const file = await transfer({ method: 'GET', url, responseType: 'blob', signal });
  return z.instanceof(Blob).parse(file);
}

async function idToken(): Promise<string> {
  const { auth } = cloud();
  await auth.authStateReady();
  return (await auth.currentUser?.getIdToken()) ?? '';
}

async function send(uri: string, target: UploadTarget, watching: Watching): Promise<Picture> {
  if (watching.signal.aborted || !useConnection.getState().hasNetwork) throw unreachable();
  const body = await shrunkFile(uri, watching.signal).catch(() => Promise.reject(notAPicture()));
  const token = await timeLimit(idToken(), STALL_LIMIT).catch(() => Promise.reject(unreachable()));
  const answer = await transfer({
    method: 'POST',
    url: `${functionAddress(UPLOAD_FUNCTION)}?${new URLSearchParams(target)}`,
    responseType: 'json',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
    body,
    ...watching,
  });

  const picture = pictureSchema.safeParse(answer).data;
  if (picture) return picture;
  const refused = refusedSchema.safeParse(answer).data?.error.details;
  throw refused ? new Refusal('invalid-argument', refused.reason, refused.values) : unreachable();
}

let queue: Promise<unknown> = Promise.resolve();

/** One at a time: a cheap phone has the memory to shrink one photo, and a weak network to send one. */
export function uploadPicture(uri: string, target: UploadTarget, watching: Watching) {
  const turn = queue.then(() => send(uri, target, watching));
  queue = turn.catch(() => undefined);
  return turn;
}
