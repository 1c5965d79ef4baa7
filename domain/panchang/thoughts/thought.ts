import { z } from 'zod';
import { defineCollection, idSchema } from '../../core/collections';
import { type Language, inLanguage, translatedSchema } from '../../core/languages';
import { type CivilDay, cyclic, toIsoDate } from '../civilDay';
import { renderings } from './renderings';
import { works } from './works';

/** The operator's thought for a date, which is also its id. */
export const thoughtSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  text: translatedSchema,
  attribution: z.string().min(1),
});
export type Thought = z.infer<typeof thoughtSchema>;

export const thoughts = defineCollection('thoughts', thoughtSchema);

/** The operator's thought for the day if there is one, and otherwise the app's own, in rotation. */
export function thoughtOf(
  day: CivilDay,
  published: readonly Thought[],
  language: Language,
): { text: string; attribution: string } {
  const date = toIsoDate(day);
  const row = published.find((thought) => thought.date === date);
  if (row) return { text: inLanguage(row.text, language), attribution: row.attribution };
  const [work, verse, text] = renderings[cyclic(day, renderings.length)] ?? renderings[0];
  return { text: text[language], attribution: `${works[work][language]} ${verse}`.trim() };
}
