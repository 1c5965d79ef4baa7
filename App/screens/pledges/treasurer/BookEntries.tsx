import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { TrustPledge } from '@domain/pledges/books';
import { outstandingOf } from '@domain/pledges/pledge';
import type { Receipt } from '@domain/receipts/receipt';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { corners, gaps } from '@/theme/metrics';

import { StatusBadge } from '../parts/Standing';

interface EntryProps {
  name: string | null;
  amountPaise: number;
  categoryName: string;
  at: number;
  note: string | null;
  badge: ReactNode;
  onPress: () => void;
  testID: string;
}

const line = { wrap: true, justify: 'space-between', style: { rowGap: 0 } } as const;

function Entry({ name, amountPaise, categoryName, at, note, badge, ...card }: EntryProps) {
  const { t } = useTranslation('pledges');
  const { date } = useDates();
  return (
    <Card style={{ borderRadius: corners.field, paddingVertical: gaps.md, gap: 2 }} {...card}>
      <Inline {...line}>
        <AppText variant="strong">{name ?? t('deletedAccount')}</AppText>
        <AppText variant="strong">{formatRupees(amountPaise)}</AppText>
      </Inline>
      <AppText variant="caption" color="inkSoft">
        {`${categoryName} · ${date(at)}`}
      </AppText>
      <Inline {...line}>
        <AppText variant="caption" color="inkSoft">
          {note}
        </AppText>
        {badge}
      </Inline>
    </Card>
  );
}

export function PledgeEntry({ pledge, onPress }: { pledge: TrustPledge; onPress: () => void }) {
  const { t } = useTranslation('pledges');
  const amount = formatRupees(outstandingOf(pledge));
  return (
    <Entry
      name={pledge.devoteeName}
      amountPaise={pledge.amountPaise}
      categoryName={pledge.categoryName}
      at={pledge.createdAt}
      note={
        pledge.status === 'partly_paid' ? t('amountOutstanding', { amount }) : pledge.contactHint
      }
      badge={<StatusBadge pledge={pledge} />}
      onPress={onPress}
      testID="pledge-entry"
    />
  );
}

export function ReceiptEntry({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  return (
    <Entry
      name={receipt.donorName}
      amountPaise={receipt.amountPaise}
      categoryName={receipt.categoryName}
      at={receipt.paidAt}
      note={receipt.number}
      badge={
        receipt.status === 'void' ? (
          <Badge label={t('refunded')} tone="bad" />
        ) : (
          receipt.pledge && <Badge label={t('pledge')} />
        )
      }
      onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
      testID="receipt-entry"
    />
  );
}
