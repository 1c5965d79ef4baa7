import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@domain/geo/distance';
import {
  cameraShowing,
  dragged,
  MAX_ZOOM,
  MIN_ZOOM,
  pinched,
  type Size,
} from '@domain/geo/mapView';
import { project } from '@domain/geo/mercator';
import type { NearbyPlace } from '@domain/places/nearby';
import { clusterPins, type Pin } from '@domain/places/pins';

import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { gaps } from '@/theme/metrics';

import { MapGround } from './MapGround';
import { MapPin, SearchCentre } from './MapPin';
import { ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';

/** How far past each edge of the frame the map is drawn. */
const OVERDRAW = 140;

interface MapCanvasProps {
  centre: Point;
  rows: NearbyPlace[];
  size: Size;
  selectedIds: string[];
  onSelect: (placeIds: string[]) => void;
}

export function MapCanvas({
  centre: { lat, lon },
  rows,
  size,
  selectedIds,
  onSelect,
}: MapCanvasProps) {
  const { t } = useTranslation('places');
  const { width, height } = size;
  const centre = useMemo(() => project({ lat, lon }), [lat, lon]);
  const whole = cameraShowing([centre, ...rows.map((row) => project(row.place))], size);
  const { settled, live, glideTo, gesture } = useMapCamera(whole, size);
  const { x, y, zoom } = whole;
  useEffect(() => glideTo({ x, y, zoom }), [glideTo, x, y, zoom]);

  const view = useMemo(
    () => ({ ...settled, width: width + 2 * OVERDRAW, height: height + 2 * OVERDRAW }),
    [settled, width, height],
  );
  const pinsIn = useMemo(() => clusterPins(rows), [rows]);
  const pins = useMemo(() => pinsIn(view), [pinsIn, view]);

  function open(pin: Pin) {
    if (pin.partsAtZoom !== null) return glideTo({ ...pin.at, zoom: pin.partsAtZoom });
    onSelect(pin.rows.map((row) => row.place.id));
    // Above the middle, clear of its card.
    glideTo(dragged({ ...pin.at, zoom: settled.zoom }, 0, -height / 6));
  }

  const zoomBy = (scale: number) => glideTo(pinched(live.get(), scale, 0, 0));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {/* A new view mounts anew, so that its picture and its transform change in one frame. */}
          <MapGround
            key={`${view.x} ${view.y} ${view.zoom}`}
            view={view}
            live={live}
            centre={centre}
            pins={pins}
          />
          <SearchCentre at={centre} live={live} />
          {pins.map((pin) => {
            const { id } = pin.rows[0].place;
            return (
              <MapPin
                key={id}
                pin={pin}
                live={live}
                selected={selectedIds.includes(id)}
                onPress={() => open(pin)}
              />
            );
          })}
        </View>
      </GestureDetector>
      <View style={styles.scale}>
        <ScaleBar camera={settled} />
      </View>
      <Stack gap="xs" style={styles.buttons}>
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          disabled={settled.zoom >= MAX_ZOOM}
          onPress={() => zoomBy(2)}
          testID="map-zoom-in"
        />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          disabled={settled.zoom <= MIN_ZOOM}
          onPress={() => zoomBy(0.5)}
          testID="map-zoom-out"
        />
        <IconButton
          icon="scan-outline"
          label={t('map.showAll')}
          onPress={() => glideTo(whole)}
          testID="map-show-all"
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', top: gaps.md, left: gaps.lg },
  buttons: { position: 'absolute', top: gaps.sm, right: gaps.sm },
});
