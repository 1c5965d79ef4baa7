import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ActivityIndicator } from 'react-native';

import type { LibraryEntry } from '@domain/jinvani/library';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { useTextKeeping } from '@/hooks/jinvani/useTextKeeping';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Initial } from './Initial';
import { SplitCard } from './SplitCard';
import { dotted, useTextWords } from './useTextWords';

export const TextRow = memo(function TextRow(props: { entry: LibraryEntry; removable?: boolean }) {
  const { entry, removable } = props;
  const navigation = useNavigation();
  const { brand } = useColors();
  const { t, title, author, recension } = useTextWords(entry);
  const { isBusy, error, setSaved } = useTextKeeping(entry);
  const isOnline = entry.keptIn === 'online';

  const control = isBusy ? (
    <ActivityIndicator aria-label={t('save.busy')} color={brand} style={{ width: TOUCH_TARGET }} />
  ) : (
    <IconButton
      bare
      icon={isOnline ? 'download-outline' : 'trash-outline'}
      label={t(isOnline ? 'save.text' : 'save.remove', { title })}
      onPress={() => setSaved(isOnline)}
      testID={`${isOnline ? 'save' : 'remove'}-${entry.id}`}
    />
  );

  return (
    <SplitCard
      onPress={() => navigation.navigate('Reader', { textId: entry.id })}
      ornament={<Initial text={entry} />}
      aside={(isOnline || removable) && control}
      error={error}
      testID={`text-${entry.id}`}
    >
      <AppText variant="strong" size={17} maxScale={1.7}>
        {title}
      </AppText>
      <AppText variant="caption" color="inkSoft">
        {dotted(
          author,
          t('verses', { count: entry.verseCount }),
          entry.recension !== entry.sect && recension,
        )}
      </AppText>
      {entry.keptIn === 'saved' && (
        <Inline gap="xs">
          <Icon name="checkmark-circle" color="good" size={16} />
          <AppText variant="label" color="good">
            {t('save.done')}
          </AppText>
        </Inline>
      )}
    </SplitCard>
  );
});
