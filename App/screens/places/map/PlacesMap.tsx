import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Point } from '@domain/geo/distance';
import type { Size } from '@domain/geo/mapView';
import type { NearbyPlace } from '@domain/places/nearby';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Loading } from '@/components/ui/States';
import type { PagedRows } from '@/hooks/usePagedRows';
import { useMapColors } from '@/theme/mapColors';
import { corners, gaps } from '@/theme/metrics';

import { MapCanvas } from './MapCanvas';
import { PinCard } from './PinCard';

export function PlacesMap({ centre, list }: { centre: Point; list: PagedRows<NearbyPlace> }) {
  const { t } = useTranslation();
  const { data: rows, more } = list;
  const [size, setSize] = useState<Size>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selected = rows?.filter((row) => selectedIds.includes(row.place.id)) ?? [];

  return (
    <GestureHandlerRootView>
      <View
        style={[styles.frame, { backgroundColor: useMapColors().land }]}
        // In a browser, a screen that another one covers measures nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
        testID="map"
      >
        {rows && size ? (
          <MapCanvas
            centre={centre}
            rows={rows}
            size={size}
            selectedIds={selectedIds}
            onSelect={setSelectedIds}
          />
        ) : (
          <Loading />
        )}
        {more && selected.length === 0 && (
          <Stack gap="xs" align="center" style={styles.more}>
            <ErrorNotice error={more.hasFailed && list.error} />
            <Button compact label={t('showMore')} busy={more.isLoading} onPress={more.load} />
          </Stack>
        )}
        <PinCard rows={selected} onClose={() => setSelectedIds([])} />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  more: {
    position: 'absolute',
    left: gaps.sm,
    right: gaps.sm,
    bottom: gaps.sm,
    pointerEvents: 'box-none',
  },
});
