import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import timeLimit from 'p-timeout';

import { MINUTE } from '@domain/core/time';

import { codeOf, unreachable } from '../failures';
import type { Documents, SharedFile } from './types';

const folder = () => new Directory(Paths.cache, 'documents');

async function saveCopy({ name, content }: Omit<SharedFile, 'mimeType'>): Promise<File> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  if ('text' in content) {
    file.create({ overwrite: true });
    file.write(content.text);
    return file;
  }
  try {
    return await timeLimit(File.downloadFileAsync(content.url, file, { idempotent: true }), MINUTE);
  } catch {
    throw unreachable();
  }
}

export const documents: Documents = {
  async share(shared) {
    const file = await saveCopy(shared);
    await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
  },

  async printPdf(url) {
    const file = await saveCopy({ name: 'print.pdf', content: { url } });
    try {
      await printAsync({ uri: file.uri });
    } catch (error) {
      // iOS rejects when the user merely closes the print dialog.
      if (codeOf(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  forgetAll() {
    if (folder().exists) folder().delete();
  },
};
