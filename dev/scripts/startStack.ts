import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { HOST, currentStack, portOffset, stackAt, type Stack } from '../stack';
import { exportApp, serveExport } from './app';
import { startEmulators } from './emulators';
import { bundleFunctions } from './functionsBundle';
import { isListening, requireEmulatorTools, requireFreePorts } from './prerequisites';

/** Tests get a stack of their own, this far from the one that `npm run dev` may have up. */
const TEST_OFFSET = 20;

export interface StackOptions {
  /** `fresh` exports the app first, and `last` serves the export that is there. */
  webExport: 'fresh' | 'last' | 'none';
  seeded: boolean;
  /** Rebuilds the functions as they change, and prints what they log. */
  watch?: boolean;
}

const serve = (port: number, listener: RequestListener) =>
  once(createServer(listener).listen(port, HOST), 'listening');

async function startBackend(stack: Stack, { seeded, watch = false }: StackOptions) {
  await bundleFunctions({ watch });
  const [{ connectToStack }] = await Promise.all([
    import('../connect'),
    startEmulators(stack, watch ? console.log : () => undefined),
  ]);
  const context = connectToStack();
  await serve(stack.ports.files, context.media.serve);
  if (seeded) await (await import('../seed')).seed(context);
}

/** Starts the emulators and the servers beside them. All of it stops with the script. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const stack = currentStack();
  requireEmulatorTools();
  await requireFreePorts(stack.ports);
  await Promise.all([startBackend(stack, options), options.webExport === 'fresh' && exportApp()]);
  if (options.webExport !== 'none') await serve(stack.ports.app, serveExport);
  return stack;
}

/** From here on, this process and its children take the new stack for the current one. */
export function startTestStack(options: StackOptions): Promise<Stack> {
  Object.assign(process.env, stackAt(portOffset() + TEST_OFFSET).env);
  return startStack(options);
}

export async function reuseOrStartStack(options: StackOptions): Promise<Stack> {
  const stack = currentStack();
  return (await isListening(stack.ports.hub)) ? stack : startTestStack(options);
}
