import { randomUUID } from 'node:crypto';

import { initializeApp, type App } from 'firebase-admin/app';

import { systemClock, type Clock } from '../functions/src/providers/clock';
import { fakeContext, type DevContext } from './context';
import { PROJECT_ID } from './ports';
import { currentStack } from './stack';

/** firebase-admin finds the emulators only through the environment. */
export function emulatedApp(projectId: string): App {
  Object.assign(process.env, currentStack().env);
  return initializeApp({ projectId }, randomUUID());
}

/** The same data and fakes that the running stack's functions see. */
export const connectToStack = (clock: Clock = systemClock): DevContext =>
  fakeContext(emulatedApp(PROJECT_ID), { ...currentStack(), clock, print: () => undefined });
