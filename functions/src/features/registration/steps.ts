import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { languageSchema, type Language } from '@domain/core/languages';
import { Refusal, type MessageKey } from '@domain/core/refusal';
import { codeSchema } from '@domain/signIn/calls';

import type { Context } from '../../core/context';
import { parseInput } from '../../core/refusals';
import { sendCode } from '../signIn/codes';
import { checkForm, typedFormSchema, type Faults, type TypedForm } from './application';
import { register } from './register';

/** All that a page shows. The server keeps nothing between pages: each carries what was typed. */
export interface FormState {
  step: 'details' | 'code' | 'sent';
  language: Language;
  typed: TypedForm;
  faults: Faults;
  /** What went wrong, where no one field is to blame. */
  failure?: MessageKey;
  isCodeResent?: boolean;
}

const controlsSchema = z.object({
  lang: languageSchema.catch('en'),
  step: z.enum(['details', 'code']).catch('details'),
  code: z.string().catch(''),
  // These two are the button that was pressed.
  action: z.enum(['send', 'confirm', 'edit']).catch('send'),
  switchTo: languageSchema.nullable().catch(null),
});

export const openedForm = (query: Record<string, unknown>): FormState => ({
  step: 'sent' in query ? 'sent' : 'details',
  language: controlsSchema.parse(query).lang,
  typed: typedFormSchema.parse({}),
  faults: {},
});

function reasonOf(error: unknown): MessageKey {
  if (error instanceof Refusal) return error.reason;
  logger.error('A registration failed.', error);
  return 'common:error.unknown';
}

/** Does what the pressed button asks, and gives the next page. It never throws, so no text is lost. */
export async function submitForm(
  context: Context,
  posted: object,
  address: string,
): Promise<FormState> {
  const { lang: language, step, code, action, switchTo } = controlsSchema.parse(posted);
  const typed = typedFormSchema.parse(posted);
  const same: FormState = { step, language, typed, faults: {} };
  if (switchTo) return { ...same, language: switchTo };

  const { application, faults } = checkForm(typed);
  if (!application || action === 'edit') return { ...same, step: 'details', faults };

  try {
    if (action === 'send') {
      const { mobile } = application;
      await sendCode(context, { mobile, language, purpose: 'registration' }, { address });
      return { ...same, step: 'code', isCodeResent: step === 'code' };
    }
    await register(context, { application, code: parseInput(codeSchema, code), language, address });
    return { ...same, step: 'sent' };
  } catch (error) {
    const reason = reasonOf(error);
    const isAboutCode = action === 'confirm' && reason.startsWith('profile:');
    return isAboutCode ? { ...same, faults: { code: reason } } : { ...same, failure: reason };
  }
}
