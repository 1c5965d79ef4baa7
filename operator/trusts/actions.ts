import { formatMobile } from '@domain/account/mobile';
import { registrations } from '@domain/admin/registration';
import { asOneLine } from '@domain/money/remark';
import { places, type Place } from '@domain/places/place';
import { trustAdminId, trustAdmins, type AdminRole } from '@domain/places/trustAdmin';

import type { Context } from '../../functions/src/core/context';
import { getRow, requireRow, updateRow } from '../../functions/src/core/documents';
import { setRole, setVendor } from '../../functions/src/features/admin/links';
import { approveTrust, rejectTrust, setStatus } from '../../functions/src/features/admin/standing';
import { withTrust } from '../../functions/src/features/admin/withTrust';
import { OperatorError } from '../operatorError';
import { printable } from '../table';
import { lookUpUser } from './lookUp';
import { describeUser, donationsOf } from './reports';

export { lookUpTrust } from './lookUp';
export { listTrusts, showTrust } from './reports';

const TEXT_80G_MAX = 500;

/** Each change ends by saying whether the trust now takes donations, and if not, why. */
async function report(context: Context, { id }: Place, whatChanged: string): Promise<string> {
  const place = await requireRow(context.db, places, id);
  const donations = await donationsOf(context, place);
  return `${printable(place.name)}: ${whatChanged}. Donations are ${donations}.`;
}

const wrongStatus = ({ name, status }: Place, advice: string) =>
  new OperatorError(`${printable(name)} is ${status}. ${advice}`);

export async function approve(context: Context, place: Place): Promise<string> {
  const applicant = await getRow(context.db, registrations, place.id);
  if (!(await approveTrust(context, place))) {
    throw wrongStatus(place, 'Only a pending trust is approved; a suspended one is restored.');
  }
  const owner = applicant ? `, and ${formatMobile(applicant.mobile)} is its owner` : '';
  return report(context, place, `approved${owner}`);
}

export async function reject(context: Context, place: Place): Promise<string> {
  const applicant = await getRow(context.db, registrations, place.id);
  if (!(await rejectTrust(context, place.id))) {
    throw wrongStatus(place, 'Only a pending trust is rejected; an approved one is suspended.');
  }
  const whomToTell = applicant ? ` Tell the applicant on ${formatMobile(applicant.mobile)}.` : '';
  return `${printable(place.name)}: rejected and deleted.${whomToTell}`;
}

export async function changeStatus(
  context: Context,
  place: Place,
  status: 'approved' | 'suspended',
): Promise<string> {
  if (!(await setStatus(context, place.id, status))) {
    throw wrongStatus(place, 'Approve or reject it instead.');
  }
  return report(context, place, status === 'approved' ? 'restored' : status);
}

/** A forgotten argument must not clear anything, so that takes `--none`. */
export interface Setting {
  value: string | undefined;
  none: boolean | undefined;
}

function valueOf({ value, none }: Setting, what: string): string | null {
  const given = asOneLine(value ?? '') || null;
  if (Boolean(given) === Boolean(none)) throw new OperatorError(`Give either ${what} or --none.`);
  return given;
}

export async function changeVendor(context: Context, place: Place, setting: Setting) {
  const vendorId = valueOf(setting, 'the vendor id');
  if (vendorId && !/^[!-~]{1,200}$/.test(vendorId)) {
    throw new OperatorError('A vendor id has at most 200 ASCII characters, and no spaces.');
  }
  await setVendor(context, place.id, vendorId);
  return report(context, place, vendorId ? `its vendor id is ${vendorId}` : 'it has no vendor id');
}

export async function change80G(context: Context, place: Place, setting: Setting) {
  const text = valueOf(setting, 'the text for receipts');
  if (text && text.length > TEXT_80G_MAX) {
    throw new OperatorError(`The text can have at most ${TEXT_80G_MAX} characters.`);
  }
  await updateRow(context.db, places, place.id, { is80G: text !== null, reg80GText: text });
  return report(context, place, text ? `new receipts say "${text}"` : 'not registered under 80G');
}

export async function changeRole(
  context: Context,
  place: Place,
  who: string,
  role: AdminRole | null,
): Promise<string> {
  if (place.status === 'pending') throw wrongStatus(place, 'Approve it first.');
  const user = await lookUpUser(context, who);
  await withTrust(context, place.id, async (trust) => {
    if (!role && !(await trust.readOwn(trustAdmins, trustAdminId(place.id, user.id)))) {
      throw new OperatorError(`${describeUser(user)} is not an admin of ${printable(place.name)}.`);
    }
    await setRole(context, trust, user.id, role);
  });
  const standing = role ? `an ${role}` : 'no longer an admin';
  return report(context, place, `${describeUser(user)} is ${standing}`);
}
