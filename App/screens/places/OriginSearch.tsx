import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TownSearch } from '@/components/common/TownSearch';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import type { OriginControls } from '@/hooks/places/useOrigin';
import { useColors } from '@/theme/useColors';

export function OriginSearch({ controls }: { controls: OriginControls }) {
  const { t } = useTranslation(['places', 'common']);
  const { brand } = useColors();
  const locateButton = controls.isLocating ? (
    <ActivityIndicator aria-label={t('common:loading')} color={brand} style={styles.locate} />
  ) : (
    <IconButton
      icon="locate"
      label={t('explore.useLocation')}
      onPress={controls.locate}
      style={styles.locate}
      testID="use-location"
    />
  );
  return (
    <Stack gap="sm">
      <TownSearch
        localities
        instantPincode
        onChoose={controls.chooseTown}
        beside={controls.origin && locateButton}
      />
      <ErrorNotice error={controls.locationError} />
    </Stack>
  );
}

const styles = StyleSheet.create({ locate: { width: 54, height: 54 } });
