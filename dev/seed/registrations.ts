import { registrations } from '@domain/admin/registration';
import { DAY } from '@domain/core/time';

import { setRow } from '../../functions/src/core/documents';
import type { DevContext } from '../context';
import { knownTrusts } from './knownTrusts';

/** The applicant of the pending trust, who has never signed in. */
export const seedRegistrations = ({ db, clock }: DevContext): Promise<void> =>
  setRow(db, registrations, {
    id: knownTrusts.pending.place.id,
    applicantName: 'Nemichand Jain',
    mobile: '+919000000005',
    trustNumber: 'DEMO/2019/114',
    language: 'hi',
    formHash: 'seeded',
    createdAt: clock.now() - DAY,
  });
