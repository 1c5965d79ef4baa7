import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { lampShapes } from '@domain/look/lamp';
import { schemes } from '@domain/look/palettes';

import { columns, gap, rule, stack } from './blocks';
import { type Block, text, type TextStyle } from './typesetting';

export const colors = schemes.light;

export const type = {
  heading: { size: 15, weight: 'heading', color: colors.brand },
  strong: { size: 11.5, weight: 'strong', color: colors.ink },
  body: { size: 11.5, weight: 'regular', color: colors.ink },
  small: { size: 9, weight: 'regular', color: colors.inkSoft },
} satisfies Record<string, TextStyle>;

const MARGIN = 40;
const FOOTER = 14;
const LAMP = 64;

function drawLamp(pdf: PDFKit.PDFDocument, x: number, y: number): void {
  pdf.save().translate(x, y);
  pdf.scale(LAMP / 100);
  for (const { d, fill } of lampShapes) pdf.path(d).fill(fill);
  pdf.restore();
}

/** The maroon band with the lamp. */
export const letterhead =
  (title: string, subtitle: string): Block =>
  (pdf, width) => {
    const padding = 20;
    const words = stack(
      text(title, { size: title.length > 36 ? 16 : 19, weight: 'heading', color: colors.onHero }),
      text(subtitle, { size: 10, weight: 'regular', color: colors.onHero }),
    )(pdf, width - LAMP - 3 * padding);
    const height = Math.max(words.height, LAMP) + 2 * padding;
    return {
      height,
      draw(x, y) {
        const gradient = pdf.linearGradient(x, y, x + width, y + height);
        gradient.stop(0, colors.heroFrom).stop(1, colors.heroTo);
        pdf.roundedRect(x, y, width, height, 20).fill(gradient);
        drawLamp(pdf, x + padding, y + (height - LAMP) / 2);
        words.draw(x + LAMP + 2 * padding, y + (height - words.height) / 2);
      },
    };
  };

const roomOn = (pdf: PDFKit.PDFDocument): number => pdf.page.height - 2 * MARGIN - FOOTER;

/** Shrinks its content as far as it takes to fit one page. */
export const onOnePage =
  (content: Block): Block =>
  (pdf, width) => {
    for (let scale = 1; ; scale *= 0.95) {
      const { height, draw } = content(pdf, width / scale);
      if (height * scale > roomOn(pdf)) continue;
      return {
        height: height * scale,
        draw(x, y) {
          pdf.save().translate(x, y).scale(scale);
          draw(0, 0);
          pdf.restore();
        },
      };
    }
  };

const footer = (title: string, pageLabel: string): Block =>
  stack(
    rule(colors.line),
    gap(6),
    columns(
      [5, text(`Parvadeep · ${title}`, type.small)],
      [1, text(pageLabel, { ...type.small, align: 'right' })],
    ),
  );

/** Flows the blocks down A4 pages. No block is split between two. */
export function renderPdf(title: string, blocks: Block[]): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: '',
    pdfVersion: '1.5',
    info: { Title: title, Creator: 'Parvadeep' },
  });
  const width = pdf.page.width - 2 * MARGIN;
  const drawFooter = (pageLabel: string) =>
    footer(title, pageLabel)(pdf, width).draw(MARGIN, pdf.page.height - MARGIN - FOOTER / 2);

  let page = 1;
  let used = 0;
  for (const block of blocks) {
    const { height, draw } = block(pdf, width);
    if (used + height > roomOn(pdf)) {
      drawFooter(String(page++));
      pdf.addPage();
      used = 0;
    }
    draw(MARGIN, MARGIN + used);
    used += height;
  }
  drawFooter(page > 1 ? String(page) : '');
  pdf.end();
  return buffer(pdf);
}
