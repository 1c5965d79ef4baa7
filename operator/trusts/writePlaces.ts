import { isDeepStrictEqual } from 'node:util';

import { allLinks, postsOfPlaces } from '@domain/admin/queries';
import { newPlace, type TrustDetails } from '@domain/admin/trustDetails';
import { places, type Place } from '@domain/places/place';

import type { Context } from '../../functions/src/core/context';
import { docRef, getRows, setRows } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import { refreshCopies } from '../../functions/src/features/admin/copies';
import { looseName } from '../csv/cells';
import type { ImportTally } from '../imports';
import { OperatorError } from '../operatorError';
import { printable } from '../table';
import type { ListedPlace } from './readPlaces';

const READ_AT_ONCE = 500;
const IDS_IN_A_QUERY = 30;

function* inBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const refusal = ({ details }: ListedPlace, fault: string) =>
  new OperatorError(
    `"${printable(details.name)}" in ${details.pincode} ${fault}\nNothing was written.`,
  );

function requireOwnIds(listed: ListedPlace[], stored: Map<string, Place>): void {
  const seen = new Set<string>();
  for (const row of listed) {
    if (seen.has(row.id)) throw refusal(row, 'comes twice, or shares its id with another row.');
    seen.add(row.id);
    // Two lists that are each numbered from 1 would otherwise replace each other's places.
    const { name, pincode } = stored.get(row.id) ?? row.details;
    if (pincode !== row.details.pincode && looseName(name) !== looseName(row.details.name)) {
      throw refusal(
        row,
        `has the id ${row.id}, which is that of "${printable(name)}" in ${pincode}.`,
      );
    }
  }
}

/** What a row leaves empty stays as it is, so a thinner list never wipes out a fuller one. */
function laidOver(place: Place, { details, hasOwnPin }: ListedPlace): TrustDetails {
  const { lat, lon } = hasOwnPin || details.pincode !== place.pincode ? details : place;
  const description = details.description ?? place.description;
  return { ...details, lat, lon, description, sect: details.sect ?? place.sect };
}

async function changePlaces(context: Context, changed: Pick<ListedPlace, 'id' | 'details'>[]) {
  const { db } = context;
  const writer = db.bulkWriter({ throttling: false });
  const updates = changed.map(({ id, details }) => writer.update(docRef(db, places, id), details));
  await Promise.all([...updates, writer.close()]);

  // Only the few places that once had an admin have posts, which repeat their name and pin.
  for (const ids of inBatches(
    changed.map(({ id }) => id),
    IDS_IN_A_QUERY,
  )) {
    const written = await allRows(db, postsOfPlaces, [ids]);
    for (const id of new Set(written.map((post) => post.placeId))) await refreshCopies(context, id);
  }
}

/** New places are approved at once. Of a known one, only what the file describes is changed. */
export async function writePlaces(context: Context, listed: ListedPlace[]): Promise<ImportTally> {
  const { db } = context;
  const stored = new Map<string, Place>();
  for (const batch of inBatches(listed, READ_AT_ONCE)) {
    const ids = batch.map(({ id }) => id);
    for (const place of await getRows(db, places, ids)) stored.set(place.id, place);
  }
  requireOwnIds(listed, stored);

  const withAdmins = new Set((await allRows(db, allLinks, [])).map((link) => link.placeId));
  const added = listed.filter(({ id }) => !stored.has(id));
  const differing = listed.flatMap((row) => {
    const place = stored.get(row.id);
    if (!place) return [];
    const details = laidOver(place, row);
    return isDeepStrictEqual(place, { ...place, ...details }) ? [] : { id: row.id, details };
  });
  const changed = differing.filter(({ id }) => !withAdmins.has(id));

  const newPlaces = added.map(({ id, details }) => newPlace(id, details, 'approved'));
  await setRows(db, places, newPlaces);
  await changePlaces(context, changed);

  return {
    added: added.length,
    changed: changed.length,
    unchanged: listed.length - added.length - changed.length,
    notes: differing
      .filter(({ id }) => withAdmins.has(id))
      .map(
        ({ id, details }) => `${id} (${printable(details.name)}) was left as its admins keep it.`,
      ),
  };
}
