import type { Firestore, Transaction } from 'firebase-admin/firestore';

import {
  CATALOGUE_ID,
  catalogueHeads,
  cataloguePageId,
  cataloguePages,
  type CatalogueEntry,
  type CataloguePage,
} from '@domain/jinvani/published';

import { docRef, fieldsOf, rowOf, rowOrNull } from '../../functions/src/core/documents';
import { bytesOf, hashOf } from './edition';

const PAGE_ENTRIES = 250;

async function readCatalogue(
  db: Firestore,
  reader: Pick<Firestore, 'getAll'> = db,
): Promise<CataloguePage[]> {
  const [head] = await reader.getAll(docRef(db, catalogueHeads, CATALOGUE_ID));
  const versions = (head && rowOrNull(catalogueHeads, head))?.pageVersions ?? [];
  const pages = versions.map((_, page) => docRef(db, cataloguePages, cataloguePageId(page)));
  if (pages.length === 0) return [];
  return (await reader.getAll(...pages)).map((page) => rowOf(cataloguePages, page));
}

export const publishedEntries = async (db: Firestore): Promise<CatalogueEntry[]> =>
  (await readCatalogue(db)).flatMap((page) => page.entries);

/** By text id: its new entry, or null to take it out. */
type Changes = ReadonlyMap<string, CatalogueEntry | null>;

/** An entry stays on its page, so a correction makes phones read one page again and not all. */
function arrange(pages: CataloguePage[], changes: Changes): CatalogueEntry[][] {
  const listed = new Set(pages.flatMap((page) => page.entries.map(({ id }) => id)));
  const arranged = pages.map((page) =>
    page.entries.flatMap((entry) =>
      changes.has(entry.id) ? (changes.get(entry.id) ?? []) : entry,
    ),
  );
  for (const entry of changes.values()) {
    if (!entry || listed.has(entry.id)) continue;
    const withRoom = arranged.find((entries) => entries.length < PAGE_ENTRIES);
    if (withRoom) withRoom.push(entry);
    else arranged.push([entry]);
  }
  return arranged;
}

export async function changeCatalogue(db: Firestore, transaction: Transaction, changes: Changes) {
  const before = await readCatalogue(db, transaction);
  const pages = arrange(before, changes).map((entries, page) => ({
    id: cataloguePageId(page),
    version: hashOf(entries),
    bytes: bytesOf(entries),
    entries,
  }));
  for (const page of pages.filter(({ version }, index) => version !== before[index]?.version)) {
    transaction.set(docRef(db, cataloguePages, page.id), fieldsOf(cataloguePages, page));
  }
  const head = { id: CATALOGUE_ID, pageVersions: pages.map(({ version }) => version) };
  transaction.set(docRef(db, catalogueHeads, head.id), fieldsOf(catalogueHeads, head));
}
