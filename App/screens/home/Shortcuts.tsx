import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useTextScale } from '@/hooks/useTextScale';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const shortcuts = [
  { route: 'Calendar', icon: 'calendar-outline' },
  { route: 'Mandir', icon: 'flower-outline' },
  { route: 'Media', icon: 'musical-notes-outline' },
  { route: 'Ads', icon: 'storefront-outline' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { card, line } = useColors();
  const controls = shortcuts.map(({ route, icon }) => ({
    icon,
    title: t(`shortcut.${route}`),
    onPress: () => navigation.navigate(route),
    testID: `open-${route.toLowerCase()}`,
  }));

  // Four labels side by side have no room to grow.
  if (useTextScale() > 1.1) {
    return (
      <RowGroup>
        {controls.map((control) => (
          <Row key={control.testID} {...control} />
        ))}
      </RowGroup>
    );
  }
  return (
    <Inline gap="none" align="flex-start" style={styles.row}>
      {controls.map(({ icon, title, ...control }) => (
        <Tappable key={control.testID} style={styles.shortcut} {...control}>
          <View style={[styles.tile, { backgroundColor: card, borderColor: line }]}>
            <Icon name={icon} size={26} />
          </View>
          <AppText variant="label" align="center">
            {title}
          </AppText>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -gaps.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: gaps.xs },
  tile: {
    width: 60,
    height: 56,
    borderRadius: corners.field,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
