import type { Feature } from '../../functions/src/core/feature';
import { receiveWebhook } from '../../functions/src/features/giving/settlement/webhook';
import type { DevContext } from '../context';
import { checkoutEndpoint } from '../fakes/gateway/checkout';

// The emulator serves few requests at a time, so one function that called another could deadlock.
export const checkoutFeature = (context: DevContext): Feature => ({
  endpoints: {
    checkout: checkoutEndpoint(context.gateway, (webhook) => receiveWebhook(context, webhook)),
  },
});
