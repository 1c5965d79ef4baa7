import { provideOutside } from '@/services/outside';

import { shareIcsFile } from './sharing';

// Metro gives a phone the build of nanoid that reads the global `crypto`.
jest.mock('nanoid', () => jest.requireActual('../../../node_modules/nanoid/index.browser.cjs'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

test('an .ics file is shared on an engine with no global crypto', async () => {
  const share = jest.fn();
  provideOutside({ device: { documents: { share } } });
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });

  await shareIcsFile('Jain', [{ id: 'ashtami', from: 20834, to: 20834 }], () => ({
    title: 'આઠમ',
    description: '',
  }));

  expect(share).toHaveBeenCalledWith({
    name: 'parvadeep.ics',
    mimeType: 'text/calendar',
    content: { text: expect.stringContaining('SUMMARY:આઠમ') },
  });
});
