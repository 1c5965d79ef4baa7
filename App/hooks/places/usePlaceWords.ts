import { useTranslation } from 'react-i18next';

import type { Place } from '@domain/places/place';

export function usePlaceWords() {
  const { t } = useTranslation(['places', 'common']);
  return {
    distance: (km: number) => t('km', { km: km.toFixed(1) }),
    kind: ({ type, sect }: Place) =>
      [t(`type.${type}`), sect && sect !== 'other' && t(`common:sect.${sect}`)]
        .filter(Boolean)
        .join(' · '),
  };
}
