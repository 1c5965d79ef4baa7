import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { parseBuffer } from 'music-metadata';

import { mediaItems, type MediaItem, type MediaKind } from '@domain/media/mediaItem';

import type { Context } from '../../functions/src/core/context';
import { getRow, setRow } from '../../functions/src/core/documents';
import { OperatorError } from '../operatorError';

const MAX_MEGABYTES = 500;

// What both Android and iOS play.
const formats: Record<string, { kind: MediaKind; contentType: string }> = {
  '.mp3': { kind: 'audio', contentType: 'audio/mpeg' },
  '.m4a': { kind: 'audio', contentType: 'audio/mp4' },
  '.mp4': { kind: 'video', contentType: 'video/mp4' },
};

async function readRecording(file: string): Promise<Buffer> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  if (found.size > MAX_MEGABYTES * 2 ** 20) {
    throw new OperatorError(`${file} is larger than ${MAX_MEGABYTES} MB.`);
  }
  return readFile(file);
}

/** A recording is known by its content, so publishing it again only changes its title. */
export async function publishMedia(
  context: Context,
  file: string,
  title: string,
): Promise<MediaItem> {
  const extension = path.extname(file).toLowerCase();
  const format = formats[extension];
  if (!format) throw new OperatorError(`${file} is none of ${Object.keys(formats).join(', ')}.`);
  if (!title) throw new OperatorError('A recording needs a title.');

  const bytes = await readRecording(file);
  const tags = await parseBuffer(bytes, { path: file }, { duration: true }).catch(() => null);
  const duration = tags?.format.duration;
  if (!duration) throw new OperatorError(`${file} is damaged, or is not really ${extension}.`);

  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 16);
  const item = {
    id,
    kind: format.kind,
    title,
    storageKey: `media/${id}${extension}`,
    durationSec: Math.round(duration),
    publishedAt: (await getRow(context.db, mediaItems, id))?.publishedAt ?? context.clock.now(),
  };
  await context.media.upload({ bytes, contentType: format.contentType }, item.storageKey);
  await setRow(context.db, mediaItems, item);
  return item;
}
