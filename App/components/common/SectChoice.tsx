import { useTranslation } from 'react-i18next';

import { sects, type Sect } from '@domain/core/sects';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { useSettings } from '@/state/settingsStore';

export function SectChoice({ onDone }: { onDone: (sect: Sect) => void }) {
  const { t } = useTranslation(['profile', 'common']);
  const chosen = useSettings((settings) => (settings.onboarded ? settings.sect : null));
  return (
    <ChoiceList
      label={t('sect')}
      choices={sects.map((value) => ({
        value,
        label: t(`common:sect.${value}`),
        detail: t(`sectDetail.${value}`),
      }))}
      value={chosen}
      onChange={(sect) => {
        useSettings.setState({ sect });
        onDone(sect);
      }}
      testID="sect"
    />
  );
}
