import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { TrustPledge } from '@domain/pledges/books';
import { originalPaiseOf } from '@domain/pledges/pledge';

import { AppText } from '@/components/ui/AppText';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDates } from '@/hooks/useDates';

export function Adjustments({ pledge }: { pledge: TrustPledge }) {
  const { t } = useTranslation('pledges');
  const { date } = useDates();
  if (pledge.adjustments.length === 0) return null;
  return (
    <Section title={t('adjustments.title')}>
      <RowGroup>
        <Row
          title={t('adjustments.original', { amount: formatRupees(originalPaiseOf(pledge)) })}
          detail={date(pledge.createdAt)}
        />
        {pledge.adjustments.map(({ fromPaise, toPaise, reason, at }) => (
          <Row
            key={fromPaise}
            title={t('adjustments.lowered', {
              by: formatRupees(fromPaise - toPaise),
              to: formatRupees(toPaise),
            })}
            detail={`${reason ?? t('deletedAccount')} · ${date(at)}`}
            testID="adjustment"
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="inkSoft">
        {t('adjustments.noReceipt')}
      </AppText>
    </Section>
  );
}
