import { execFile } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from '../../dev/stack';
import type { Context } from '../../functions/src/core/context';
import { runOperator } from '../../operator/program';

/** Runs an operator's command in this process. With a null context, it must not connect. */
export async function operate(context: Context | null, ...args: string[]) {
  const output: string[] = [];
  const errors: string[] = [];
  const exitCode = await runOperator(args, {
    connect: async () => context ?? Promise.reject(new Error('The command tried to connect.')),
    print: (line) => output.push(line),
    printError: (line) => errors.push(line),
  });
  return { exitCode, output: output.join('\n'), errors: errors.join('\n') };
}

/** Runs `npm run dev:operator` against the running stack, and gives what it printed. */
export async function devOperator(...args: string[]): Promise<string> {
  const command = ['--import', 'tsx', 'dev/operator.ts', ...args];
  return (await promisify(execFile)(process.execPath, command, { cwd: ROOT })).stdout;
}

export function tempFile(name: string, content: string | Uint8Array): string {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'parvadeep-file-')), name);
  writeFileSync(file, content);
  return file;
}
