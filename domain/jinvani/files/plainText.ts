import { toLatinDigits } from '../../core/digits';
import type { SacredText } from '../text';
import { readChoice } from './choices';
import { readHeaderLine } from './headerLines';
import { BadTextFile, textFromForm, tidyLine } from './textForm';

const PREAMBLE_LINES = 4;

interface Line {
  number: number;
  text: string;
}

interface TypedVerse {
  lines: string[];
  meaning: Record<string, string> | null;
  typedNumber: { value: number; line: Line } | null;
  /** A number at a line's end closes its verse, even if no blank line follows. */
  closed: boolean;
}

interface TypedSection {
  heading: Line | null;
  verses: TypedVerse[];
}

const problemAt = (line: Line, cause: string) => new BadTextFile(`line ${line.number}: ${cause}`);

const digits = '([0-9०-९૦-૯೦-೯௦-௯]{1,5})';
const numberAtEnd = new RegExp(
  `(?:(॥|[।|]{1,2}) ?${digits} ?(?:॥|[।|]{1,2})?|[([]${digits}[)\\]]| ${digits}\\.?)$`,
);
const numberAtStart = new RegExp(`^[([]?${digits}(?:[.)\\]] ?|$)`);
const meaningLine = /^meaning\b[ (]*(?:in )?([a-z]*)[ )]*[:：ः](.*)$/i;

function readHeader(lines: Line[]): { fields: Record<string, unknown>; body: Line[] } {
  const fields: Record<string, unknown> = {};
  for (const [index, line] of lines.entries()) {
    if (/^[-=_]*$/.test(line.text)) continue;
    const header = readHeaderLine(line.text);
    if (header) {
      if (header.field in fields) throw problemAt(line, `"${header.field}" is given twice`);
      fields[header.field] = header.value;
    } else if (Object.keys(fields).length === 0) {
      // A typist often puts an invocation or a heading first.
      if (index < PREAMBLE_LINES) continue;
      break;
    } else if (lines[index - 1]?.text && /^[a-z ]+:/i.test(line.text)) {
      throw problemAt(line, `"${line.text.split(':')[0]}" is not a known header`);
    } else {
      return { fields, body: lines.slice(index) };
    }
  }
  const hasHeader = Object.keys(fields).length > 0;
  throw new BadTextFile(
    hasHeader ? 'it holds no verse' : 'it must begin with header lines, such as "Title: …"',
  );
}

function addLine(verse: TypedVerse, line: Line): void {
  const atEnd = numberAtEnd.exec(line.text);
  const typed = atEnd?.slice(2).find(Boolean) ?? numberAtStart.exec(line.text)?.[1];
  if (typed) verse.typedNumber = { value: Number(toLatinDigits(typed)), line };
  verse.closed = atEnd !== null && (atEnd.index > 0 || verse.lines.length > 0);
  verse.lines.push(
    line.text.replace(numberAtEnd, atEnd?.[1] ? '॥' : '').replace(numberAtStart, ''),
  );
}

function readBody(lines: Line[]): TypedSection[] {
  let section: TypedSection = { heading: null, verses: [] };
  const sections = [section];
  let meaningLanguage: string | null = null;
  for (const line of lines) {
    let verse = section.verses[section.verses.length - 1];
    const [isMeaning, language = '', meaning = ''] = meaningLine.exec(line.text) ?? [];
    if (!line.text || line.text.startsWith('#')) {
      meaningLanguage = null;
      if (verse) verse.closed = true;
      if (line.text) sections.push((section = { heading: line, verses: [] }));
    } else if (isMeaning) {
      if (!verse) throw problemAt(line, 'a meaning must follow its verse');
      if (!language) throw problemAt(line, 'name its language, as in "Meaning (Hindi): …"');
      meaningLanguage = readChoice(language);
      verse.meaning = { ...verse.meaning, [meaningLanguage]: meaning };
    } else if (meaningLanguage && verse?.meaning) {
      if (line.text.includes('॥')) throw problemAt(line, 'leave a blank line after a meaning');
      verse.meaning[meaningLanguage] += ` ${line.text}`;
    } else {
      if (!verse || verse.closed || numberAtStart.test(line.text)) {
        section.verses.push(
          (verse = { lines: [], meaning: null, typedNumber: null, closed: false }),
        );
      }
      addLine(verse, line);
    }
  }
  const empty = sections.find(({ heading, verses }) => heading && verses.length === 0);
  if (empty?.heading) throw problemAt(empty.heading, 'this section holds no verse');
  return sections.filter(({ verses }) => verses.length > 0);
}

/**
 * The reader numbers verses by counting them, so a typed number that differs from the count shows
 * a verse left out, typed twice, or cut in two by a stray blank line.
 */
function numberingOf(sections: TypedSection[]): SacredText['numbering'] {
  const restarts = sections.slice(1).some(({ verses }) => verses[0]?.typedNumber?.value === 1);
  let count = 0;
  for (const { verses } of sections) {
    if (restarts) count = 0;
    for (const { typedNumber } of verses) {
      count += 1;
      if (!typedNumber || typedNumber.value === count) continue;
      throw problemAt(
        typedNumber.line,
        `this verse is numbered ${typedNumber.value} but comes as verse ${count}. ` +
          'Look above it for a missing verse or a stray blank line; a refrain belongs in verse 1',
      );
    }
  }
  return restarts ? 'bySection' : 'continuous';
}

/** Reads a text as a volunteer types it: header lines, then verses with blank lines between. */
export function parsePlainText(file: string): SacredText {
  const lines = file
    .split(/\r\n|[\r\n]/)
    .map((text, index) => ({ number: index + 1, text: tidyLine(text) }));
  const { fields, body } = readHeader(lines);
  const sections = readBody(body);
  return textFromForm({
    ...fields,
    numbering: numberingOf(sections),
    sections: sections.map(({ heading, verses }) => ({
      title: heading?.text.replace(/^#+/, '') || null,
      verses: verses.map(({ lines, meaning }) => ({ text: lines.join('\n'), meaning })),
    })),
  });
}
