import path from 'node:path';

import { REGION } from '@domain/core/calls';

import { portsAt, PROJECT_ID } from './ports';

export const HOST = '127.0.0.1';

// The functions' bundle lies elsewhere than this file, so its processes are told the root.
export const ROOT = process.env.PARVADEEP_ROOT ?? path.resolve(__dirname, '..');

/** The addresses and the scratch folder of one set of emulators and servers. */
export function stackAt(offset: number) {
  const main = portsAt(offset);
  const ports = {
    ...main,
    files: main.functions + 1,
    hub: main.functions + 2,
    logging: main.functions + 3,
    websocket: main.functions + 4,
    eventarc: main.functions + 5,
    tasks: main.functions + 6,
  };
  return {
    ports,
    folder: path.join(ROOT, '.cache', `stack-${offset}`),
    appUrl: `http://localhost:${ports.app}`,
    filesUrl: `http://${HOST}:${ports.files}`,
    functionsUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`,
    /** Points a process at this stack, and keeps it from looking for Google's servers. */
    env: {
      PARVADEEP_ROOT: ROOT,
      PARVADEEP_PORT_OFFSET: String(offset),
      FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
      METADATA_SERVER_DETECTION: 'none',
    },
  };
}

export type Stack = ReturnType<typeof stackAt>;

export const portOffset = (): number => Number(process.env.PARVADEEP_PORT_OFFSET ?? 0);

export const currentStack = (): Stack => stackAt(portOffset());
