import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import type { TabRoutes } from '@/navigation/routes';
import { MyPledges } from '@/screens/pledges/MyPledges';
import { useUserId } from '@/state/sessionStore';

import { MyDonations } from './history/MyDonations';

type Tab = BottomTabScreenProps<TabRoutes, 'Daan'>;
const segments = ['donations', 'pledges'] as const;

export function DaanScreen() {
  const { t } = useTranslation(['giving', 'common']);
  const navigation = useNavigation<Tab['navigation']>();
  const asked = useRoute<Tab['route']>().params?.segment;
  const segment = asked === 'pledges' ? asked : 'donations';
  const userId = useUserId();
  const title = t('common:tab.Daan');
  const header = (
    <Segments<typeof segment>
      label={title}
      choices={segments.map((value) => ({ value, label: t(`segment.${value}`) }))}
      value={segment}
      onChange={(chosen) => navigation.setParams({ segment: chosen })}
      testID="daan"
    />
  );

  if (segment === 'pledges') return <MyPledges title={title} header={header} />;
  if (userId) return <MyDonations key={userId} userId={userId} title={title} header={header} />;
  return (
    <Page title={title}>
      {header}
      <SignInPrompt icon="heart-outline" text={t('history.signIn')} />
    </Page>
  );
}
