import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbyPlace } from '@domain/places/nearby';
import { takesDonations } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { usePlaceWords } from '@/hooks/places/usePlaceWords';
import { useLargeText } from '@/hooks/useTextScale';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { PlaceGlyph } from './PlaceGlyph';

/** Has a glyph and no photo, so that a long list costs a weak network nothing more. */
export function PlaceRow({ row, onOpen }: { row: NearbyPlace; onOpen?: () => void }) {
  const { place, distanceKm } = row;
  const { t } = useTranslation('places');
  const words = usePlaceWords();
  const navigation = useNavigation();
  const backgroundColor = useColors().tint;
  const isLargeText = useLargeText();

  function open() {
    onOpen?.();
    navigation.navigate('Trust', { placeId: place.id });
  }

  return (
    <Card onPress={open} style={styles.card} testID={`place-row-${place.id}`}>
      <Inline gap="md">
        {!isLargeText && (
          <View style={[styles.disc, { backgroundColor }]}>
            <PlaceGlyph type={place.type} size={28} />
          </View>
        )}
        <Stack gap="none" fill>
          <AppText variant="strong">{place.name}</AppText>
          <AppText variant="caption" color="inkSoft">
            {words.kind(place)}
          </AppText>
          <Inline wrap justify="space-between" gap="xs" style={styles.facts}>
            <AppText variant="label" color="brand">
              {words.distance(distanceKm)}
            </AppText>
            {takesDonations(place) && <Badge tone="good" icon="heart" label={t('donations')} />}
          </Inline>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gaps.md },
  disc: { padding: gaps.sm, borderRadius: corners.pill },
  facts: { marginTop: 4 },
});
