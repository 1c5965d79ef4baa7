import { useTranslation } from 'react-i18next';

import { takesDonations } from '@domain/places/place';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState, ErrorState, Loading } from '@/components/ui/States';
import { useEarlierGift } from '@/hooks/giving/useEarlierGift';
import { useCategories, usePlace } from '@/hooks/places/usePlace';
import type { ScreenProps } from '@/navigation/routes';

import { DonateForm } from './DonateForm';

export function DonateScreen({ route, navigation }: ScreenProps<'Donate'>) {
  const { placeId, repeatPaymentId, retryPaymentId } = route.params;
  const { t } = useTranslation('giving');
  const place = usePlace(placeId);
  const categories = useCategories(placeId);
  const earlier = useEarlierGift(retryPaymentId ?? repeatPaymentId);

  const open = categories.data?.filter(({ active }) => active);
  const isClosed =
    place.data === null || (place.data && !takesDonations(place.data)) || open?.length === 0;

  if (!isClosed && place.data && open && earlier.data !== undefined) {
    return (
      <DonateForm
        key={`${placeId} ${earlier.data?.payment.id}`}
        place={place.data}
        categories={open}
        earlier={earlier.data}
        retryOf={retryPaymentId}
      />
    );
  }

  const failed = [place, categories, earlier].filter(({ data, error }) => error && !data);
  return (
    <Page title={t('donate.title')} subtitle={place.data?.name ?? earlier.data?.payment.placeName}>
      {isClosed ? (
        <EmptyState
          icon="pause-outline"
          title={t('error.trustNotAccepting')}
          text={t('donate.receiptsStay')}
          testID="not-accepting"
        >
          <Button
            kind="outline"
            label={t('findTrust')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      ) : failed[0] ? (
        <ErrorState
          error={failed[0].error}
          onRetry={() => Promise.all(failed.map(({ refetch }) => refetch()))}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
