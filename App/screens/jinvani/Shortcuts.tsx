import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { corners, gaps } from '@/theme/metrics';

const shortcuts = [
  { route: 'Paath', icon: 'sunny-outline', label: 'paath.title' },
  { route: 'Bookmarks', icon: 'bookmark-outline', label: 'bookmarks.title' },
  { route: 'SavedTexts', icon: 'download-outline', label: 'save.short' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('jinvani');
  const navigation = useNavigation();
  return (
    <Inline wrap gap="xs" align="stretch">
      {shortcuts.map(({ route, icon, label }) => (
        <Card
          key={route}
          gap="none"
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
          testID={`open-${route}`}
        >
          <Icon name={icon} size={24} />
          <AppText variant="label" align="center">
            {t(label)}
          </AppText>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 96,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: gaps.xs,
    paddingVertical: gaps.sm,
    borderRadius: corners.field,
  },
});
