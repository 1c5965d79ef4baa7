import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatRupees } from '@domain/money/amount';
import { amountInWords } from '@domain/money/amountInWords';
import type { Receipt } from '@domain/receipts/receipt';

import { Lamp } from '@/components/common/Lamp';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useLanguage } from '@/state/settingsStore';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

function Perforation() {
  const stroke = useColors().line;
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1={0} x2="100%" y1={1} y2={1} stroke={stroke} strokeWidth={2} strokeDasharray="6 5" />
    </Svg>
  );
}

function Particulars({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('giving');
  const { dateTime } = useDates();
  const pledge = receipt.status === 'void' ? null : receipt.pledge;
  const overpaid = pledge && pledge.excessPaise > 0 ? pledge : null;
  const facts = [
    ['number', receipt.number],
    ['date', dateTime(receipt.paidAt)],
    ['donor', receipt.donorName ?? t('receipt.anonymous')],
    ['pan', receipt.panMasked],
    ['towards', receipt.categoryName],
    ['remark', receipt.remark],
    ['toPledge', overpaid && formatRupees(overpaid.paidPaise)],
    ['excess', overpaid && formatRupees(overpaid.excessPaise)],
    ['outstanding', pledge && formatRupees(pledge.outstandingPaise)],
    ['paidBy', t(`mode.${receipt.mode}`)],
    ['reference', receipt.bankReference],
  ] as const;
  return facts.map(([name, value]) =>
    value ? (
      <Fact key={name} label={t(`receipt.${name}`)} value={value} testID={`receipt-${name}`} />
    ) : null,
  );
}

export function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('giving');
  const { date } = useDates();
  const { tint } = useColors();
  const { amountPaise, voidedAt, reg80GText } = receipt;
  return (
    <Card gap="none" style={styles.paper} testID="receipt">
      <Card hero gap="xs" style={styles.letterhead}>
        <Stack align="center">
          <Lamp size={40} />
        </Stack>
        <AppText variant="heading" color="onHero" align="center" maxScale={1.4}>
          {receipt.placeName}
        </AppText>
        <AppText variant="caption" color="onHero" align="center">
          {receipt.placeAddress}
        </AppText>
      </Card>

      <Stack gap="sm" style={styles.body}>
        {voidedAt !== null && (
          <Notice tone="bad" text={t('receipt.voidedOn', { date: date(voidedAt) })} />
        )}
        <Stack gap="none">
          <AppText variant="label" role="heading" color="brand" align="center">
            {t(receipt.pledge ? 'receipt.ofPledge' : 'receipt.ofDonation')}
          </AppText>
          <AppText
            variant="display"
            size={36}
            align="center"
            style={voidedAt !== null && styles.struck}
            testID="receipt-amount"
          >
            {formatRupees(amountPaise)}
          </AppText>
          <AppText variant="caption" color="inkSoft" align="center">
            {amountInWords(amountPaise, useLanguage())}
          </AppText>
        </Stack>
        <Perforation />
        <Particulars receipt={receipt} />
        {reg80GText ? (
          <Stack gap="none" style={[styles.panel, { backgroundColor: tint }]} testID="receipt-80G">
            <AppText variant="label" color="brand">
              {t('receipt.section80G')}
            </AppText>
            <AppText variant="caption">{reg80GText}</AppText>
          </Stack>
        ) : null}
        <Perforation />
        <AppText variant="caption" color="inkSoft" align="center">
          {t('receipt.direct')}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 0 },
  letterhead: { borderRadius: 0 },
  body: { padding: gaps.lg },
  struck: { textDecorationLine: 'line-through' },
  panel: { padding: gaps.md, borderRadius: corners.small },
});
