import { useTranslation } from 'react-i18next';

import { authorIn, titleIn } from '@domain/jinvani/letters/names';
import type { TextLabel } from '@domain/jinvani/text';

import { useReadingScript } from '@/state/readerStore';

/** A text's names in the reader's own script. */
export function useTextWords(text: TextLabel) {
  const { t } = useTranslation('jinvani');
  const script = useReadingScript();
  return {
    t,
    title: titleIn(text, script),
    author: authorIn(text, script) ?? t('traditional'),
    recension: text.recension && t(`recension.${text.recension}`),
  };
}

export const dotted = (...parts: (string | null | false)[]): string =>
  parts.filter(Boolean).join(' · ');
