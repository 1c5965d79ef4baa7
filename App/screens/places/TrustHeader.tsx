import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { takesDonations, type Place } from '@domain/places/place';

import { StoredPicture } from '@/components/common/StoredPicture';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { usePlaceWords } from '@/hooks/places/usePlaceWords';
import { corners } from '@/theme/metrics';

import { PlaceGlyph } from './PlaceGlyph';

export function TrustHeader({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const words = usePlaceWords();
  return (
    <Stack gap="sm">
      {place.headerPhoto && place.status === 'approved' ? (
        <StoredPicture picture={place.headerPhoto} style={styles.picture} testID="trust-photo" />
      ) : (
        <Card hero style={[styles.picture, styles.centred]}>
          <View>
            <PlaceGlyph type={place.type} size={84} color="onHero" />
          </View>
        </Card>
      )}
      <AppText variant="title" role="heading" testID="trust-name">
        {place.name}
      </AppText>
      <Inline wrap gap="xs">
        <Badge label={words.kind(place)} />
        {takesDonations(place) && place.is80G && (
          <Badge tone="good" icon="ribbon-outline" label={t('trust.taxBenefit')} />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: corners.card },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
