import { parse } from 'node:querystring';

import { REGISTRATION_FUNCTION } from '@domain/admin/registration';

import { clientAddress } from '../../core/clientAddress';
import type { Endpoint, Feature } from '../../core/feature';
import { openedForm, submitForm } from './steps';

const SEE_OTHER = 303;

const form: Endpoint = {
  async handle(context, request, response) {
    const isPosted = request.method === 'POST';
    const state = isPosted
      ? await submitForm(context, parse(request.rawBody?.toString() ?? ''), clientAddress(request))
      : openedForm(request.query);
    // So that reloading the last page does not post the form again.
    if (isPosted && state.step === 'sent') {
      return response.redirect(SEE_OTHER, `?lang=${state.language}&sent`);
    }

    const { renderPage, pageHeaders } = await import('./page/renderPage');
    response.set(pageHeaders).send(await renderPage(state));
  },
};

export const registrationFeature: Feature = { endpoints: { [REGISTRATION_FUNCTION]: form } };
