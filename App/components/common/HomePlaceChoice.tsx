import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function HomePlaceChoice({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return <Button label={t('continue')} onPress={onDone} />;
}
