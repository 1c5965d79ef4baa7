import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { Clock } from '../providers/clock';
import type { MediaStore } from '../providers/mediaStore';
import type { PaymentGateway } from '../providers/paymentGateway';
import type { PushSender } from '../providers/pushSender';
import type { SmsSender } from '../providers/smsSender';

export interface Providers {
  gateway: PaymentGateway;
  sms: SmsSender;
  push: PushSender;
  media: MediaStore;
  clock: Clock;
}

export interface SmsPolicy {
  /** The calling codes, such as `+91`, to which codes are sent. */
  countryCodes: readonly string[];
  /** Codes a day, for all numbers together. */
  dailyCap: number;
  /** The part of that cap which only numbers with an account can use. */
  keptForKnownNumbers: number;
}

export interface Settings {
  /** A function's address is this, a slash, and its name. */
  functionsUrl: string;
  /** The key of stored hashes. A function, since a secret cannot be read while deploying. */
  hashKey: () => string;
  sms: SmsPolicy;
}

/** The outside world, as every function, job and operator's command receives it. */
export interface Context extends Providers {
  db: Firestore;
  auth: Auth;
  settings: Settings;
}

export const servicesOf = (app: App): Pick<Context, 'db' | 'auth'> => ({
  db: getFirestore(app),
  auth: getAuth(app),
});
