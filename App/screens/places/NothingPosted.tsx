import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';

const icons = {
  notice: 'megaphone-outline',
  news: 'newspaper-outline',
  event: 'calendar-outline',
  photos: 'images-outline',
} as const;

export function NothingPosted({ kind, detail }: { kind: keyof typeof icons; detail?: string }) {
  const { t } = useTranslation('places');
  return (
    <RowGroup>
      <Row
        icon={icons[kind]}
        title={t(`none.${kind}`)}
        detail={detail ?? t('none.lookAgain')}
        testID={`none-${kind}`}
      />
    </RowGroup>
  );
}
