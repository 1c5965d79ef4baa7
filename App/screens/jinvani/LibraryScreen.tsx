import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectSheet } from '@/components/common/SectSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { ErrorNotice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { useLibrary, useLibraryList, useLibraryRefresh } from '@/hooks/jinvani/useLibrary';
import { useIsOnline } from '@/state/connectionStore';
import { useSect } from '@/state/settingsStore';
import { gaps } from '@/theme/metrics';

import { ContinueCard } from './ContinueCard';
import { EmptyCategory } from './EmptyCategory';
import { Shortcuts } from './Shortcuts';
import { TextRow } from './TextRow';
import { useCategoryFilter } from './useCategoryFilter';

function SectLine() {
  const { t } = useTranslation('jinvani');
  const sect = useSect();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <>
      <Tappable onPress={() => setIsChanging(true)} style={styles.sect} testID="library-sect">
        <AppText color="inkSoft">{t(`library.showing.${sect}`)}</AppText>
        <AppText variant="strong" color="brand">
          {t('library.change')}
        </AppText>
      </Tappable>
      {isChanging && <SectSheet onClose={() => setIsChanging(false)} />}
    </>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation('jinvani');
  const navigation = useNavigation();
  const library = useLibrary();
  const { error } = useLibraryRefresh();
  const { entries, segments } = useCategoryFilter(library);
  const list = useLibraryList(entries);
  const isOnline = useIsOnline();
  return (
    <ListPage
      title={t('tab.Jinvani', { ns: 'common' })}
      actions={
        <IconButton
          icon="search"
          label={t('search.title')}
          onPress={() => navigation.navigate('TextSearch')}
          testID="open-search"
        />
      }
      header={
        <>
          <SectLine />
          <ErrorNotice error={isOnline && error} />
          <ContinueCard library={library} />
          <Shortcuts />
          {segments}
        </>
      }
      list={list}
      renderItem={(entry) => <TextRow entry={entry} />}
      keyOf={(entry) => entry.id}
      empty={<EmptyCategory />}
      testID="library"
    />
  );
}

const styles = StyleSheet.create({
  // It sits where a subtitle would, and keeps a thumb's height.
  sect: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: gaps.sm,
    marginTop: -gaps.xl,
    marginBottom: -gaps.sm,
  },
});
