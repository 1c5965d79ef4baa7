import type { Font } from 'fontkit';

import { lettersOf, splitByFont, type Weight } from './fonts';
import { sathiya, sathiyaSign } from './sathiya';

type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  color: string;
  weight: Weight;
  align?: 'center' | 'right';
}

/** Something measured for a width, which can then be drawn anywhere. */
export type Block = (
  pdf: Pdf,
  width: number,
) => { height: number; draw(x: number, y: number): void };

// Vowel marks stand above and below the line, and need more room than Latin does.
const leadingOf = (text: string): number => (/[\u0900-\u0cff]/.test(text) ? 1.65 : 1.42);

// pdfkit takes an opened font, which its published types do not know yet.
const withFont = (pdf: Pdf, font: Font, size: number): Pdf =>
  pdf.font(font as unknown as Buffer, size);

const lettering = (pdf: Pdf, letters: string, { weight, size }: TextStyle) =>
  splitByFont(letters, weight).map((run) => ({
    width: withFont(pdf, run.font, size).widthOfString(run.text),
    draw(x: number, baseline: number) {
      withFont(pdf, run.font, size);
      pdf.text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
    },
  }));

const measure = (pdf: Pdf, line: string, style: TextStyle) =>
  line
    .split(sathiyaSign)
    .flatMap((piece) =>
      sathiyaSign.test(piece)
        ? sathiya(pdf, piece, style.size, style.color)
        : lettering(pdf, piece, style),
    );

const totalWidth = (runs: { width: number }[]): number =>
  runs.reduce((sum, run) => sum + run.width, 0);

function wrap(content: string, fits: (line: string) => boolean): string[] {
  if (fits(content)) return [content];
  const pieces = content.split(/(?<= )/).flatMap((word) => (fits(word) ? word : lettersOf(word)));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && !fits((line + piece).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

function drawLine(pdf: Pdf, line: string, style: TextStyle, x: number, y: number, width: number) {
  const runs = measure(pdf, line, style);
  const spare = width - totalWidth(runs);
  let left = x + (style.align ? spare / (style.align === 'center' ? 2 : 1) : 0);
  pdf.fillColor(style.color);
  for (const run of runs) {
    run.draw(left, y);
    left += run.width;
  }
}

export const text =
  (content: string, style: TextStyle): Block =>
  (pdf, width) => {
    const fits = (line: string) => totalWidth(measure(pdf, line, style)) <= width;
    const lines = wrap(content.replace(/\s+/g, ' '), fits);
    const leading = style.size * leadingOf(content);
    const baseline = leading / 2 + style.size * 0.35;
    return {
      height: lines.length * leading,
      draw: (x, y) =>
        lines.forEach((line, index) =>
          drawLine(pdf, line, style, x, y + index * leading + baseline, width),
        ),
    };
  };
