import type { ChildProcess } from 'node:child_process';
import { cpSync, existsSync, rmSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT, type Stack } from '../stack';
import { runQuietly, startTool } from './lifecycle';

const WEB_EXPORT = path.join(ROOT, '.cache', 'web');

export const expoEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
};

/** Metro, which serves both the browser and a development build on a phone. */
export const startMetro = ({ ports }: Stack): ChildProcess =>
  startTool('expo', ['start', 'dev', '--dev-client', '--localhost', '--port', String(ports.app)], {
    // Otherwise `localhost` may mean only ::1, which `adb reverse` does not reach.
    env: { ...expoEnv, NODE_OPTIONS: '--dns-result-order=ipv4first' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

/** Exports the dev entry for the web. The last export is served until this one is whole. */
export async function exportApp(): Promise<void> {
  const draft = path.join(ROOT, 'dev', 'dist');
  const args = ['export', '--platform', 'web', '--output-dir', draft, 'dev'];
  await runQuietly('expo', args, { env: expoEnv });
  rmSync(WEB_EXPORT, { recursive: true, force: true });
  cpSync(draft, WEB_EXPORT, { recursive: true });
  rmSync(draft, { recursive: true });
}

export const serveExport: RequestListener = (request, response) => {
  if (existsSync(WEB_EXPORT))
    sirv(WEB_EXPORT, { dev: true, etag: true, single: true })(request, response);
  else response.writeHead(503).end('Run `npm run dev -- --export-only` first.');
};
