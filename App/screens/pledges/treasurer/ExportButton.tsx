import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookFilter, PledgeFilter } from '@domain/pledges/books';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useExport } from '@/hooks/pledges/useBooks';

export function ExportButton({ filter }: { filter: BookFilter | PledgeFilter }) {
  const { t } = useTranslation('pledges');
  const [isAsking, setIsAsking] = useState(false);
  const exporting = useExport();
  const close = () => setIsAsking(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('export.title')}
        onPress={() => setIsAsking(true)}
        testID="export"
      />
      {isAsking && (
        <ConfirmSheet
          title={t('export.title')}
          text={t('view' in filter ? 'export.pledges' : 'export.payments')}
          confirmLabel={t('export.action')}
          busy={exporting.isPending}
          error={exporting.error}
          onConfirm={() => exporting.mutate(filter, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
