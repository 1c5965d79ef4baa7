import { spawn } from 'node:child_process';
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../ports';
import { HOST, ROOT, type Stack } from '../stack';
import { exitOf, Obstacle, onStop, stopScript } from './lifecycle';

const READY = 'emulators-are-ready';
// The CLI stops the emulators when its script ends, and this one ends when our pipe closes.
const UNTIL_PIPE_CLOSES = `node -e "console.log('${READY}'); process.stdin.resume()"`;

function configFor({ ports, folder }: Stack) {
  const at = (port: number) => ({ host: HOST, port });
  return {
    firestore: { rules: path.join(ROOT, 'firestore.rules') },
    functions: { source: path.relative(folder, path.join(ROOT, 'dev', 'functions')) },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.websocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      // Each test file keeps its data in a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Starts Auth, Firestore and Functions, empty. `print` gets what the functions log. */
export function startEmulators(stack: Stack, print: (line: string) => void): Promise<void> {
  rmSync(stack.folder, { recursive: true, force: true });
  mkdirSync(stack.folder, { recursive: true });
  writeFileSync(path.join(stack.folder, 'firebase.json'), JSON.stringify(configFor(stack)));
  // The CLI finds its hub by a file in the temp folder, which two stacks must not share.
  const temp = mkdtempSync(path.join(tmpdir(), 'parvadeep-'));

  const only = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const cli = spawn('firebase', ['emulators:exec', ...only, UNTIL_PIPE_CLOSES], {
    cwd: stack.folder,
    // Out of Ctrl-C's reach: a second signal makes the CLI quit and leave Java running.
    detached: true,
    env: {
      JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC',
      // Without a cap, each simultaneous call gets a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      ...process.env,
      ...stack.env,
      TMPDIR: temp,
    },
  });
  onStop(async () => {
    cli.stdin.destroy();
    await exitOf(cli);
    rmSync(temp, { recursive: true, force: true });
  });

  const log = path.join(stack.folder, 'emulators.log');
  const fail = (what: string) =>
    stopScript(1, new Obstacle(`${what}: see ${path.relative(ROOT, log)}.`));
  cli.once('exit', () => fail('The emulators stopped'));

  return new Promise((resolve) => {
    let isReady = false;
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (line) => {
        appendFileSync(log, `${line}\n`);
        const isLoadFailure = line.includes('Failed to load function definition');
        if (isLoadFailure && !isReady) void fail('The functions did not load');
        else if (isLoadFailure || line.startsWith('>')) print(line);
        isReady ||= line === READY;
        if (isReady) resolve();
      });
    }
  });
}
