import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { useTradition } from '@/hooks/calendar/useCalendarChoices';
import { useCalendarStore } from '@/state/calendarStore';
import { useSect } from '@/state/settingsStore';
import { traditionsOpenTo } from '@domain/panchang/traditions';

export function TraditionChoice({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('calendar');
  return (
    <ChoiceList
      label={t('settings.tradition')}
      choices={traditionsOpenTo(useSect()).map((value) => ({
        value,
        label: t(`tradition.${value}`),
        detail: t(`traditionDetail.${value}`),
      }))}
      value={useTradition()}
      onChange={(tradition) => {
        useCalendarStore.setState({ tradition });
        onDone();
      }}
      testID="tradition"
    />
  );
}
