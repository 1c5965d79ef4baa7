import type { Block } from './typesetting';

export type OptionalBlock = Block | false | null | '';

export const present = (blocks: OptionalBlock[]): Block[] =>
  blocks.filter((block) => typeof block === 'function');

export const gap =
  (height: number): Block =>
  () => ({ height, draw() {} });

export const rule =
  (color: string): Block =>
  (pdf, width) => ({ height: 0.6, draw: (x, y) => pdf.rect(x, y, width, 0.6).fill(color) });

export const stack =
  (...blocks: OptionalBlock[]): Block =>
  (pdf, width) => {
    const parts = present(blocks).map((block) => block(pdf, width));
    return {
      height: parts.reduce((sum, part) => sum + part.height, 0),
      draw(x, y) {
        for (const part of parts) {
          part.draw(x, y);
          y += part.height;
        }
      },
    };
  };

const GUTTER = 12;

/** Blocks side by side, each with its share of the width. */
export const columns =
  (...cells: [share: number, block: Block][]): Block =>
  (pdf, width) => {
    const shares = cells.reduce((sum, [share]) => sum + share, 0);
    const unit = (width - GUTTER * (cells.length - 1)) / shares;
    const parts = cells.map(([share, block]) => ({ ...block(pdf, share * unit), share }));
    return {
      height: Math.max(...parts.map((part) => part.height)),
      draw(x, y) {
        for (const part of parts) {
          part.draw(x, y);
          x += part.share * unit + GUTTER;
        }
      },
    };
  };

export const panel =
  (content: Block, look: { fill?: string; padding: [across: number, down: number] }): Block =>
  (pdf, width) => {
    const [across, down] = look.padding;
    const inner = content(pdf, width - 2 * across);
    const height = inner.height + 2 * down;
    return {
      height,
      draw(x, y) {
        if (look.fill) pdf.roundedRect(x, y, width, height, Math.min(14, down + 2)).fill(look.fill);
        inner.draw(x + across, y + down);
      },
    };
  };
