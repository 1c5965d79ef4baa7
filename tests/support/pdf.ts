import { execFileSync } from 'node:child_process';

/** Indic text comes out in visual order, so assert on Latin text and amounts. */
export const textOfPdf = (pdf: Uint8Array): string =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString();
