import type { Firestore } from 'firebase-admin/firestore';

import { onShelf } from '@domain/jinvani/library';
import { catalogueEntrySchema, texts, textSections, type Edition } from '@domain/jinvani/published';
import type { SacredText } from '@domain/jinvani/text';

import {
  deleteRows,
  docRef,
  fieldsOf,
  getRow,
  getRows,
  setRows,
} from '../../functions/src/core/documents';
import type { ImportTally } from '../imports';
import { OperatorError } from '../operatorError';
import { changeCatalogue, publishedEntries } from './catalogue';
import { editionOf } from './edition';

// Every phone keeps the whole catalogue, in the room that it shares with the saved texts.
const MAX_TEXTS = 5000;
const TEXTS_AT_ONCE = 100;

/** Sections go first and old ones last, so a phone never finds a head without its verses. */
async function publishEditions(db: Firestore, editions: Edition[]): Promise<void> {
  const heads = editions.map(({ head }) => head);
  const sections = editions.flatMap((edition) => edition.sections);
  const replaced = await getRows(
    db,
    texts,
    heads.map(({ id }) => id),
  );
  await setRows(db, textSections, sections);
  await db.runTransaction(async (transaction) => {
    const entries = new Map(heads.map((head) => [head.id, catalogueEntrySchema.parse(head)]));
    await changeCatalogue(db, transaction, entries);
    for (const head of heads) transaction.set(docRef(db, texts, head.id), fieldsOf(texts, head));
  });
  const inUse = new Set(sections.map(({ id }) => id));
  const unused = replaced.flatMap((head) => head.sectionIds).filter((id) => !inUse.has(id));
  await deleteRows(db, textSections, unused);
}

export async function publishTexts(
  db: Firestore,
  given: readonly SacredText[],
  print?: (line: string) => void,
): Promise<ImportTally> {
  const versions = new Map((await publishedEntries(db)).map(({ id, version }) => [id, version]));
  if (new Set([...versions.keys(), ...given.map(({ id }) => id)]).size > MAX_TEXTS) {
    throw new OperatorError(`The library holds at most ${MAX_TEXTS} texts. Nothing was written.`);
  }
  const outcomeOf = ({ head }: Edition) => {
    if (!versions.has(head.id)) return 'added';
    return versions.get(head.id) === head.version ? 'unchanged' : 'changed';
  };

  const tally = { added: 0, changed: 0, unchanged: 0 };
  for (let start = 0; start < given.length; start += TEXTS_AT_ONCE) {
    const batch = given.slice(start, start + TEXTS_AT_ONCE).map(editionOf);
    const fresh = batch.filter((edition) => outcomeOf(edition) !== 'unchanged');
    if (fresh.length > 0) await publishEditions(db, fresh);
    for (const [index, edition] of batch.entries()) {
      const { id, verseCount } = edition.head;
      const outcome = outcomeOf(edition);
      tally[outcome] += 1;
      print?.(`[${start + index + 1}/${given.length}] ${id}: ${outcome} (verses: ${verseCount})`);
    }
  }
  const notes = given
    .filter(({ id }) => onShelf(id) && !versions.has(id))
    .map(({ id }) => `${id} now replaces the text of that id that comes with the app.`);
  return { ...tally, notes };
}

export async function withdrawText(db: Firestore, id: string): Promise<void> {
  const isPublished = (await publishedEntries(db)).some((entry) => entry.id === id);
  if (!isPublished) throw new OperatorError(`No text has the id "${id}". See "texts list".`);
  const head = await getRow(db, texts, id);
  await db.runTransaction(async (transaction) => {
    await changeCatalogue(db, transaction, new Map([[id, null]]));
    transaction.delete(docRef(db, texts, id));
  });
  await deleteRows(db, textSections, head?.sectionIds ?? []);
}
