import { useTranslation } from 'react-i18next';

import { takesDonations } from '@domain/places/place';

import { usePlace } from '../places/usePlace';

/** Why the trust can take no pledge or payment now, or null while nothing says so. */
export function useWhyClosed(placeId: string): string | null {
  const { t } = useTranslation('pledges');
  const place = usePlace(placeId).data;
  if (place === undefined || (place && takesDonations(place))) return null;
  return t(place?.status === 'suspended' ? 'suspended' : 'error.trustClosed');
}
