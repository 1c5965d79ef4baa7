import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DonationCategory } from '@domain/places/donationCategory';
import type { Place } from '@domain/places/place';

import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useCategories, usePlace } from '@/hooks/places/usePlace';
import { useWhyClosed } from '@/hooks/pledges/useWhyClosed';

export interface OpenTrust {
  place: Place;
  categories: DonationCategory[];
}

/** Shows a new pledge's form once it is known that the trust can take one, or else says why not. */
export function PledgeFormGate(props: {
  placeId: string;
  title: string;
  children: (trust: OpenTrust) => ReactNode;
}) {
  const { t } = useTranslation('pledges');
  const place = usePlace(props.placeId);
  const categories = useCategories(props.placeId);
  const whyClosed = useWhyClosed(props.placeId);
  const active = categories.data?.filter((category) => category.active) ?? [];

  if (place.data && !whyClosed && active.length > 0) {
    return props.children({ place: place.data, categories: active });
  }
  const closed = () => (
    <EmptyState
      icon="lock-closed-outline"
      title={t('form.closed')}
      text={whyClosed ?? t('form.noCategories')}
      testID="trust-closed"
    />
  );
  return (
    <Page title={props.title} subtitle={place.data?.name}>
      <Loaded query={place}>{() => <Loaded query={categories}>{closed}</Loaded>}</Loaded>
    </Page>
  );
}
