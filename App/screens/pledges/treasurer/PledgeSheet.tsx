import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrustPledge } from '@domain/pledges/books';
import { isUnpaid, outstandingOf } from '@domain/pledges/pledge';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { flash } from '@/state/flashStore';

import { Adjustments } from '../parts/Adjustments';
import { Standing, StatusBadge } from '../parts/Standing';
import { AdjustStep } from './AdjustStep';
import { CancelStep, CorrectStep } from './MendingSteps';

const steps = { correct: CorrectStep, adjust: AdjustStep, cancel: CancelStep };
const stepNames = ['correct', 'adjust', 'cancel'] as const;

interface PledgeSheetProps {
  pledge: TrustPledge;
  isOwner: boolean;
  onChanged?: (pledge: TrustPledge) => void;
  onClose: () => void;
}

/** One pledge as its trust sees it, and what the trust may still do with it. */
export function PledgeSheet({ pledge, isOwner, onChanged, onClose }: PledgeSheetProps) {
  const { t } = useTranslation(['pledges', 'common']);
  const { date } = useDates();
  const [step, setStep] = useState<keyof typeof steps>();
  const name = pledge.devoteeName ?? t('deletedAccount');
  const isOffered = {
    correct: isUnpaid(pledge) && pledge.recordedBy === 'trust',
    adjust: isOwner && outstandingOf(pledge) > 0,
    cancel: isUnpaid(pledge),
  };

  function onSuccess(answer: { pledge: TrustPledge }) {
    onChanged?.(answer.pledge);
    onClose();
    flash(t('common:saved'));
  }

  if (step) {
    const Step = steps[step];
    return (
      <Sheet title={t(`${step}.action`)} onClose={onClose} testID="pledge-sheet">
        <AppText variant="strong">{`${name} · ${pledge.categoryName}`}</AppText>
        <Step pledge={pledge} onSuccess={onSuccess} />
        <Button kind="ghost" compact label={t('common:back')} onPress={() => setStep(undefined)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose} testID="pledge-sheet">
      {pledge.disowned && <Notice tone="caution" text={t('correct.needed')} />}
      <Card>
        <Inline wrap justify="space-between">
          <AppText variant="strong">{pledge.categoryName}</AppText>
          <StatusBadge pledge={pledge} />
        </Inline>
        <Standing pledge={pledge} />
        <AppText variant="caption" color="inkSoft">
          {t(`recordedBy.${pledge.recordedBy}`, {
            name: pledge.contactHint ?? name,
            date: date(pledge.createdAt),
          })}
        </AppText>
      </Card>
      <Adjustments pledge={pledge} />
      {stepNames
        .filter((each) => isOffered[each])
        .map((each) => (
          <Button
            key={each}
            kind={each === 'cancel' ? 'danger' : 'outline'}
            compact
            label={t(`${each}.action`)}
            onPress={() => setStep(each)}
            testID={each}
          />
        ))}
    </Sheet>
  );
}
