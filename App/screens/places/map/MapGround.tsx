import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { overlap, townLabels } from '@domain/geo/mapLabels';
import { isAreaLayer, mapLayers, TILE_EXTENT, type MapLayer } from '@domain/geo/mapSheet';
import { tilePaths } from '@domain/geo/mapTiles';
import { pointsPerKm, tilesIn, toScreen, type Camera, type MapView } from '@domain/geo/mapView';
import type { WorldPoint } from '@domain/geo/mercator';
import { townName } from '@domain/geo/town';
import type { Pin } from '@domain/places/pins';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/state/settingsStore';
import { useMapColors } from '@/theme/mapColors';
import { useColors } from '@/theme/useColors';

import { PIN_SIZE } from './MapPin';

const RINGS_KM = [0.2, 0.5, 1, 2, 5, 10, 25, 50, 100];
const LABEL = { width: 220, height: 20, letterWidth: 7.5 };
const lineWidths: Partial<Record<MapLayer, number>> = { rivers: 2, railways: 1, roads: 3 };

interface MapGroundProps {
  /** Larger than the frame, so that a drag uncovers map and not blank. */
  view: MapView;
  live: SharedValue<Camera>;
  centre: WorldPoint;
  pins: Pin[];
}

function Label({ left, top, text }: { left: number; top: number; text: string }) {
  return (
    <View style={[styles.label, { left: left - LABEL.width / 2, top: top - LABEL.height / 2 }]}>
      <AppText variant="tiny" color="inkSoft">
        {text}
      </AppText>
    </View>
  );
}

/** Land, water and roads. Their detail ends at about 10 km, so names and rings carry a close view. */
export const MapGround = memo(function MapGround({ view, live, centre, pins }: MapGroundProps) {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const inks = useMapColors();
  const { brand } = useColors();
  const { width, height } = view;

  const following = useAnimatedStyle(() => {
    const camera = live.get();
    const { left, top } = toScreen({ ...camera, width: 0, height: 0 }, view);
    return {
      transform: [
        { translateX: left },
        { translateY: top },
        { scale: 2 ** (camera.zoom - view.zoom) },
      ],
    };
  });

  const tiles = tilesIn(view).map((tile) => ({
    ...tile,
    paths: tilePaths(tile.zoom, tile.x, tile.y),
  }));
  const boldness = view.zoom / 10;
  const middle = toScreen(view, centre);
  const rings = RINGS_KM.map((km) => ({ km, radius: km * pointsPerKm(view) }))
    .filter(({ radius }) => radius > PIN_SIZE && radius < 2 * height)
    .map((ring) => ({
      ...ring,
      left: middle.left,
      top: middle.top - ring.radius - 8,
      width: 48,
      height: LABEL.height,
    }));
  const marks = [centre, ...pins.map((pin) => pin.at)].map((at) => ({
    ...toScreen(view, at),
    width: PIN_SIZE,
    height: PIN_SIZE,
  }));
  const towns = townLabels(view, [...marks, ...rings], (town) => ({
    width: townName(town, language).length * LABEL.letterWidth + LABEL.height,
    height: LABEL.height,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.ground,
        { width, height, marginLeft: -width / 2, marginTop: -height / 2 },
        following,
      ]}
    >
      <Svg width={width} height={height}>
        {mapLayers.map((layer) => (
          <G
            key={layer}
            fill={isAreaLayer(layer) ? inks[layer] : 'none'}
            stroke={isAreaLayer(layer) ? 'none' : inks[layer]}
            fillRule="evenodd"
            strokeLinejoin="round"
          >
            {tiles.map(
              ({ x, y, left, top, size, paths }) =>
                paths[layer] && (
                  <Path
                    key={`${x}/${y}`}
                    d={paths[layer]}
                    transform={`translate(${left} ${top}) scale(${size / TILE_EXTENT})`}
                    strokeWidth={((lineWidths[layer] ?? 0) * boldness * TILE_EXTENT) / size}
                  />
                ),
            )}
          </G>
        ))}
        <G fill="none" stroke={brand} strokeOpacity={0.3} strokeDasharray="4 5">
          {rings.map(({ km, radius }) => (
            <Circle key={km} cx={middle.left} cy={middle.top} r={radius} />
          ))}
        </G>
      </Svg>
      {rings
        .filter((label) => !marks.some((mark) => overlap(label, mark)))
        .map(({ km, left, top }) => (
          <Label key={km} left={left} top={top} text={t('km', { km })} />
        ))}
      {towns.map(({ town, left, top }) => (
        <Label key={town.name + town.lat} left={left} top={top} text={townName(town, language)} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL.width, alignItems: 'center' },
});
