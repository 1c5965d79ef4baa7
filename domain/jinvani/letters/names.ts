import type { Script } from '../../core/scripts';
import type { TextLabel } from '../text';
import { convertScript } from './convert';

export const titleIn = (text: TextLabel, script: Script): string =>
  script === 'latin' ? text.titleLatin : convertScript(text.title, script);

export const authorIn = (text: TextLabel, script: Script): string | null =>
  script === 'latin' || !text.authorNative ? text.author : convertScript(text.authorNative, script);

const firstSyllable = /^(?:.[्્್])*.\p{M}*/u;

/** For a reader of Latin letters it stays in the text's own script. */
export const initialIn = (text: TextLabel, script: Script): string =>
  firstSyllable.exec(script === 'latin' ? text.title : titleIn(text, script))?.[0] ?? '';
