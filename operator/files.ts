import { readFile, stat } from 'node:fs/promises';

import { OperatorError } from './operatorError';

const MAX_MEGABYTES = 50;

export async function readTextFile(file: string): Promise<string> {
  const found = await stat(file).catch(() => null);
  if (!found || found.isDirectory()) throw new OperatorError(`${file}: there is no such file.`);
  if (found.size > MAX_MEGABYTES * 1e6) {
    throw new OperatorError(
      `${file}: it is over ${MAX_MEGABYTES} MB. Split it into smaller files.`,
    );
  }
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(
      `${file}: it is not UTF-8 text. Save it again as UTF-8 (in Excel, "CSV UTF-8").`,
    );
  }
}
