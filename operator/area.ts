import type { Command } from 'commander';

import type { Context } from '../functions/src/core/context';
import type { Importer } from './imports';

/** The outside world, as the operator's commands receive it. */
export interface Outside {
  /** Only a command that touches data calls this, so the others need no project. */
  connect(): Promise<Context>;
  print(line: string): void;
}

/** What an area adds to the command line. Load server code inside an action, with `import()`. */
export interface Area {
  addCommands?(program: Command, outside: Outside): void;
  imports?: readonly Importer[];
}
