import { knownTrusts } from '../../dev/seed/knownTrusts';
import { makeAdmin, makeTrust, makeUser } from '../support/makers';
import { makePledges } from '../support/pledges';
import type { Scene, Step } from './scene';

const mandir = knownTrusts.mandir80G.place.id;
const list = 'daan/pledges';
const payment = `trust/${mandir}/pay-pledges?pledgeIds=devotee-shantiDhara,devotee-bhojan`;
const record = `admin/${mandir}/record-pledge`;
const pledgeBook = `admin/${mandir}/pledges`;
const paymentBook = `admin/${mandir}/payments`;

const by =
  (as: Scene['as']) =>
  (name: string, path: string, ...steps: Step[]): Scene => ({ name, path, as, steps });
const devotee = by('devotee');
const owner = by('owner');
const openDisowned: Step[] = [{ tap: 'see-disowned' }, { tap: 'pledge-entry' }];

const atSuspendedTrust: Scene = {
  name: 'list-suspended-offline',
  path: list,
  steps: [
    { see: 'status' },
    ({ page }) => page.getByTestId(/^pay-/).waitFor({ state: 'detached' }),
    { network: 'none' },
  ],
  async prepare(server) {
    const as = await makeUser(server);
    await makePledges(server, as.id, await makeTrust(server, { status: 'suspended' }), [1100]);
    return { as, path: list };
  },
};

const emptyBook = (book: string): Scene => ({
  name: `trust-${book}-empty`,
  path: '',
  steps: [{ see: 'empty-book' }],
  async prepare(server) {
    const { place } = await makeTrust(server);
    return { as: await makeAdmin(server, place.id), path: `admin/${place.id}/${book}` };
  },
});

export const scenes: Scene[] = [
  devotee('list', list, { see: 'pledges-total' }),
  devotee(
    'list-selecting',
    list,
    { longPress: 'pledge-devotee-shantiDhara' },
    { see: 'pay-selected' },
  ),
  by('newcomer')('list-empty', list, { see: 'no-pledges' }),
  by(undefined)('list-signed-out', list, { see: 'sign-in' }),
  atSuspendedTrust,

  devotee('pledge-partly-paid', 'pledge/devotee-jirnoddhar', { see: 'adjustment' }),
  devotee('pledge-not-mine', 'pledge/devotee-bhojan', { tap: 'disown' }),
  devotee('pledge-gone', 'pledge/sangh-1', { see: 'pledge-gone' }),

  by('newcomer')('new-errors', `trust/${mandir}/pledge`, { tap: 'save' }),
  devotee('new-closed', `trust/${knownTrusts.noDonations.place.id}/pledge`, {
    see: 'trust-closed',
  }),

  devotee('payment', payment, { fill: 'amount', text: '1200' }),
  devotee('payment-exceeds', payment, { fill: 'share-devotee-bhojan', text: '900' }),
  devotee('payment-mismatch', payment, { fill: 'share-devotee-bhojan', text: '100' }),
  by('newcomer')('payment-nothing-due', payment, { see: 'nothing-due' }),

  owner('record-errors', record, { fill: 'contact', text: '98765' }, { tap: 'save-and-next' }),
  {
    name: 'record-saved',
    path: '',
    steps: [
      { fill: 'contact', text: '98765 01234' },
      { fill: 'name', text: 'Kanta Devi Luhadia' },
      { fill: 'amount', text: '21000' },
      { tap: 'save-and-next' },
      { see: 'pledge-entry' },
    ],
    async prepare(server) {
      const { place } = await makeTrust(server, {}, ['Shanti Dhara']);
      return { as: await makeAdmin(server, place.id), path: `admin/${place.id}/record-pledge` };
    },
  },

  owner('trust-pledges', pledgeBook, { see: 'see-disowned' }),
  owner(
    'trust-pledges-dates',
    pledgeBook,
    { tap: 'period' },
    { tap: 'period-choice-chosen' },
    { tap: 'search' },
  ),
  owner('trust-pledge', pledgeBook, ...openDisowned),
  owner(
    'trust-pledge-adjust',
    pledgeBook,
    ...openDisowned,
    { tap: 'adjust' },
    { fill: 'adjust-amount', text: '1000' },
  ),
  owner('trust-pledge-correct', pledgeBook, ...openDisowned, { tap: 'correct' }),
  emptyBook('pledges'),
  { ...owner('trust-pledges-unreachable', pledgeBook, { see: 'error-state' }), network: 'none' },

  owner('trust-payments', paymentBook, { see: 'received' }),
  owner('trust-payments-export', paymentBook, { tap: 'export' }),
  emptyBook('payments'),
];
