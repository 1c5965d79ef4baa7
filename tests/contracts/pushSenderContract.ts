import { randomUUID } from 'node:crypto';

const payload = { title: 'રસીદ તૈયાર છે', body: '₹501 <b>&</b>', link: 'receipt/abc_1' };

/**
 * What every PushSender must do. `setUp` gives the adapter as `push`, two `devices` that it can
 * reach, and `receivedBy(token)`, which waits for the payloads that came since `setUp`.
 */
export function pushSenderContract(name, setUp) {
  describe(`PushSender: ${name}`, () => {
    let push, devices, receivedBy, userId;
    const received = () => Promise.all(devices.map(({ token }) => receivedBy(token)));

    beforeEach(async () => {
      ({ push, devices, receivedBy } = await setUp());
      userId = randomUUID();
      for (const device of devices) await push.register({ ...device, userId });
    });

    it("reaches each of a user's devices once, however often it registered", async () => {
      await push.register({ ...devices[0], userId });
      await push.send(userId, payload);
      expect(await received()).toEqual([[payload], [payload]]);
    });

    it('moves a token to the user who registered it last', async () => {
      const next = randomUUID();
      const other = { ...payload, link: 'support' };
      await push.register({ ...devices[0], userId: next });
      await push.send(userId, payload);
      await push.send(next, other);
      expect(await received()).toEqual([[other], [payload]]);
    });

    it('forgets a token, and can be told to twice', async () => {
      await push.unregister(devices[0].token);
      await push.unregister(devices[0].token);
      await push.send(userId, payload);
      expect(await received()).toEqual([[], [payload]]);
    });

    it('sends nothing for a user with no device', async () => {
      await push.send(randomUUID(), payload);
      expect(await received()).toEqual([[], []]);
    });
  });
}
