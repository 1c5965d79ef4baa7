import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSignInGate } from '@/hooks/useSignInGate';

export function PostAdButton() {
  const { t } = useTranslation('ads');
  const navigation = useNavigation();
  const asSignedIn = useSignInGate();
  return (
    <Button
      icon="add"
      label={t('post')}
      onPress={() => asSignedIn(() => navigation.navigate('PostAd'))}
      testID="post-ad"
    />
  );
}
