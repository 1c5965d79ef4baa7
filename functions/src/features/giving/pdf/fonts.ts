import type { Font } from 'fontkit';

import { type Script, splitByScript } from '@domain/core/scripts';

import { fontIn } from './openFont';

export type Weight = 'regular' | 'strong' | 'heading';

const regular = {
  latin: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  devanagari:
    require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  gujarati:
    require.resolve('@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf'),
  kannada:
    require.resolve('@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf'),
  tamil:
    require.resolve('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf'),
  emoji: require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};
const strong = {
  ...regular,
  latin: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  devanagari:
    require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
  gujarati:
    require.resolve('@expo-google-fonts/noto-sans-gujarati/600SemiBold/NotoSansGujarati_600SemiBold.ttf'),
  kannada:
    require.resolve('@expo-google-fonts/noto-sans-kannada/600SemiBold/NotoSansKannada_600SemiBold.ttf'),
  tamil:
    require.resolve('@expo-google-fonts/noto-sans-tamil/600SemiBold/NotoSansTamil_600SemiBold.ttf'),
};
const heading = {
  ...strong,
  latin: require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
};
const files: Record<Weight, Record<Script, string>> = { regular, strong, heading };

const unseen = /\p{Default_Ignorable_Code_Point}/gu;
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

export const lettersOf = (text: string): string[] =>
  Array.from(graphemes.segment(text), ({ segment }) => segment);

const canDraw = (file: string, text: string): boolean =>
  Array.from(text.replace(unseen, '')).every((character) =>
    fontIn(file).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );

export interface FontRun {
  font: Font;
  text: string;
}

/** pdfkit has no font fallback, so text is cut wherever another font has to take over. */
export function splitByFont(text: string, weight: Weight): FontRun[] {
  const runs: FontRun[] = [];
  for (const run of splitByScript(text)) {
    const own = files[weight][run.script];
    const candidates = [own, ...Object.values(weight === 'regular' ? regular : strong)];
    for (const piece of canDraw(own, run.text) ? [run.text] : lettersOf(run.text)) {
      const file = candidates.find((candidate) => canDraw(candidate, piece));
      const next = { font: fontIn(file ?? own), text: file ? piece : '?' };
      const last = runs.at(-1);
      if (last?.font === next.font) last.text += next.text;
      else runs.push(next);
    }
  }
  return runs;
}
