import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbyPlace } from '@domain/places/nearby';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useLargeText } from '@/hooks/useTextScale';
import { gaps } from '@/theme/metrics';

import { PlaceRow } from '../PlaceRow';

/** What a tapped pin holds: over the map where it fits, and otherwise in a sheet that scrolls. */
export function PinCard({ rows, onClose }: { rows: NearbyPlace[]; onClose: () => void }) {
  const { t } = useTranslation(['places', 'common']);
  const isLargeText = useLargeText();
  const [first, second] = rows;
  if (!first) return null;

  if (second || isLargeText) {
    const title = second
      ? t('map.cluster', { places: rows.length })
      : t(`type.${first.place.type}`);
    return (
      <Sheet title={title} onClose={onClose} testID="pin-card">
        {rows.map((row) => (
          <PlaceRow key={row.place.id} row={row} onOpen={onClose} />
        ))}
      </Sheet>
    );
  }
  return (
    <View style={styles.card} testID="pin-card">
      <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      <PlaceRow row={first} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: gaps.sm,
    right: gaps.sm,
    bottom: gaps.sm,
    gap: gaps.xs,
    pointerEvents: 'box-none',
  },
});
