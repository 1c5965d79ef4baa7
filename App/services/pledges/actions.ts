import { pledgeCalls, type PledgeAction, type PledgeInput } from '@domain/pledges/calls';

import { callServer } from '../firebase/calls';

export const callPledges = <Action extends PledgeAction>(
  action: Action,
  input: PledgeInput<Action>,
  timeout?: number,
) => callServer(pledgeCalls, action, input, timeout);
