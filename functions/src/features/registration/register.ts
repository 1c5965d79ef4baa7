import { registrations } from '@domain/admin/registration';
import { newPlace } from '@domain/admin/trustDetails';
import type { Language } from '@domain/core/languages';
import { Refusal } from '@domain/core/refusal';
import { DAY } from '@domain/core/time';
import { places } from '@domain/places/place';

import type { Context } from '../../core/context';
import { docRef, fieldsOf, getRow, rowOrNull } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { spend, type RateLimit } from '../../core/rateLimits';
import { redeemCode } from '../signIn/codes';
import type { Application } from './application';

const ID_LENGTH = 20;

const daily = { per: DAY, reason: 'admin:error.tooManyRegistrations' } as const;
// One trustee may look after a temple, its dharmshala and its gaushala.
const ofMobile: RateLimit = { ...daily, name: 'registrationsOfMobile', max: 5 };
const ofAddress: RateLimit = { ...daily, name: 'registrationsOfAddress', max: 50 };

interface Confirmation {
  application: Application;
  code: string;
  language: Language;
  address: string;
}

/** Makes the pending place if the code is right. The same trust sent again corrects the first. */
export async function register(context: Context, confirmation: Confirmation): Promise<void> {
  const { db, clock } = context;
  const { application, code, language, address } = confirmation;
  const { details, ...applicant } = application;
  const { mobile } = applicant;
  const identity = [mobile, details.name.toLowerCase(), details.type, details.pincode];
  const id = keyedHash(context, 'place', ...identity).slice(0, ID_LENGTH);
  const formHash = keyedHash(context, 'form', code, JSON.stringify(application));
  if ((await getRow(db, registrations, id))?.formHash === formHash) return;

  const spent = await spend(context, [ofMobile, mobile], [ofAddress, address]);
  try {
    await redeemCode(context, { mobile, code, purpose: 'registration' });
  } catch (error) {
    await spent.refund();
    throw error;
  }

  await db.runTransaction(async (transaction) => {
    const placeRef = docRef(db, places, id);
    const earlier = rowOrNull(places, await transaction.get(placeRef));
    if (earlier && earlier.status !== 'pending') {
      throw new Refusal('already-exists', 'admin:error.alreadyRegistered');
    }
    const registration = { ...applicant, id, language, formHash, createdAt: clock.now() };
    transaction.set(placeRef, fieldsOf(places, newPlace(id, details, 'pending')));
    transaction.set(docRef(db, registrations, id), fieldsOf(registrations, registration));
  });
}
