import { formatMobile } from '@domain/account/mobile';
import { users, type User } from '@domain/account/user';
import { formatPosition } from '@domain/admin/position';
import { linksOfPlace, placesByPincode, placesByStatus } from '@domain/admin/queries';
import { registrations } from '@domain/admin/registration';
import { readPincode } from '@domain/geo/pincodeText';
import { placeSecrets, takesDonations, type Place } from '@domain/places/place';

import type { Context } from '../../functions/src/core/context';
import { getRow, getRows } from '../../functions/src/core/documents';
import { allRows, findRows } from '../../functions/src/core/queries';
import { OperatorError } from '../operatorError';
import { formatTable, printable } from '../table';

export interface ListOptions {
  status?: Place['status'];
  pincode?: string;
  limit: string;
}

const listing = (found: Place[]): string =>
  formatTable(
    found.map(({ id, status, type, pincode, city, name }) => ({
      id,
      status,
      type,
      pincode,
      city,
      name,
    })),
  );

const person = (name: string, mobile: string): string =>
  [printable(name), formatMobile(mobile)].filter(Boolean).join(', ');

export const describeUser = (user: User): string => person(user.displayName, user.authSubject);

async function findTrusts({ db }: Context, { status, pincode }: ListOptions, most: number) {
  if (pincode) {
    const found = await allRows(db, placesByPincode, [readPincode(pincode) ?? pincode]);
    return found.filter((place) => !status || place.status === status);
  }
  // Those that wait for the operator come first, so that the limit cuts the approved ones.
  const statuses = status ? [status] : ['pending', 'suspended', 'approved'];
  return (
    await Promise.all(statuses.map((one) => findRows(db, placesByStatus, [one], most)))
  ).flat();
}

export async function listTrusts(context: Context, options: ListOptions): Promise<string> {
  const limit = Number(options.limit);
  if (!/^[1-9]\d{0,6}$/.test(options.limit))
    throw new OperatorError('--limit takes a number, such as 500.');
  const found = await findTrusts(context, options, limit + 1);
  if (found.length === 0) return 'No trust matches.';
  const more = found.length > limit ? '\nThere are more: use --status, --pincode or --limit.' : '';
  return listing(found.slice(0, limit)) + more;
}

export async function donationsOf({ db }: Context, place: Place): Promise<string> {
  if (takesDonations(place)) return 'on';
  if (place.status !== 'approved') return `off while the trust is ${place.status}`;
  const hasVendor = (await getRow(db, placeSecrets, place.id))?.gatewayVendorId;
  return hasVendor
    ? 'off until it has an owner (trusts link --role owner)'
    : 'off until it has a vendor id (trusts vendor)';
}

export async function showTrust(context: Context, place: Place): Promise<string> {
  const { db } = context;
  const [secrets, registration, links, neighbours] = await Promise.all([
    getRow(db, placeSecrets, place.id),
    getRow(db, registrations, place.id),
    allRows(db, linksOfPlace, [place.id]),
    allRows(db, placesByPincode, [place.pincode]),
  ]);
  const roles = new Map(links.map((link) => [link.userId, link.role]));
  const admins = await getRows(db, users, [...roles.keys()]);

  const facts = [
    ['name', place.name],
    ['status', place.status],
    ['type', [place.sect, place.type].join(' ')],
    ['address', `${place.addressText}, ${place.city} ${place.pincode}`],
    ['position', formatPosition(place)],
    ['donations', await donationsOf(context, place)],
    ['vendor id', secrets?.gatewayVendorId],
    ['80G', place.reg80GText],
    ['applicant', registration && person(registration.applicantName, registration.mobile)],
    ['applied', registration && new Date(registration.createdAt).toISOString()],
    ['number', registration?.trustNumber],
    ...admins.map((admin) => [roles.get(admin.id), describeUser(admin)]),
  ];
  const others = neighbours.filter(({ id }) => id !== place.id);
  return [
    ...facts.flatMap(([label, value]) => (value ? `${label?.padEnd(11)}${printable(value)}` : [])),
    // A trust that registers may already be there from an import.
    ...(registration && others.length > 0 ? ['', 'Also in this pincode:', listing(others)] : []),
  ].join('\n');
}
