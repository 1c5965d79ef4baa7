import { initializeApp } from 'firebase-admin/app';

import { buildBackend } from '../../functions/src/backend';
import { systemClock } from '../../functions/src/providers/clock';
import { fakeContext } from '../context';
import { currentStack } from '../stack';
import { devFeatures } from './devFeatures';

const context = fakeContext(initializeApp(), {
  ...currentStack(),
  clock: systemClock,
  print: console.log,
});

export = buildBackend(context, ...devFeatures(context));
