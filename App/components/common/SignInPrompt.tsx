import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { EmptyState } from '@/components/ui/States';

/** Stands in for a list that only a signed-in user has. */
export function SignInPrompt(props: { icon?: IconName; text?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={props.icon ?? 'person-outline'}
      title={t('signInToSee')}
      text={props.text ?? t('signInHow')}
    >
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} testID="sign-in" />
    </EmptyState>
  );
}
