import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { givenInYear } from '@domain/payments/givingSummary';
import type { Payment } from '@domain/payments/payment';

import { Button } from '@/components/ui/Button';
import { ListPage, type ListPageHead } from '@/components/ui/ListPage';
import { EmptyState } from '@/components/ui/States';
import { useGivingSummary, useHistory } from '@/hooks/giving/useHistory';
import { useDuePledges } from '@/hooks/pledges/useOwnPledges';
import type { HistoryFilter } from '@/services/giving/history';

import { HistoryFilters } from './HistoryFilters';
import { PaymentRow } from './PaymentRow';
import { YearHeading } from './YearHeading';

const everything: HistoryFilter = { year: null, placeId: null };

/** A financial year's name stands before its first payment. */
const underYears = (rows: Payment[]): (string | Payment)[] =>
  rows.flatMap((row, index) =>
    row.financialYear === rows[index - 1]?.financialYear ? [row] : [row.financialYear, row],
  );

export function MyDonations({ userId, header, ...head }: ListPageHead & { userId: string }) {
  const { t } = useTranslation('giving');
  const navigation = useNavigation();
  const [filter, setFilter] = useState(everything);
  const history = useHistory(userId, filter);
  const { data: summary, refetch: refetchSummary } = useGivingSummary(userId);
  const data = useMemo(() => history.data && underYears(history.data), [history.data]);
  const owedPledgeIds = new Set(useDuePledges().data?.map(({ id }) => id));

  return (
    <ListPage
      {...head}
      testID="my-donations"
      header={
        <>
          {header}
          {summary && <HistoryFilters summary={summary} filter={filter} onChange={setFilter} />}
        </>
      }
      list={{ ...history, data, refetch: () => Promise.all([history.refetch(), refetchSummary()]) }}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      kindOf={(item) => typeof item}
      renderItem={(item, index) =>
        typeof item === 'string' ? (
          <YearHeading
            year={item}
            given={summary && givenInYear(summary, item, filter.placeId)}
            isFirst={index === 0}
          />
        ) : (
          <PaymentRow payment={item} owedPledgeIds={owedPledgeIds} />
        )
      }
      empty={
        filter.year || filter.placeId ? (
          <EmptyState icon="funnel-outline" title={t('history.noMatch')}>
            <Button
              kind="outline"
              label={t('history.showAll')}
              onPress={() => setFilter(everything)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="heart-outline"
            title={t('history.none')}
            text={t('history.noneText')}
            testID="no-donations"
          >
            <Button
              label={t('findTrust')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
            />
          </EmptyState>
        )
      }
    />
  );
}
