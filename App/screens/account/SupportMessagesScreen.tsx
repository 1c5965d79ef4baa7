import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/States';
import { useTickets } from '@/hooks/account/useSupport';
import type { ScreenProps } from '@/navigation/routes';
import { useUserId } from '@/state/sessionStore';

import { TicketCard } from './TicketCard';

export function SupportMessagesScreen({ navigation }: ScreenProps<'SupportMessages'>) {
  const { t } = useTranslation('account');
  const isSignedIn = useUserId() !== null;
  const tickets = useTickets();
  const write = () => navigation.navigate('Support', undefined, { pop: true });

  if (!isSignedIn) {
    return (
      <Page title={t('messages.title')}>
        <SignInPrompt icon="chatbubbles-outline" />
      </Page>
    );
  }
  return (
    <ListPage
      title={t('messages.title')}
      list={tickets}
      keyOf={(ticket) => ticket.id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.none')}
          text={t('messages.noneText')}
          testID="no-messages"
        />
      }
      footer={<Button label={t('messages.write')} onPress={write} />}
    />
  );
}
