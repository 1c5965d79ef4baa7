import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pointsPerKm, roundDistanceKm, type Camera } from '@domain/geo/mapView';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/theme/useColors';

const LONGEST = 100;

export function ScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation('places');
  const km = roundDistanceKm(camera, LONGEST);
  const bar = {
    width: km * pointsPerKm(camera),
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: useColors().ink,
  };
  return (
    <View style={{ pointerEvents: 'none' }} testID="map-scale">
      <AppText variant="tiny">{t('km', { km })}</AppText>
      <View style={bar} />
    </View>
  );
}
