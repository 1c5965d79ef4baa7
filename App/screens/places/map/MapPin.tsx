import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { toScreen, type Camera } from '@domain/geo/mapView';
import type { WorldPoint } from '@domain/geo/mercator';
import type { Pin } from '@domain/places/pins';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { corners, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { PlaceGlyph } from '../PlaceGlyph';

export const PIN_SIZE = 36;

interface Anchor {
  at: WorldPoint;
  live: SharedValue<Camera>;
}

/** Stays over its spot, at its own size, while the map is dragged and pinched. */
function Anchored({ at, live, children }: Anchor & { children: ReactNode }) {
  const following = useAnimatedStyle(() => {
    const { left, top } = toScreen({ ...live.get(), width: 0, height: 0 }, at);
    return { transform: [{ translateX: left }, { translateY: top }] };
  });
  return (
    <Animated.View style={[styles.target, styles.anchored, following]}>{children}</Animated.View>
  );
}

export function SearchCentre(anchor: Anchor) {
  const { t } = useTranslation('places');
  const { info, card } = useColors();
  return (
    <Anchored {...anchor}>
      <View style={[styles.halo, { backgroundColor: info }]} />
      <View
        accessible
        role="img"
        aria-label={t('map.centre')}
        style={[styles.centre, { backgroundColor: info, borderColor: card }]}
        testID="map-centre"
      />
    </Anchored>
  );
}

interface MapPinProps extends Pick<Anchor, 'live'> {
  pin: Pin;
  selected: boolean;
  onPress: () => void;
}

export function MapPin({ pin, live, selected, onPress }: MapPinProps) {
  const { t } = useTranslation('places');
  const colors = useColors();
  const [{ place }] = pin.rows;
  const isCluster = pin.rows.length > 1;
  const look = {
    backgroundColor: isCluster ? colors.action : colors.heroFrom,
    borderColor: selected ? colors.action : colors.onHero,
    transform: [{ scale: selected ? 1.3 : 1 }],
  };
  return (
    <Anchored at={pin.at} live={live}>
      <Tappable
        aria-label={isCluster ? t('map.cluster', { places: pin.rows.length }) : place.name}
        onPress={onPress}
        style={styles.target}
        testID={isCluster ? 'map-cluster' : 'map-pin'}
      >
        <View style={[styles.pin, look]}>
          {isCluster ? (
            <AppText variant="label" color="onAction" maxScale={1.2}>
              {pin.rows.length}
            </AppText>
          ) : (
            <PlaceGlyph type={place.type} size={21} color="onHero" />
          )}
        </View>
      </Tappable>
    </Anchored>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  anchored: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -TOUCH_TARGET / 2,
  },
  pin: {
    ...centred,
    minWidth: PIN_SIZE,
    paddingHorizontal: 3,
    height: PIN_SIZE,
    borderRadius: corners.pill,
    borderWidth: 2,
  },
  // Wider than a pin, so that it shows from under one.
  halo: { position: 'absolute', width: 58, height: 58, borderRadius: corners.pill, opacity: 0.25 },
  centre: {
    width: 16,
    height: 16,
    borderRadius: corners.pill,
    borderWidth: 3,
  },
});
