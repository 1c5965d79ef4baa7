import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { convertScript } from '@domain/jinvani/letters/convert';
import type { LibraryEntry } from '@domain/jinvani/library';
import type { Excerpt } from '@domain/jinvani/recital';

import { AppText } from '@/components/ui/AppText';
import { useReadingScript } from '@/state/readerStore';

import { SplitCard } from './SplitCard';
import { dotted, useTextWords } from './useTextWords';

/** A line of a verse, which opens its text at that verse. */
export function ExcerptRow(props: { entry: LibraryEntry; excerpt: Excerpt; aside?: ReactNode }) {
  const { textId, position, label, line } = props.excerpt;
  const navigation = useNavigation();
  const script = useReadingScript();
  const { t, title } = useTextWords(props.entry);
  return (
    <SplitCard
      onPress={() => navigation.navigate('Reader', { textId, verse: position })}
      aside={props.aside}
      testID={`excerpt-${textId}-${position}`}
    >
      <AppText variant="reading" size={16} maxScale={1.7}>
        {convertScript(line, script)}
      </AppText>
      <AppText variant="label" color="brand">
        {dotted(title, t('verse', { verse: label }))}
      </AppText>
    </SplitCard>
  );
}
