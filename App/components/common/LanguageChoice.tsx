import { useTranslation } from 'react-i18next';

import { languages } from '@domain/core/languages';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { ownNameOfLanguage } from '@/i18n/languageNames';
import { useLanguage, useSettings } from '@/state/settingsStore';

export function LanguageChoice({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation('profile');
  return (
    <ChoiceList
      label={t('language')}
      choices={languages.map((value) => ({ value, label: ownNameOfLanguage[value] }))}
      value={useLanguage()}
      onChange={(language) => {
        useSettings.setState({ language });
        onDone?.();
      }}
      testID="language"
    />
  );
}
