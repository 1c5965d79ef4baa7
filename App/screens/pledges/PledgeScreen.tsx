import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import {
  isUnpaid,
  outstandingOf,
  type Pledge,
  type PledgeAllocation,
} from '@domain/pledges/pledge';

import { PushOffer } from '@/components/common/PushOffer';
import { SignInPrompt } from '@/components/common/SignInPrompt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListPage } from '@/components/ui/ListPage';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useAllocations, usePledge } from '@/hooks/pledges/useOwnPledges';
import { usePledgeAction } from '@/hooks/pledges/usePledgeAction';
import { useWhyClosed } from '@/hooks/pledges/useWhyClosed';
import { useDates } from '@/hooks/useDates';
import type { ScreenProps } from '@/navigation/routes';
import { flash } from '@/state/flashStore';
import { useUserId } from '@/state/sessionStore';

import { Adjustments } from './parts/Adjustments';
import { PayButton } from './parts/PayButton';
import { Standing, StatusBadge } from './parts/Standing';

/** A devotee withdraws a pledge of their own, and disowns one that the trust recorded. */
function GiveUp({ pledge }: { pledge: Pledge }) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  const way = pledge.recordedBy === 'devotee' ? 'withdraw' : 'disown';
  const action = usePledgeAction(way);
  const [isAsking, setIsAsking] = useState(false);

  function onSuccess() {
    setIsAsking(false);
    flash(t(`${way}.done`));
    navigation.goBack();
  }

  return (
    <>
      <Button
        kind="outline"
        compact
        label={t(`${way}.action`)}
        onPress={() => setIsAsking(true)}
        testID={way}
      />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t(`${way}.title`)}
          text={t(`${way}.text`)}
          confirmLabel={t(`${way}.action`)}
          busy={action.isPending}
          error={action.error}
          onConfirm={() => action.mutate({ pledgeId: pledge.id }, { onSuccess })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function PaymentRow({ allocation }: { allocation: PledgeAllocation }) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  const { amountPaise, status, receiptId, receiptNumber, paidAt } = allocation;
  const amount = formatRupees(amountPaise);
  const isRefunded = status === 'reversed';
  return (
    <RowGroup>
      <Row
        icon={isRefunded ? 'arrow-undo-outline' : 'receipt-outline'}
        tone={isRefunded ? 'bad' : 'good'}
        title={isRefunded ? `${amount} · ${t('refunded')}` : amount}
        detail={`${useDates().date(paidAt)}\n${t('receipt', { number: receiptNumber })}`}
        onPress={() => navigation.navigate('Receipt', { receiptId })}
        testID="allocation"
      />
    </RowGroup>
  );
}

function PledgePage({ pledge, refetch }: { pledge: Pledge; refetch: () => unknown }) {
  const { t } = useTranslation('pledges');
  const { date } = useDates();
  const allocations = useAllocations(pledge.id);
  const whyClosed = useWhyClosed(pledge.placeId);
  const isDue = outstandingOf(pledge) > 0;
  return (
    <ListPage
      title={pledge.categoryName}
      subtitle={pledge.placeName}
      header={
        <>
          {isDue && whyClosed && <Notice tone="caution" text={whyClosed} testID="trust-closed" />}
          <Card gap="md" testID="pledge">
            <StatusBadge pledge={pledge} />
            <Standing pledge={pledge} />
            <AppText variant="caption" color="inkSoft">
              {t(`recordedBy.${pledge.recordedBy}`, {
                name: pledge.devoteeName,
                date: date(pledge.createdAt),
              })}
            </AppText>
          </Card>
          {isUnpaid(pledge) && <GiveUp pledge={pledge} />}
          {isUnpaid(pledge) && <PushOffer />}
          <Adjustments pledge={pledge} />
          <Section title={t('payments')} />
        </>
      }
      footer={
        isDue && (
          <PayButton
            pledges={[pledge]}
            label={t('payThis')}
            disabled={whyClosed !== null}
            testID="pay-pledge"
          />
        )
      }
      list={{ ...allocations, refetch: () => Promise.all([refetch(), allocations.refetch()]) }}
      renderItem={(allocation) => <PaymentRow allocation={allocation} />}
      keyOf={({ id }) => id}
      empty={<AppText color="inkSoft">{t('noPayments')}</AppText>}
    />
  );
}

export function PledgeScreen({ route }: ScreenProps<'Pledge'>) {
  const { t } = useTranslation('pledges');
  const pledge = usePledge(route.params.pledgeId);
  const isSignedIn = useUserId() !== null;

  if (pledge.data) return <PledgePage pledge={pledge.data} refetch={pledge.refetch} />;
  const gone = () => (
    <EmptyState
      icon="ribbon-outline"
      title={t('gone.title')}
      text={t('gone.text')}
      testID="pledge-gone"
    />
  );
  return (
    <Page title={t('pledge')}>
      {isSignedIn ? <Loaded query={pledge}>{gone}</Loaded> : <SignInPrompt />}
    </Page>
  );
}
