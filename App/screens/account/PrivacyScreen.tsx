import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/navigation/routes';

import { PointsCard } from './PointsCard';

const subjects = [
  ['phone', 'phone-portrait-outline'],
  ['account', 'person-outline'],
  ['giving', 'receipt-outline'],
  ['others', 'eye-outline'],
  ['leaving', 'log-out-outline'],
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation(['account', 'profile']);
  return (
    <Page title={t('profile:privacy')} subtitle={t('privacy.why')} testID="privacy">
      {subjects.map(([subject, icon]) => (
        <PointsCard
          key={subject}
          icon={icon}
          title={t(`privacy.${subject}.title`)}
          points={t(`privacy.${subject}.points`)}
        />
      ))}
      <Button
        kind="outline"
        label={t('profile:support')}
        onPress={() => navigation.navigate('Support')}
      />
    </Page>
  );
}
