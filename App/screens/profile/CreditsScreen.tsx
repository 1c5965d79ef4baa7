import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';

const topics = ['places', 'calendar', 'words', 'type'] as const;

export function CreditsScreen() {
  const { t } = useTranslation('profile');
  return (
    <Page title={t('credits.title')}>
      {topics.map((topic) => (
        <Card key={topic} gap="xs">
          <AppText variant="heading" role="heading">
            {t(`credits.${topic}`)}
          </AppText>
          <AppText color="inkSoft">{t(`credits.${topic}Text`)}</AppText>
        </Card>
      ))}
    </Page>
  );
}
