import { adminCalls, type AdminAction, type AdminInput } from '@domain/admin/calls';
import { linksOfUser, ownPhotos, ownPosts } from '@domain/admin/queries';
import type { TrustAdmin } from '@domain/places/trustAdmin';

import { callServer } from '../firebase/calls';
import { watchRows } from '../firebase/listeners';
import type { Cursor } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const MOST_TRUSTS = 100;
const PAGE_SIZE = 20;

export const readLinks = async (userId: string): Promise<TrustAdmin[]> =>
  (await readPage(linksOfUser, [userId], MOST_TRUSTS)).rows;

export const watchLinks = (userId: string, onLinks: (links: TrustAdmin[]) => void) =>
  watchRows(linksOfUser, [userId], MOST_TRUSTS, onLinks);

export const readOwnPosts = (placeId: string, after: Cursor | null) =>
  readPage(ownPosts, [placeId], PAGE_SIZE, after);

export const readOwnPhotos = (placeId: string, after: Cursor | null) =>
  readPage(ownPhotos, [placeId], PAGE_SIZE, after);

export const changeTrust = <Action extends AdminAction>(
  action: Action,
  input: AdminInput<Action>,
) => callServer(adminCalls, action, input);
