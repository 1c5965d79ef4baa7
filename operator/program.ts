import { Command, CommanderError } from 'commander';

import { Refusal } from '@domain/core/refusal';

import type { Context } from '../functions/src/core/context';
import type { Outside } from './area';
import { adsArea } from './commands/ads';
import { calendarArea } from './commands/calendar';
import { jinvaniArea } from './commands/jinvani';
import { mediaArea } from './commands/media';
import { moneyArea } from './commands/money';
import { supportArea } from './commands/support';
import { trustsArea } from './commands/trusts';
import { addImportCommand } from './imports';
import { OperatorError } from './operatorError';
import { wordRefusal } from './refusalWords';

const areas = [trustsArea, moneyArea, calendarArea, jinvaniArea, mediaArea, adsArea, supportArea];

export interface Terminal {
  connect(projectId: string | undefined): Promise<Context>;
  print(line: string): void;
  printError(line: string): void;
}

/** Runs one command line, and gives its exit code. */
export async function runOperator(args: readonly string[], terminal: Terminal): Promise<number> {
  const program = new Command('operator')
    .description("Parvadeep's back office.")
    .option('--project <id>', 'the Firebase project, for commands that touch data')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => terminal.print(text.trimEnd()),
      writeErr: (text) => terminal.printError(text.trimEnd()),
    });

  let connection: Promise<Context> | undefined;
  const outside: Outside = {
    connect: () => (connection ??= terminal.connect(program.opts().project)),
    print: terminal.print,
  };
  for (const area of areas) area.addCommands?.(program, outside);
  const importers = areas.flatMap((area) => area.imports ?? []);
  addImportCommand(program, outside, importers);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (error instanceof OperatorError) terminal.printError(error.message);
    else if (error instanceof Refusal) terminal.printError(await wordRefusal(error));
    else throw error;
    return 1;
  }
}

export async function runInThisProcess(connect: Terminal['connect']): Promise<void> {
  // A reader such as `head` may stop before the output does.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  const terminal = { connect, print: console.log, printError: console.error };
  process.exitCode = await runOperator(process.argv.slice(2), terminal);
}
