import { parseMobile } from '@domain/account/mobile';
import type { User } from '@domain/account/user';
import { parseUserCode } from '@domain/account/userCode';
import { idSchema } from '@domain/core/collections';
import { places, type Place } from '@domain/places/place';

import type { Context } from '../../functions/src/core/context';
import { getRow } from '../../functions/src/core/documents';
import { findUserByCode, findUserByMobile } from '../../functions/src/features/account/users';
import { OperatorError } from '../operatorError';

export async function lookUpTrust({ db }: Context, id: string): Promise<Place> {
  const place = idSchema.safeParse(id).success && (await getRow(db, places, id));
  if (!place)
    throw new OperatorError(`No trust has the id "${id}". \`trusts list\` shows the ids.`);
  return place;
}

/** Only an account that exists, so that a mistyped number hands no stranger a trust. */
export async function lookUpUser(context: Context, typed: string): Promise<User> {
  const code = parseUserCode(typed);
  const mobile = parseMobile(typed);
  if (!code && !mobile) {
    throw new OperatorError(`"${typed}" is neither a mobile number nor a user code.`);
  }
  const user = await (code
    ? findUserByCode(context, code)
    : findUserByMobile(context, mobile ?? ''));
  if (!user)
    throw new OperatorError(`${typed} has no account. Ask them to sign in to the app once.`);
  return user;
}
