import { useTranslation } from 'react-i18next';

import { HomePlaceChoice } from '@/components/common/HomePlaceChoice';
import { Sheet } from '@/components/ui/Sheet';

export function PlaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('profile');
  return (
    <Sheet title={t('welcome.place')} onClose={onClose}>
      <HomePlaceChoice onDone={onClose} />
    </Sheet>
  );
}
