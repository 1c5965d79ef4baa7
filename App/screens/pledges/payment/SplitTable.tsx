import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageKey } from '@domain/core/refusal';
import { formatRupees } from '@domain/money/amount';
import { outstandingOf, type Pledge } from '@domain/pledges/pledge';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useDates } from '@/hooks/useDates';
import { useErrorText } from '@/hooks/useErrorText';
import { useTextScale } from '@/hooks/useTextScale';
import { gaps } from '@/theme/metrics';

import { Tick } from '../parts/Tick';
import type { PaymentForm } from './usePaymentForm';

const ROWS_AT_ONCE = 20;

type Handlers = Pick<PaymentForm, 'toggle' | 'editShare'>;

interface PledgeTickProps extends Pick<Handlers, 'toggle'> {
  pledge: Pledge;
  isTicked: boolean;
  fills: boolean;
}

const PledgeTick = memo(function PledgeTick({ pledge, isTicked, fills, toggle }: PledgeTickProps) {
  const { t } = useTranslation('pledges');
  return (
    <Tappable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => toggle(pledge.id)}
      style={[styles.tick, fills && styles.fill]}
      testID={`tick-${pledge.id}`}
    >
      <Tick isOn={isTicked} />
      <Stack gap="none" fill>
        <AppText variant="strong">{pledge.categoryName}</AppText>
        <AppText variant="caption" color="inkSoft">
          {useDates().shortDate(pledge.createdAt)}
        </AppText>
        <AppText variant="label" color="brand">
          {t('payment.due', { amount: formatRupees(outstandingOf(pledge)) })}
        </AppText>
      </Stack>
    </Tappable>
  );
});

interface ShareRowProps extends Handlers {
  pledge: Pledge;
  isTicked: boolean;
  text: string;
  fault: MessageKey | null;
}

/** Remembered, so that a keystroke draws only the shares that it changed. */
const ShareRow = memo(function ShareRow(props: ShareRowProps) {
  const { pledge, isTicked, text, fault, toggle, editShare } = props;
  const { t } = useTranslation('pledges');
  const errorText = useErrorText();
  const isSideBySide = useTextScale() < 1.15;

  return (
    <View style={[styles.row, isSideBySide && styles.sideBySide]}>
      <PledgeTick pledge={pledge} isTicked={isTicked} fills={isSideBySide} toggle={toggle} />
      {isTicked && (
        <View style={isSideBySide && styles.share}>
          <Field
            label={t('payment.share')}
            aria-label={`${t('payment.share')}: ${pledge.categoryName}`}
            inputMode="numeric"
            placeholder="0"
            selectTextOnFocus
            value={text}
            onChangeText={(typed) => editShare(pledge.id, typed)}
            error={fault ? errorText(fault) : undefined}
            testID={`share-${pledge.id}`}
          />
        </View>
      )}
    </View>
  );
});

export function SplitTable({ pledges, payment }: { pledges: Pledge[]; payment: PaymentForm }) {
  const { t } = useTranslation(['pledges', 'common']);
  const { draft, hasOwnShares, tickedIds } = payment;
  const [rowCount, setRowCount] = useState(ROWS_AT_ONCE);
  // A ticked pledge always shows, and does not vanish when it is unticked.
  const [firstTicked] = useState(tickedIds);
  const pinned = new Set([...firstTicked, ...tickedIds]);
  const shown = pledges.filter(({ id }, index) => index < rowCount || pinned.has(id));
  // One digit of the amount can change every share, and must not wait for them to be drawn.
  const following = useDeferredValue(draft.shareTexts);
  const shareTexts = hasOwnShares ? draft.shareTexts : following;
  const sums = { sum: formatRupees(draft.sharedPaise), amount: formatRupees(draft.amountPaise) };
  return (
    <Section title={t('payment.split')}>
      <RowGroup>
        {shown.map((pledge) => (
          <ShareRow
            key={pledge.id}
            pledge={pledge}
            isTicked={tickedIds.includes(pledge.id)}
            text={shareTexts[pledge.id] ?? ''}
            fault={draft.shareFaults.get(pledge.id) ?? null}
            toggle={payment.toggle}
            editShare={payment.editShare}
          />
        ))}
      </RowGroup>
      {shown.length < pledges.length && (
        <Button
          kind="ghost"
          compact
          label={t('common:showMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_ONCE)}
        />
      )}
      {draft.fault === 'pledges:error.sharesDoNotAddUp' && (
        <Notice tone="caution" text={t('payment.mismatch', sums)} testID="mismatch">
          {draft.sharedPaise > 0 && (
            <Button
              kind="outline"
              compact
              label={t('payment.takeSum', sums)}
              onPress={payment.takeSumOfShares}
              testID="take-sum"
            />
          )}
        </Notice>
      )}
      {hasOwnShares && (
        <Button
          kind="ghost"
          compact
          icon="refresh"
          label={t('payment.refill')}
          onPress={payment.fillOldestFirst}
          testID="oldest-first"
        />
      )}
      {!hasOwnShares && pledges.length > 1 && (
        <AppText variant="caption" color="inkSoft">
          {t('payment.oldestFirst')}
        </AppText>
      )}
      {!draft.fault && (
        <Notice
          tone="good"
          icon="receipt-outline"
          text={t('payment.receipts', { count: draft.receiptCount })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: gaps.xs, paddingVertical: gaps.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  tick: { flexDirection: 'row', alignItems: 'center', gap: gaps.sm },
  fill: { flex: 1 },
  share: { width: 110 },
});
