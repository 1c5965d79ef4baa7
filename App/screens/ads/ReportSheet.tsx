import { useTranslation } from 'react-i18next';

import type { Ad } from '@domain/ads/ad';
import { reportCauses } from '@domain/ads/report';

import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAdReport } from '@/hooks/useAds';
import { hidePoster } from '@/state/adsStore';
import { flash } from '@/state/flashStore';

export function ReportSheet({ ad, onClose }: { ad: Ad; onClose: () => void }) {
  const { t } = useTranslation('ads');
  const report = useAdReport(ad.id);

  function thank() {
    flash(t('report.thanks'));
    onClose();
  }

  function hide() {
    hidePoster(ad.userId);
    onClose();
  }

  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <ErrorNotice error={report.error} />
      <RowGroup>
        {reportCauses.map((cause) => (
          <Row
            key={cause}
            icon="flag-outline"
            title={t(`report.${cause}`)}
            disabled={report.isPending}
            onPress={() => report.mutate(cause, { onSuccess: thank })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon="eye-off-outline" title={t('hidePoster')} onPress={hide} />
      </RowGroup>
    </Sheet>
  );
}
