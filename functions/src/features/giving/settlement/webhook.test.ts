import { paymentWebhook } from './webhook';

jest.mock('firebase-functions/logger');
jest.mock('./results', () => ({ recordResult: () => new Promise(() => {}) }));

it('asks for a webhook again within five seconds when settlement is slow', async () => {
  jest.useFakeTimers();
  const gateway = { readWebhook: async () => ({ kind: 'attempt', state: { status: 'paid' } }) };
  const response = { sendStatus: jest.fn() };
  void paymentWebhook.handle({ gateway }, {}, response);
  await jest.advanceTimersByTimeAsync(4999);
  expect(response.sendStatus).toHaveBeenCalledWith(503);
});
