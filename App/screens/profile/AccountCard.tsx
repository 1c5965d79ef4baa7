import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatMobile } from '@domain/account/mobile';
import { formatUserCode } from '@domain/account/userCode';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';
import { useUserId } from '@/state/sessionStore';

export function AccountCard() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const errorText = useErrorText();
  const isSignedIn = useUserId() !== null;
  const { data: user, error, refetch } = useProfile();

  if (!isSignedIn) {
    return (
      <Card hero gap="md">
        <Stack gap="none">
          <AppText variant="title" color="onHero">
            {t('greeting')}
          </AppText>
          <AppText color="onHero">{t('signIn.why')}</AppText>
        </Stack>
        <Button
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
          testID="sign-in"
        />
      </Card>
    );
  }

  return (
    <Card hero gap="md">
      <Stack gap="none">
        <AppText variant="title" color="onHero">
          {user?.displayName || t('greeting')}
        </AppText>
        <AppText color="onHero">
          {user ? formatMobile(user.authSubject) : error ? errorText(error) : t('common:loading')}
        </AppText>
      </Stack>
      {user && (
        <Stack gap="none">
          <AppText variant="heading" color="onHero" selectable testID="user-code">
            {formatUserCode(user.userCode)}
          </AppText>
          <AppText variant="caption" color="onHero">
            {t('userCode')}
          </AppText>
        </Stack>
      )}
      {!user && error && <Button label={t('common:retry')} onPress={refetch} />}
    </Card>
  );
}
