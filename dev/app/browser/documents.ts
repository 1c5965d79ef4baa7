import type { Documents, SharedFile } from '@/services/device/types';
import { unreachable } from '@/services/failures';

async function bytesOf({ content, mimeType }: SharedFile): Promise<Blob> {
  if ('text' in content) return new Blob([content.text], { type: mimeType });
  const response = await fetch(content.url).catch(() => undefined);
  if (!response?.ok) throw unreachable();
  return response.blob();
}

/** Sharing downloads the file, and printing opens it in the browser's own viewer. */
export const documents: Documents = {
  async share(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await bytesOf(file));
    link.download = file.name;
    link.click();
  },
  printPdf: async (url) => void window.open(url, '_blank'),
  forgetAll: () => undefined,
};
