import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { takesDonations, type Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useTrustPage } from '@/hooks/places/useTrustPage';
import type { ScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/state/connectionStore';

import { DirectionsButton } from './DirectionsButton';
import { TrustFacilities } from './TrustFacilities';
import { TrustHeader } from './TrustHeader';
import { TrustTabs } from './TrustTabs';

function DonateFooter({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        icon="heart"
        label={t('trust.donate')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('Donate', { placeId })}
        testID="donate"
      />
      {!isOnline && (
        <AppText variant="caption" color="inkSoft" align="center" maxScale={1.4}>
          {t('trust.donateOffline')}
        </AppText>
      )}
    </>
  );
}

function Trust({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const placeId = place.id;
  const isListed = place.status === 'approved';
  return (
    <>
      <TrustHeader place={place} />
      {!isListed && <Notice tone="caution" text={t('trust.suspended')} testID="trust-unlisted" />}
      <Card>
        <AppText selectable>{`${place.addressText}\n${place.city} ${place.pincode}`}</AppText>
        <DirectionsButton to={place} name={place.name} />
      </Card>
      {isListed && (
        <>
          {place.description ? <AppText selectable>{place.description}</AppText> : null}
          <TrustFacilities placeId={placeId} />
          {takesDonations(place) && (
            <RowGroup>
              <Row
                icon="hand-right-outline"
                title={t('trust.pledge')}
                detail={t('trust.pledgeDetail')}
                onPress={() => navigation.navigate('NewPledge', { placeId })}
                testID="trust-pledge"
              />
            </RowGroup>
          )}
          <TrustTabs placeId={placeId} />
        </>
      )}
    </>
  );
}

export function TrustScreen({ route, navigation }: ScreenProps<'Trust'>) {
  const { t } = useTranslation('places');
  const { placeId } = route.params;
  const trust = useTrustPage(placeId);
  return (
    <Page
      onRefresh={trust.refetch}
      footer={trust.data && takesDonations(trust.data) && <DonateFooter placeId={placeId} />}
    >
      <Loaded query={trust}>
        {(place) =>
          place ? (
            <Trust place={place} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('trust.missingTitle')}
              text={t('trust.missingText')}
              testID="trust-missing"
            >
              <Button
                label={t('trust.findOthers')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
