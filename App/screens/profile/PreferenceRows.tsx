import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/common/LanguageChoice';
import { SectSheet } from '@/components/common/SectSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ownNameOfLanguage } from '@/i18n/languageNames';
import { useSettings } from '@/state/settingsStore';

export function PreferenceRows() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { language, sect } = useSettings();
  const [asking, setAsking] = useState<'language' | 'sect'>();
  const close = () => setAsking(undefined);

  return (
    <>
      <RowGroup>
        <Row
          icon="language-outline"
          title={t('language')}
          detail={ownNameOfLanguage[language]}
          onPress={() => setAsking('language')}
          testID="change-language"
        />
        <Row
          icon="flower-outline"
          title={t('sect')}
          detail={t(`common:sect.${sect}`)}
          onPress={() => setAsking('sect')}
          testID="change-sect"
        />
        <Row
          icon="calendar-outline"
          title={t('calendar')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
        <Row
          icon="alarm-outline"
          title={t('reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <Row
          icon="notifications-outline"
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      {asking === 'language' && (
        <Sheet title={t('welcome.language')} onClose={close}>
          <LanguageChoice onDone={close} />
        </Sheet>
      )}
      {asking === 'sect' && <SectSheet onClose={close} />}
    </>
  );
}
