import { SECOND } from '@domain/core/time';
import { mediaItems, type MediaKind } from '@domain/media/mediaItem';
import { mediaOfKind } from '@domain/media/queries';

import { readDocument } from '../firebase/documents';
import type { Cursor } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const PAGE_SIZE = 20;

/** A player waits for ever on a silent network, so this much waiting counts as a failure. */
export const STALL_LIMIT = 30 * SECOND;

export const readMediaPage = (kind: MediaKind, after: Cursor | null) =>
  readPage(mediaOfKind, [kind], PAGE_SIZE, after);

export const readMediaItem = (id: string) => readDocument(mediaItems, id);
