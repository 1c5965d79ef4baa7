import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { AppText } from '@/components/ui/AppText';
import { ListPage } from '@/components/ui/ListPage';
import { EmptyState } from '@/components/ui/States';
import { usePaymentBook } from '@/hooks/pledges/useBooks';
import type { ScreenProps } from '@/navigation/routes';

import { ReceiptEntry } from './BookEntries';
import { BookFilters } from './BookFilters';
import { ExportButton } from './ExportButton';
import { TotalsCard } from './TotalsCard';
import { useBookFilter } from './useBookFilter';

function PaymentBook({ placeId, isOwner }: { placeId: string; isOwner: boolean }) {
  const { t } = useTranslation('pledges');
  const filtering = useBookFilter(placeId, 'thisYear');
  const book = usePaymentBook(filtering.filter);
  return (
    <ListPage
      title={t('payments')}
      actions={isOwner && <ExportButton filter={filtering.filter} />}
      header={
        <>
          <TotalsCard book={book}>
            {({ paise, count }) => (
              <>
                <AppText variant="label" color="onHero">
                  {`${t('book.received')} · ${t('receiptCount', { count })}`}
                </AppText>
                <AppText variant="display" color="onHero" testID="received">
                  {formatRupees(paise)}
                </AppText>
              </>
            )}
          </TotalsCard>
          <BookFilters filtering={filtering} />
        </>
      }
      list={book.list}
      renderItem={(receipt) => <ReceiptEntry receipt={receipt} />}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('book.noPayments')}
          text={t('book.widen')}
          testID="empty-book"
        />
      }
    />
  );
}

export function TrustPaymentsScreen({ route }: ScreenProps<'TrustPayments'>) {
  const { t } = useTranslation('pledges');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('payments')}>
      {({ id }, role) => <PaymentBook placeId={id} isOwner={role === 'owner'} />}
    </AdminsOnly>
  );
}
