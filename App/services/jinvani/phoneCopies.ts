import type { z } from 'zod';

import { Refusal } from '@domain/core/refusal';
import {
  cataloguePageSchema,
  storedSectionSchema,
  textHeadSchema,
  type CataloguePage,
  type Edition,
  type StoredSection,
  type TextHead,
} from '@domain/jinvani/published';

import { updateLibrary, useLibraryStore } from '@/state/libraryStore';

import {
  entryKey,
  readEntries,
  readEntry,
  removeEntriesUnder,
  removeEntry,
  writeEntry,
} from '../storage/entries';

// Android gives an app 6 MB, and sign-in and the other areas need the rest.
const BUDGET_BYTES = 3.5 * 1024 * 1024;

const pageKey = (pageId: string) => entryKey('device', `jinvani/catalogue/${pageId}`);
const headKey = (textId: string) => entryKey('device', `jinvani/text/${textId}`);
const sectionKey = (textId: string, sectionId: string) =>
  entryKey('device', `jinvani/sections/${textId}/${sectionId}`);

async function readAllUnder<Row>(prefix: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const entries = await readEntries(new RegExp(`^${prefix}`)).catch(
    () => new Map<string, unknown>(),
  );
  return [...entries.values()].flatMap((entry) => schema.safeParse(entry).data ?? []);
}

let restoring: Promise<void> | undefined;

/** Reads the catalogue and the saved texts' heads, once a launch. Damaged entries are left out. */
export const restoreLibrary = (): Promise<void> =>
  (restoring ??= Promise.all([
    readAllUnder(pageKey(''), cataloguePageSchema),
    readAllUnder(headKey(''), textHeadSchema),
  ]).then(([pages, saved]) => updateLibrary({ pages, saved })));

export const keepCataloguePage = (page: CataloguePage): Promise<void> =>
  writeEntry(pageKey(page.id), page);

export const savedHead = (textId: string): TextHead | undefined =>
  useLibraryStore.getState().saved.find(({ id }) => id === textId);

const savedBesides = (textId: string): TextHead[] =>
  useLibraryStore.getState().saved.filter(({ id }) => id !== textId);

export const readSavedSection = (textId: string, id: string): Promise<StoredSection | undefined> =>
  readEntry(sectionKey(textId, id), storedSectionSchema);

/** Null when a part of it is damaged. */
export async function readSavedEdition(head: TextHead): Promise<Edition | null> {
  const sections = await Promise.all(head.sectionIds.map((id) => readSavedSection(head.id, id)));
  return sections.every((section) => section !== undefined) ? { head, sections } : null;
}

async function dropSections(of: TextHead, keeping: TextHead | undefined): Promise<void> {
  const unused = of.sectionIds.filter((id) => !keeping?.sectionIds.includes(id));
  await Promise.allSettled(unused.map((id) => removeEntry(sectionKey(of.id, id))));
}

/** The head is written last, so the old copy stays whole until the new one is. */
async function write({ head, sections }: Edition): Promise<void> {
  const kept = [...useLibraryStore.getState().pages, ...savedBesides(head.id)];
  if (kept.reduce((sum, { bytes }) => sum + bytes, head.bytes) > BUDGET_BYTES) {
    const reason = head.bytes > BUDGET_BYTES ? 'jinvani:error.tooLong' : 'jinvani:error.noRoom';
    throw new Refusal('resource-exhausted', reason);
  }
  const old = savedHead(head.id);
  try {
    for (const section of sections) await writeEntry(sectionKey(head.id, section.id), section);
    await writeEntry(headKey(head.id), head);
  } catch {
    await dropSections(head, old);
    throw new Refusal('resource-exhausted', 'jinvani:error.noRoom');
  }
  updateLibrary({ saved: [...savedBesides(head.id), head] });
  if (old) await dropSections(old, head);
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, or two texts could both be given the last of the room. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

export const saveEdition = (edition: Edition): Promise<void> => inTurn(() => write(edition));

export const removeEdition = (textId: string): Promise<void> =>
  inTurn(async () => {
    await removeEntry(headKey(textId));
    updateLibrary({ saved: savedBesides(textId) });
    await removeEntriesUnder(sectionKey(textId, ''));
  });
