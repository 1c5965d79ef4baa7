import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import { takesDonations, type Place } from '@domain/places/place';
import {
  pledgeViews,
  type PledgeTotals,
  type PledgeView,
  type TrustPledge,
} from '@domain/pledges/books';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { FilterMenu } from '@/components/common/FilterMenu';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { Row, RowGroup } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { usePledgeBook } from '@/hooks/pledges/useBooks';
import type { ScreenProps } from '@/navigation/routes';

import { Sums } from '../parts/Sums';
import { PledgeEntry } from './BookEntries';
import { BookFilters } from './BookFilters';
import { ExportButton } from './ExportButton';
import { PledgeSheet } from './PledgeSheet';
import { TotalsCard } from './TotalsCard';
import { useBookFilter } from './useBookFilter';

function Totals({ count, pledgedPaise, paidPaise, cancelledPaise }: PledgeTotals) {
  const { t } = useTranslation('pledges');
  const cancelled =
    cancelledPaise > 0 ? [t('book.cancelled', { amount: formatRupees(cancelledPaise) })] : [];
  return (
    <>
      <AppText variant="strong" color="onHero">
        {[t('pledgeCount', { count }), ...cancelled].join(' · ')}
      </AppText>
      <Sums pledged={pledgedPaise} paid={paidPaise} outstanding={pledgedPaise - paidPaise} onHero />
    </>
  );
}

function PledgeBook({ place, isOwner }: { place: Place; isOwner: boolean }) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  const [view, setView] = useState<PledgeView>('due');
  // As it was when opened: a retry must not take the same cash off a refreshed amount again.
  const [opened, setOpened] = useState<TrustPledge>();
  const filtering = useBookFilter(place.id, 'always');
  const filter = { ...filtering.filter, view };
  const book = usePledgeBook(filter);
  const isFiltered = view !== 'disowned';
  const count = book.totals.data?.disownedCount ?? 0;
  const viewMenu = (
    <FilterMenu
      label={t('view.title')}
      choices={pledgeViews.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={setView}
      testID="view"
    />
  );

  return (
    <>
      <ListPage
        title={t('pledges')}
        actions={
          <>
            {isOwner && <ExportButton filter={filter} />}
            {takesDonations(place) && (
              <IconButton
                icon="add"
                label={t('record.title')}
                onPress={() => navigation.navigate('RecordPledge', { placeId: place.id })}
                testID="record-pledge"
              />
            )}
          </>
        }
        header={
          <>
            <TotalsCard book={book}>{(totals) => <Totals {...totals} />}</TotalsCard>
            {isFiltered ? (
              <BookFilters filtering={filtering}>{viewMenu}</BookFilters>
            ) : (
              <Inline>{viewMenu}</Inline>
            )}
            {isFiltered && count > 0 && !filter.name && (
              <RowGroup>
                <Row
                  icon="warning-outline"
                  tone="caution"
                  title={t('book.disowned', { count })}
                  onPress={() => setView('disowned')}
                  testID="see-disowned"
                />
              </RowGroup>
            )}
          </>
        }
        list={book.list}
        renderItem={(pledge) => <PledgeEntry pledge={pledge} onPress={() => setOpened(pledge)} />}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('book.noPledges')}
            text={isFiltered ? t('book.widen') : undefined}
            testID="empty-book"
          />
        }
      />
      {opened && (
        <PledgeSheet pledge={opened} isOwner={isOwner} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

export function TrustPledgesScreen({ route }: ScreenProps<'TrustPledges'>) {
  const { t } = useTranslation('pledges');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('pledges')}>
      {(place, role) => <PledgeBook place={place} isOwner={role === 'owner'} />}
    </AdminsOnly>
  );
}
