import { onShelf, withShelfMeanings, withShelfSect } from '@domain/jinvani/library';
import { textOf, type Edition } from '@domain/jinvani/published';
import type { SacredText } from '@domain/jinvani/text';

import { noteTransfer, useLibraryStore } from '@/state/libraryStore';

import { downloadEdition } from './download';
import {
  readSavedEdition,
  removeEdition,
  restoreLibrary,
  savedHead,
  saveEdition,
} from './phoneCopies';

// Kept so that saving the text that is being read needs no network.
let lastDownload: Edition | undefined;

const isPublished = ({ head }: Edition): boolean =>
  useLibraryStore
    .getState()
    .pages.some((page) => page.entries.some(({ version }) => version === head.version));

async function download(textId: string): Promise<Edition> {
  if (lastDownload?.head.id === textId && isPublished(lastDownload)) return lastDownload;
  lastDownload = await downloadEdition(textId, (fraction) => noteTransfer(textId, { fraction }));
  return lastDownload;
}

/** Never rejects: the text's transfer tells of its progress and of a failure. */
export async function setSaved(textId: string, isSaved: boolean): Promise<void> {
  noteTransfer(textId, { fraction: 0 });
  try {
    await (isSaved ? saveEdition(await download(textId)) : removeEdition(textId));
    noteTransfer(textId, undefined);
  } catch (error) {
    noteTransfer(textId, { error });
  }
}

/** The saved copy, or else the starter shelf's. */
export async function textOnPhone(textId: string): Promise<SacredText | undefined> {
  await restoreLibrary();
  const head = savedHead(textId);
  const saved = head && (await readSavedEdition(head));
  if (saved) return withShelfMeanings(withShelfSect(textOf(saved)));
  // A damaged copy is mended by saving it again.
  if (head) void setSaved(textId, true);
  return onShelf(textId);
}

export async function openText(textId: string): Promise<SacredText> {
  const onPhone = await textOnPhone(textId);
  return onPhone ?? textOf(await download(textId).finally(() => noteTransfer(textId, undefined)));
}
