import { readdirSync } from 'node:fs';
import path from 'node:path';

import { currentStack, ROOT } from '../stack';

interface Expression {
  sourcePosition: { line: number; column: number; endOffset: number };
  values?: { value: { undefined?: object } }[];
  children?: Expression[];
}

/** The project in which a file of tests/rules keeps its data and its rule coverage. */
export const rulesProjectOf = (testFile: string): string =>
  `demo-rules-${path.basename(testFile, '.test.ts').toLowerCase().replace(/\W/g, '-')}`;

const withParts = (expression: Expression): Expression[] => [
  expression,
  ...(expression.children ?? []).flatMap(withParts),
];

async function expressionsOf(testFile: string): Promise<Expression[]> {
  const emulator = `http://${currentStack().env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  const response = await fetch(`${emulator}/projects/${rulesProjectOf(testFile)}:ruleCoverage`);
  const { report }: { report: Expression[] } = await response.json();
  return report.flatMap(withParts);
}

/** Where firestore.rules has an expression to which no rule test gave a value. */
export async function unreachedRules(): Promise<string[]> {
  const reports = await Promise.all(
    readdirSync(path.join(ROOT, 'tests', 'rules')).map(expressionsOf),
  );
  const isReached = new Map<string, boolean>();
  for (const { sourcePosition, values = [] } of reports.flat()) {
    const { line, column, endOffset } = sourcePosition;
    const place = `firestore.rules:${line}:${column} (to offset ${endOffset})`;
    isReached.set(place, isReached.get(place) || values.some(({ value }) => !value.undefined));
  }
  return [...isReached.keys()].filter((place) => !isReached.get(place));
}
