import { useTranslation } from 'react-i18next';

import type { Recital } from '@domain/jinvani/recital';
import { countVerses, type SacredText } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { useReaderSettings } from '@/state/readerStore';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { dotted, useTextWords } from '../useTextWords';

export function OpeningRow({ text, recital }: { text: SacredText; recital: Recital }) {
  const { t } = useTranslation('jinvani');
  const { title, author, recension } = useTextWords(text);
  const showsMeanings = useReaderSettings((settings) => settings.showsMeanings);
  const total = recital.texts.length;
  const notes = [
    dotted(t(`language.${text.language}`), t('verses', { count: countVerses(text) }), recension),
    showsMeanings && text.modelWrittenMeanings && t('meanings.byModel'),
  ];
  return (
    <Stack
      gap="none"
      style={{ paddingHorizontal: PAGE_PADDING, paddingVertical: gaps.sm }}
      testID="opening"
    >
      {total > 1 && (
        <AppText variant="label" color="inkSoft" align="center">
          {dotted(t('paath.title'), `${recital.texts.indexOf(text) + 1} / ${total}`)}
        </AppText>
      )}
      <AppText role="heading" variant="display" size={26} color="brand" align="center">
        {title}
      </AppText>
      <AppText align="center">{author}</AppText>
      <AppText variant="caption" color="inkSoft" align="center">
        {notes.filter(Boolean).join('\n')}
      </AppText>
    </Stack>
  );
}
