import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { convertScript } from '@domain/jinvani/letters/convert';
import { excerptOf, type RecitalRow } from '@domain/jinvani/recital';

import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useVerseSharing } from '@/hooks/jinvani/useVerseSharing';
import { useReadingScript } from '@/state/readerStore';
import { addBookmark, removeBookmark, useIsBookmarked } from '@/state/readingStore';

import { dotted, useTextWords } from '../useTextWords';
import { Credit } from './Credit';

export function VerseSheet({ row, onClose }: { row: RecitalRow; onClose: () => void }) {
  const { text, verse } = row;
  const { t } = useTranslation('jinvani');
  const navigation = useNavigation();
  const script = useReadingScript();
  const { title, recension } = useTextWords(text);
  const excerpt = excerptOf(row);
  const isBookmarked = useIsBookmarked(excerpt);
  const sharing = useVerseSharing();
  const verseName = t('verse', { verse: verse.label });

  function toggleBookmark() {
    (isBookmarked ? removeBookmark : addBookmark)(excerpt);
    onClose();
  }

  function report() {
    const link = `parvadeep://jinvani/text/${text.id}?verse=${verse.position}`;
    const place = dotted(text.titleLatin, recension, verseName);
    onClose();
    navigation.navigate('Support', { message: t('reader.reportMessage', { place, link }) });
  }

  return (
    <Sheet title={verseName} onClose={onClose} testID="verse-sheet">
      <AppText variant="reading" size={17} color="inkSoft" maxScale={1.5}>
        {convertScript(excerpt.line, script)}
      </AppText>
      <RowGroup>
        <Row
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          title={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
          onPress={toggleBookmark}
          testID="bookmark"
        />
        <Row
          icon="share-social-outline"
          title={t('share', { ns: 'common' })}
          // The sheet stays open: iOS shows no share panel over a modal that is closing.
          onPress={() =>
            sharing.mutate(`${convertScript(verse.text, script)}\n\n${dotted(title, verseName)}`)
          }
          testID="share-verse"
        />
        <Row
          icon="flag-outline"
          title={t('reader.report')}
          onPress={report}
          testID="report-verse"
        />
      </RowGroup>
      <ErrorNotice error={sharing.error} />
      <Credit text={text} />
    </Sheet>
  );
}
