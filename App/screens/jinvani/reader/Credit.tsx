import { useTranslation } from 'react-i18next';

import type { SacredText } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';

/** Tells a reader who doubts a letter which edition this is. */
export function Credit({ text }: { text: SacredText }) {
  const { t } = useTranslation('jinvani');
  return (
    <AppText variant="caption" color="inkSoft" align="center" testID="credit">
      {text.credit ? t('reader.source', { credit: text.credit }) : t('reader.shelfSource')}
    </AppText>
  );
}
