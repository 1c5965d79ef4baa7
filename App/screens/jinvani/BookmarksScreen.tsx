import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { EmptyState } from '@/components/ui/States';
import { useLibrary, useLibraryList } from '@/hooks/jinvani/useLibrary';
import { removeBookmark, useReadingLists } from '@/state/readingStore';

import { ExcerptRow } from './ExcerptRow';

export function BookmarksScreen() {
  const { t } = useTranslation('jinvani');
  const library = useLibrary();
  const bookmarks = useReadingLists((lists) => lists.bookmarks);
  const list = useLibraryList(
    library &&
      bookmarks.flatMap((excerpt) => {
        const entry = library.get(excerpt.textId);
        return entry ? { entry, excerpt } : [];
      }),
  );
  return (
    <ListPage
      title={t('bookmarks.title')}
      list={list}
      renderItem={({ entry, excerpt }) => (
        <ExcerptRow
          entry={entry}
          excerpt={excerpt}
          aside={
            <IconButton
              bare
              icon="trash-outline"
              label={t('bookmarks.remove')}
              onPress={() => removeBookmark(excerpt)}
            />
          }
        />
      )}
      keyOf={({ excerpt }) => `${excerpt.textId}/${excerpt.position}`}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title={t('bookmarks.empty')}
          text={t('reader.hint')}
          testID="no-bookmarks"
        />
      }
      testID="bookmarks"
    />
  );
}
