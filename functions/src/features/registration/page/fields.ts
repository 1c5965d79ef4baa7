import { sects } from '@domain/core/sects';
import { placeTypes } from '@domain/places/place';
import { CODE_VALID_MINUTES } from '@domain/signIn/calls';

import type { Faults } from '../application';
import type { Wording } from './words';

export interface FieldSpec {
  name: keyof Faults;
  label: string;
  hint?: string;
  optional?: boolean;
  multiline?: boolean;
  inputMode?: 'numeric' | 'tel';
  autocomplete?: string;
  choices?: { value: string; label: string }[];
}

export const fieldGroups = ({ t, words }: Wording): { heading: string; fields: FieldSpec[] }[] => [
  {
    heading: words.aboutTrust,
    fields: [
      { name: 'name', label: t('field.name'), hint: t('field.nameHint') },
      {
        name: 'type',
        label: t('field.type'),
        choices: placeTypes.map((value) => ({ value, label: t(`places:type.${value}`) })),
      },
      {
        name: 'sect',
        label: t('profile:sect'),
        choices: [
          ...sects.map((value) => ({ value, label: t(`common:sect.${value}`) })),
          { value: '', label: t('field.noSect') },
        ],
      },
      { name: 'trustNumber', label: words.trustNumber, optional: true },
    ],
  },
  {
    heading: t('field.where'),
    fields: [
      { name: 'addressText', label: t('field.address'), multiline: true },
      { name: 'city', label: t('field.city') },
      { name: 'pincode', label: t('field.pincode'), inputMode: 'numeric' },
      {
        name: 'position',
        label: t('field.position'),
        hint: t('field.positionHint'),
        optional: true,
      },
    ],
  },
  {
    heading: words.aboutYou,
    fields: [
      { name: 'applicantName', label: t('profile:details.name'), autocomplete: 'name' },
      {
        name: 'mobile',
        label: t('profile:signIn.mobile'),
        hint: words.mobileHint,
        inputMode: 'tel',
        autocomplete: 'tel',
      },
    ],
  },
];

export const codeField = ({ t }: Wording): FieldSpec => ({
  name: 'code',
  label: t('profile:signIn.code'),
  hint: t('profile:signIn.validFor', { minutes: CODE_VALID_MINUTES }),
  inputMode: 'numeric',
  autocomplete: 'one-time-code',
});
