import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { parsePlainText } from '@domain/jinvani/files/plainText';
import { BadTextFile, parseJsonText } from '@domain/jinvani/files/textForm';
import type { SacredText } from '@domain/jinvani/text';

import { readTextFile } from '../files';
import { OperatorError } from '../operatorError';

export interface TextFile {
  file: string;
  text: SacredText;
}

async function filesAt(given: string): Promise<string[]> {
  const isFolder = (await stat(given).catch(() => null))?.isDirectory();
  if (!isFolder) return [given];
  const files = (await readdir(given, { recursive: true }))
    .filter((name) => /^(?!\.|readme\.).*\.(json|txt)$/i.test(path.basename(name)))
    .sort();
  if (files.length === 0) throw new OperatorError(`${given}: it holds no .json or .txt file.`);
  return files.map((name) => path.join(given, name));
}

/** Reads a file or a whole folder, and names every bad file at once. */
export async function readTexts(given: string): Promise<TextFile[]> {
  const read: TextFile[] = [];
  const problems: string[] = [];
  for (const file of await filesAt(given)) {
    const parse = /\.json$/i.test(file) ? parseJsonText : parsePlainText;
    try {
      read.push({ file, text: parse(await readTextFile(file)) });
    } catch (error) {
      if (error instanceof BadTextFile) problems.push(`${file}: ${error.message}.`);
      else if (error instanceof OperatorError) problems.push(error.message);
      else throw error;
    }
  }
  if (problems.length > 0)
    throw new OperatorError([...problems, 'Nothing was written.'].join('\n'));
  return read;
}

export function distinctTexts(read: readonly TextFile[]): SacredText[] {
  const files = new Map<string, string>();
  for (const { file, text } of read) {
    const other = files.get(text.id);
    if (other) {
      throw new OperatorError(
        `${file}: its id "${text.id}" is also that of ${other}. Give each its own.`,
      );
    }
    files.set(text.id, file);
  }
  return read.map(({ text }) => text);
}
