import { useTranslation } from 'react-i18next';

import { TraditionChoice } from '@/components/common/TraditionChoice';
import { Sheet } from '@/components/ui/Sheet';

export function TraditionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('profile');
  return (
    <Sheet title={t('welcome.tradition')} onClose={onClose}>
      <TraditionChoice onDone={onClose} />
    </Sheet>
  );
}
