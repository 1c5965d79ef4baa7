import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Refusal } from '@domain/core/refusal';

import { useErrorText } from '@/hooks/useErrorText';
import { isUnreachable } from '@/services/failures';
import { newId } from '@/services/ids';
import { forgetAttempt, keepAttempt, unansweredAttempt } from '@/state/pledgeStore';

import { usePledgeAction } from './usePledgeAction';

/** The server gives these only after it has looked for the key. */
const settlesTheKey = (error: unknown) =>
  error instanceof Refusal &&
  ['already-exists', 'failed-precondition', 'resource-exhausted'].includes(error.kind);

/**
 * A new pledge's key and its typed words last until the server has answered, through a restart
 * too, so that not even an edited retry makes a second pledge.
 */
export function usePledgeSaving<Action extends 'promise' | 'record'>(
  action: Action,
  placeId: string,
) {
  const { t } = useTranslation('pledges');
  const errorText = useErrorText();
  const form = `${action}/${placeId}`;
  const [unanswered] = useState(() => unansweredAttempt(form));
  const saving = usePledgeAction(action);
  const { error, isIdle } = saving;
  const hasNoAnswer = isIdle ? unanswered !== undefined : isUnreachable(error);

  return {
    saving,
    typedBefore: unanswered?.typed,
    problem: hasNoAnswer ? t('record.noAnswer') : error && errorText(error),
    /** Gives the fields that make a request of what was typed. */
    begin(typed: Record<string, string>) {
      const idempotencyKey = unansweredAttempt(form)?.idempotencyKey ?? newId();
      keepAttempt({ form, idempotencyKey, typed });
      return { placeId, idempotencyKey };
    },
    onSettled(_saved: unknown, failure: unknown) {
      if (!failure || settlesTheKey(failure)) forgetAttempt(form);
    },
  };
}
