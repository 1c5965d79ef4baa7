import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

const WORDS_REMEMBERED = 1000;

/** Shaping is most of a page's time and garbage, and most of its words are on every receipt. */
function rememberShapes(font: Font): Font {
  const shape = font.layout.bind(font);
  const shaped = new Map<unknown, ReturnType<typeof shape>>();
  font.layout = (word) => {
    if (shaped.size >= WORDS_REMEMBERED) shaped.clear();
    const run = shaped.get(word) ?? shape(word);
    shaped.set(word, run);
    // pdfkit scales the positions in place.
    return Object.create(run, { positions: { value: run.positions.map((at) => ({ ...at })) } });
  };
  return font;
}

const opened = new Map<string, Font>();

export function fontIn(file: string): Font {
  const font = opened.get(file) ?? rememberShapes(create(readFileSync(file)) as Font);
  opened.set(file, font);
  return font;
}
