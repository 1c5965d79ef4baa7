import { operate } from '../tests/support/operator';

function mockForbidden() {
  throw new Error('firebase-admin was loaded by a command that touches no data.');
}
jest.mock('firebase-admin/app', () => mockForbidden());
jest.mock('firebase-admin/firestore', () => mockForbidden());

test('the program starts without a project, and without loading firebase-admin', async () => {
  expect(await operate(null, '--help')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('import <kind>'),
    errors: '',
  });
});

test.each([
  [['tickets', 'anser'], 'Did you mean answer?'],
  [['import', 'poems', 'poems.csv'], 'Allowed choices are'],
  [['import', 'thoughts', 'missing.csv'], 'missing.csv: there is no such file.'],
])('%j ends with its cause, before any connection', async (args, cause) => {
  expect(await operate(null, ...args)).toEqual({
    exitCode: 1,
    output: '',
    errors: expect.stringContaining(cause),
  });
});
