import type { Language } from '@domain/core/languages';
import { formatRupees } from '@domain/money/amount';
import { financialYearSpan } from '@domain/money/financialYear';
import { maskPan } from '@domain/money/pan';
import { groupRows, sumPaise } from '@domain/money/tally';
import type { Receipt } from '@domain/receipts/receipt';
import type { Statement } from '@domain/receipts/statement';

import { columns, gap, panel, rule, stack } from './blocks';
import { colors, letterhead, renderPdf, type } from './stationery';
import { type Block, text, type TextStyle } from './typesetting';
import { formatDay, inBoth, onOneLine, type Phrase } from './words';

const cell: TextStyle = { ...type.body, size: 10 };
const strongRight: TextStyle = { ...type.strong, size: 10.5, align: 'right' };

const tableColumns: {
  title: Phrase;
  share: number;
  align?: 'right';
  of(receipt: Receipt): string;
}[] = [
  { title: 'date', share: 4, of: (receipt) => formatDay(receipt.paidAt) },
  { title: 'number', share: 5, of: (receipt) => receipt.number },
  { title: 'towards', share: 10, of: (receipt) => receipt.categoryName },
  { title: 'amount', share: 4, align: 'right', of: (receipt) => formatRupees(receipt.amountPaise) },
];

const tableRow = (cellOf: (column: (typeof tableColumns)[number]) => Block): Block =>
  stack(
    panel(
      columns(...tableColumns.map((column): [number, Block] => [column.share, cellOf(column)])),
      {
        padding: [12, 4],
      },
    ),
    rule(colors.line),
  );

const label = (phrase: Phrase, language: Language, align?: 'right'): Block =>
  stack(...inBoth(phrase, language).map((line) => text(line, { ...type.small, align })));

/** One block a receipt, so that a heading stays with the first and the subtotal with the last. */
function trustTable(receipts: Receipt[], language: Language, above: Block): Block[] {
  const heading = ({ placeName, placeAddress, reg80GText }: Receipt) =>
    stack(
      above,
      panel(
        stack(
          text(placeName, type.strong),
          text(placeAddress, type.small),
          reg80GText !== null && text(reg80GText, { ...type.small, color: colors.good }),
        ),
        { fill: colors.page, padding: [12, 8] },
      ),
      tableRow(({ title, align }) => label(title, language, align)),
    );
  const subtotal = columns(
    [3, text(onOneLine('subtotal', language), { ...strongRight, align: undefined })],
    [1, text(formatRupees(sumPaise(receipts)), strongRight)],
  );
  return receipts.map((receipt, index) =>
    stack(
      index === 0 && heading(receipts.at(-1) ?? receipt),
      tableRow(({ of, align }) => text(of(receipt), { ...cell, align })),
      index === receipts.length - 1 && panel(subtotal, { padding: [12, 6] }),
    ),
  );
}

function section(title: Phrase, receipts: Receipt[], language: Language): Block[] {
  const heading = stack(gap(14), text(onOneLine(title, language), type.heading), gap(6));
  return [...groupRows(receipts, ({ placeId }) => placeId).values()].flatMap((ofTrust, index) =>
    trustTable(ofTrust, language, index === 0 ? heading : gap(8)),
  );
}

export function renderStatement(
  { donor, receipts }: Statement,
  financialYear: string,
  language: Language,
): Promise<Buffer> {
  const { from, until } = financialYearSpan(financialYear);
  const [title, ...translatedTitle] = inBoth('statement', language);
  const under80G = receipts.filter(({ is80G }) => is80G);
  const others = receipts.filter(({ is80G }) => !is80G);
  const total = (phrase: Phrase, counted: Receipt[]): [number, Block] => [
    1,
    stack(
      label(phrase, language),
      text(formatRupees(sumPaise(counted)), { ...type.heading, size: 19 }),
    ),
  ];
  const who = stack(
    text(onOneLine('donor', language), type.small),
    text(donor.name, type.strong),
    donor.address !== null && text(donor.address, cell),
  );
  const pan = donor.pan
    ? stack(text(onOneLine('pan', language), type.small), text(maskPan(donor.pan), type.strong))
    : gap(0);

  return renderPdf(`${title} ${financialYear}`, [
    letterhead(
      `${title} ${financialYear}`,
      [...translatedTitle, `${formatDay(from)} – ${formatDay(until - 1)}`].join(' · '),
    ),
    panel(columns([2.08, who], [1, pan]), { padding: [16, 14] }),
    panel(
      columns(total('total', receipts), total('gifts80G', under80G), total('otherGifts', others)),
      {
        fill: colors.tint,
        padding: [16, 12],
      },
    ),
    stack(gap(8), ...inBoth('deduction', language).map((note) => text(note, type.small))),
    ...section('gifts80G', under80G, language),
    ...section('otherGifts', others, language),
  ]);
}
