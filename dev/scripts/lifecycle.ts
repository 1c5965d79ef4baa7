import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';

import { ROOT } from '../stack';

/** Something for the developer to put right, told without a stack trace. */
export class Obstacle extends Error {}

const cleanups: (() => unknown)[] = [];
let isStopping = false;

/** Cleanups run last first, however the script ends. */
export function onStop(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function stopScript(exitCode: number, complaint?: unknown): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (complaint) console.error(complaint instanceof Obstacle ? complaint.message : complaint);
  while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(console.error);
  process.exit(exitCode);
}

export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => stopScript(128 + constants.signals[signal]));
  }
  main().then(stopScript, (error) => stopScript(1, error));
}

export async function exitOf(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? 1;
}

type ToolOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

/** Starts one of the project's own tools, which ends with this script at the latest. */
export function startTool(name: string, args: string[], options: ToolOptions = {}): ChildProcess {
  const child = spawn(path.join(ROOT, 'node_modules', '.bin', name), args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  onStop(() => child.kill() && exitOf(child));
  return child;
}

/** Runs a tool to its end, and shows what it printed only if it fails. */
export async function runQuietly(name: string, args: string[], options: ToolOptions = {}) {
  const child = startTool(name, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (data) => output.push(data));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new Obstacle(`${Buffer.concat(output)}\n${name} ${args[0]} failed.`);
}
