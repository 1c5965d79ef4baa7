import { beforeEach, expect, test } from '@jest/globals';

import { languages } from '@domain/core/languages';
import { HOUR } from '@domain/core/time';
import { signInCalls } from '@domain/signIn/calls';

import { renderPage } from '../../functions/src/features/registration/page/renderPage';
import { openedForm, submitForm } from '../../functions/src/features/registration/steps';
import { notSetUp } from '../../functions/src/providers/notSetUp';
import { testBackend } from '../support/backend';
import { operate } from '../support/operator';

const { context, call, dump, reset } = testBackend();
beforeEach(reset);

const MOBILE = '+919876543210';
const form = {
  name: 'Shri Shantinath Mandir',
  type: 'mandir',
  sect: 'digambar',
  trustNumber: 'RAJ/12',
  addressText: '4 Namuna Marg',
  city: 'Jaipur',
  pincode: '302 001',
  position: '',
  applicantName: 'Asha Jain',
  mobile: '९८७६५ ४३२१०',
};

const press = (action, changes = {}) =>
  submitForm(context, { ...form, lang: 'gu', action, ...changes }, '203.0.113.1');
const confirm = (code, changes) => press('confirm', { step: 'code', code, ...changes });
const lastCode = () => context.sms.inbox(MOBILE)[0].code;
const storedIn = async (collection) =>
  (await context.db.collection(collection).get()).docs.map((row) => ({
    id: row.id,
    ...row.data(),
  }));

async function register(changes) {
  await press('send', changes);
  return confirm(lastCode(), changes);
}

test('the right code makes a pending place, and only its registration holds the number', async () => {
  expect(await press('send')).toMatchObject({ step: 'code', typed: form });
  expect(context.sms.inbox(MOBILE)).toMatchObject([{ language: 'gu' }]);
  expect(await storedIn('places')).toEqual([]);

  const claims = { status: 'approved', acceptsDonations: 'true' };
  expect(await confirm(lastCode(), claims)).toMatchObject({ step: 'sent' });
  const [place] = await storedIn('places');
  expect(place).toMatchObject({ pincode: '302001', status: 'pending', acceptsDonations: false });
  const holders = Object.entries(await dump()).filter((entry) =>
    /9876543210|Asha/.test(JSON.stringify(entry)),
  );
  expect(holders.map(([path]) => path)).toEqual([`registrations/${place.id}`]);
});

test("no place is made with a wrong code, another number's code or a sign-in code", async () => {
  await press('send');
  const code = lastCode();
  const faultOf = async (...sent) => (await confirm(...sent)).faults.code;
  expect(await confirm('12')).toMatchObject({ step: 'code', typed: form });
  expect(await faultOf(code === '000000' ? '000001' : '000000')).toBe('profile:error.wrongCode');
  expect(await faultOf(code, { mobile: '9876500000' })).toBe('profile:error.codeExpired');
  await call(signInCalls, 'sendCode', { mobile: MOBILE, language: 'en' });
  expect(await faultOf(lastCode())).toBe('profile:error.wrongCode');
  expect(await storedIn('places')).toEqual([]);
});

test('a faulty form comes back as it was typed, with every fault, and sends no code', async () => {
  const faulty = { type: '', pincode: '30200', mobile: '12345', applicantName: '' };
  expect(await press('send', faulty)).toEqual({
    step: 'details',
    language: 'gu',
    typed: { ...form, ...faulty },
    faults: {
      type: 'admin:error.type',
      pincode: 'admin:error.pincode',
      mobile: 'common:error.mobileFormat',
      applicantName: 'admin:error.applicantName',
    },
  });
  expect(context.sms.inbox()).toEqual([]);
});

test('without an SMS provider the form says so, and keeps its text', async () => {
  const state = await submitForm({ ...context, sms: notSetUp() }, form, '203.0.113.1');
  const page = await renderPage(state);
  expect(page).toContain('This service is not set up yet.');
  expect(page).toContain(`value="${form.name}"`);
});

test('a form sent twice makes one place, a corrected one replaces it, and an approved one stands', async () => {
  await register();
  expect(await confirm(lastCode())).toMatchObject({ step: 'sent' });
  await register({ addressText: '40 Namuna Marg' });
  const stored = await storedIn('places');
  expect(stored).toMatchObject([{ addressText: '40 Namuna Marg' }]);

  await operate(context, 'trusts', 'approve', stored[0].id);
  expect(await register()).toMatchObject({ failure: 'admin:error.alreadyRegistered' });
  expect(await storedIn('places')).toEqual([{ ...stored[0], status: 'approved' }]);
});

test('a number gets five codes an hour and five registrations a day', async () => {
  for (let count = 0; count < 5; count++) await register({ name: `Mandir ${count}` });
  expect(await press('send')).toMatchObject({ failure: 'profile:error.tooManyCodes', typed: form });
  context.clock.advance(HOUR);
  expect(await register()).toMatchObject({ failure: 'admin:error.tooManyRegistrations' });
  expect(await storedIn('places')).toHaveLength(5);
});

test.each(['details', 'code'])('markup in any field stays text on the %s page', async (step) => {
  const markup = `"'></textarea><script>alert(1)</script>{{styles}}`;
  const typed = Object.fromEntries(Object.keys(form).map((name) => [name, markup]));
  const page = await renderPage({ step, language: 'en', typed, faults: {} });
  expect(page).not.toContain('<script');
  expect(page).toContain('&lt;script&gt;alert(1)&lt;&#x2F;script&gt;{{styles}}');
});

test.each(languages.slice(1))('in %s, no page or fault is left in English', async (lang) => {
  const empty = await submitForm(context, { lang }, '203.0.113.1');
  for (const state of [
    empty,
    await confirm('1', { lang, name: 'जिनालय' }),
    openedForm({ lang, sent: '' }),
  ]) {
    const shown = (await renderPage(state)).replace(/<style>.*<\/style>|<[^>]*>|&\S+;/gs, ' ');
    expect(shown.replace(/English|SMS/g, '').match(/[a-z]{2,}/gi)).toBeNull();
  }
});
