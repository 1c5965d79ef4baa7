import { createHash } from 'node:crypto';

import Mustache from 'mustache';

import { formatMobile, parseMobile } from '@domain/account/mobile';
import { languages } from '@domain/core/languages';
import type { MessageKey } from '@domain/core/refusal';

import { ownNameOfLanguage } from '@/i18n/languageNames';
import { lampShapes } from '@domain/look/lamp';

import type { FormState } from '../steps';
import { codeField, fieldGroups, type FieldSpec } from './fields';
import { styles } from './styles';
import { templates } from './templates';
import { wordingIn, type Wording } from './words';

const stylesHash = createHash('sha256').update(styles).digest('base64');

export const pageHeaders = {
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${stylesHash}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  // With `no-store`, the browser's Back button would lose what was typed.
  'Cache-Control': 'private, no-cache',
};

const wordError = ({ t }: Wording, reason?: MessageKey) =>
  reason && t(reason, { defaultValue: t('common:error.unknown') });

function fieldView(state: FormState, wording: Wording, spec: FieldSpec, focused: boolean) {
  const value = spec.name === 'code' ? '' : state.typed[spec.name];
  const fault = wordError(wording, state.faults[spec.name]);
  return {
    inputMode: 'text',
    autocomplete: 'off',
    ...spec,
    value,
    fault,
    focused,
    note: fault ?? spec.hint,
    required: !spec.optional,
    choices: spec.choices?.map((choice, index) => ({
      ...choice,
      checked: choice.value === value,
      focused: focused && index === 0,
    })),
  };
}

function detailsView(state: FormState, wording: Wording) {
  const { t, words } = wording;
  const groups = fieldGroups(wording);
  const firstAtFault = groups
    .flatMap(({ fields }) => fields)
    .find(({ name }) => state.faults[name]);
  return {
    title: t('common:registerTrust'),
    subtitle: words.why,
    mainAction: 'send',
    failure: firstAtFault ? t('common:error.badRequest') : wordError(wording, state.failure),
    languageLabel: t('profile:language'),
    languages: languages.map((code) => ({
      code,
      name: ownNameOfLanguage[code],
      isCurrent: code === state.language,
    })),
    groups: groups.map(({ heading, fields }) => ({
      heading,
      fields: fields.map((spec) => fieldView(state, wording, spec, spec === firstAtFault)),
    })),
    sendLabel: t('profile:signIn.send'),
  };
}

function codeView(state: FormState, wording: Wording) {
  const { t } = wording;
  const mobile = formatMobile(parseMobile(state.typed.mobile) ?? '');
  return {
    title: t('profile:signIn.codeTitle'),
    subtitle: t('profile:signIn.sentTo', { mobile }),
    mainAction: 'confirm',
    failure: wordError(wording, state.failure),
    resent: state.isCodeResent && t('profile:signIn.resent'),
    trustName: state.typed.name,
    carried: Object.entries(state.typed).map(([name, value]) => ({ name, value })),
    codeField: fieldView(state, wording, codeField(wording), true),
    resendLabel: t('profile:signIn.resend'),
  };
}

const views = {
  details: detailsView,
  code: codeView,
  sent: (_: FormState, { words }: Wording) => ({ title: words.thanks }),
};

export async function renderPage(state: FormState): Promise<string> {
  const { step, language } = state;
  const wording = await wordingIn(language);
  const view = {
    step,
    language,
    styles,
    lamp: lampShapes,
    appName: wording.t('common:appName'),
    words: wording.words,
    ...views[step](state, wording),
  };
  const parts = { ...templates.parts, content: templates.steps[step] };
  return Mustache.render(templates.frame, view, parts);
}
