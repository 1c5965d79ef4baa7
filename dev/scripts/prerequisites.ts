import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { Obstacle } from './lifecycle';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(program: string): string | undefined {
  const folders = String(process.env.PATH).split(path.delimiter);
  return folders.map((folder) => path.join(folder, program)).find((file) => existsSync(file));
}

export function requireEmulatorTools(): void {
  // macOS has a `java` that only offers to install Java, so it must be run to be believed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Obstacle('Java is missing: the Firestore emulator needs a JDK on the PATH.');
  }
  if (!findOnPath('firebase')) {
    throw new Obstacle('The Firebase CLI is missing: run `npm install -g firebase-tools`.');
  }
}

export function requireChromium(): string {
  const found = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (found && existsSync(found)) return found;
  throw new Obstacle('Chromium is missing: put it on the PATH, or name it in CHROMIUM_PATH.');
}

export const isListening = (port: number): Promise<boolean> =>
  new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    socket.once('connect', () => resolve(Boolean(socket.destroy())));
    socket.once('error', () => resolve(false));
  });

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new Obstacle(`Port ${port} (${name}) is busy: free it, or set PARVADEEP_PORT_OFFSET.`);
    }
  }
}
