import { useTranslation } from 'react-i18next';

import { pushTopics, type PushTopic, type User } from '@domain/account/user';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Loaded } from '@/components/ui/States';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { usePushPermission, usePushToken } from '@/hooks/account/usePushes';
import { useProfile, useProfileChange } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import { useUserId } from '@/state/sessionStore';

const iconOf: Record<PushTopic, IconName> = {
  payments: 'receipt-outline',
  pledges: 'hand-left-outline',
  ads: 'megaphone-outline',
  support: 'chatbubbles-outline',
};

function PermissionNotice() {
  const { t } = useTranslation('account');
  const { isAllowed, ask, wasAsked, openSettings } = usePushPermission();
  const { error } = usePushToken();

  if (isAllowed !== false) return <ErrorNotice error={error} />;
  // After a refusal the system may never ask again, and only its settings can allow them.
  return wasAsked ? (
    <Notice tone="caution" text={t('notifications.blocked')} testID="pushes-blocked">
      <Button compact label={t('notifications.openSettings')} onPress={openSettings} />
    </Notice>
  ) : (
    <Notice tone="caution" icon="notifications-off-outline" text={t('notifications.off')}>
      <Button compact label={t('notifications.allow')} onPress={ask} testID="allow-pushes" />
    </Notice>
  );
}

function TopicToggles({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const change = useProfileChange();
  const muted = (change.isPending && change.variables.mutedTopics) || user.mutedTopics;

  function turn(topic: PushTopic, isOn: boolean) {
    const others = muted.filter((each) => each !== topic);
    change.mutate({ mutedTopics: isOn ? others : [...others, topic] });
  }

  return (
    <>
      <PermissionNotice />
      <ErrorNotice error={change.error} />
      <RowGroup>
        {pushTopics.map((topic) => (
          <ToggleRow
            key={topic}
            icon={iconOf[topic]}
            title={t(`notifications.topic.${topic}`)}
            detail={t(`notifications.when.${topic}`)}
            value={!muted.includes(topic)}
            onChange={(isOn) => turn(topic, isOn)}
            testID={`topic-${topic}`}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation(['account', 'profile']);
  const isSignedIn = useUserId() !== null;
  const profile = useProfile();
  const prompt = <SignInPrompt icon="notifications-outline" text={t('notifications.signIn')} />;

  return (
    <Page title={t('profile:notifications')} subtitle={t('notifications.why')}>
      {isSignedIn ? (
        <Loaded query={profile}>{(user) => (user ? <TopicToggles user={user} /> : prompt)}</Loaded>
      ) : (
        prompt
      )}
      <RowGroup>
        <Row
          icon="alarm-outline"
          title={t('profile:reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </RowGroup>
    </Page>
  );
}
