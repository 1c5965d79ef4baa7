import { formatRupees } from '@domain/money/amount';
import { amountInWords } from '@domain/money/amountInWords';
import { modeNames } from '@domain/payments/payment';
import type { Receipt } from '@domain/receipts/receipt';

import { columns, gap, type OptionalBlock, panel, present, rule, stack } from './blocks';
import { colors, letterhead, onOnePage, renderPdf, type } from './stationery';
import { type Block, text } from './typesetting';
import { formatDay, formatMinute, inBoth, onOneLine, paperLanguages, type Phrase } from './words';

const centered = { align: 'center' } as const;

/** A ruled line of the fields that have a value, or nothing if none has. */
function row(...fields: OptionalBlock[]): OptionalBlock {
  const cells = present(fields).map((field): [number, Block] => [1, field]);
  return (
    cells.length > 0 && stack(panel(columns(...cells), { padding: [16, 7] }), rule(colors.line))
  );
}

function particulars(receipt: Receipt): OptionalBlock[] {
  const { language } = receipt;
  // A refund has returned the share to its pledge, so what was left then is no longer true.
  const pledge = receipt.status === 'void' ? null : receipt.pledge;
  const field = (label: Phrase, value: string | null, style: 'strong' | 'body' = 'strong') =>
    value !== null && stack(text(onOneLine(label, language), type.small), text(value, type[style]));
  return [
    row(field('number', receipt.number), field('date', formatMinute(receipt.paidAt))),
    row(
      field('receivedFrom', receipt.donorName ?? onOneLine('anonymous', language)),
      field('pan', receipt.panMasked),
    ),
    row(
      field('towards', receipt.categoryName),
      pledge && field('outstanding', formatRupees(pledge.outstandingPaise)),
    ),
    pledge !== null &&
      pledge.excessPaise > 0 &&
      row(
        field('toPledge', formatRupees(pledge.paidPaise)),
        field('excess', formatRupees(pledge.excessPaise)),
      ),
    row(field('paidBy', modeNames[receipt.mode]), field('reference', receipt.bankReference)),
    row(field('remark', receipt.remark, 'body')),
  ];
}

const amountPanel = ({ amountPaise, language }: Receipt): Block =>
  panel(
    stack(
      text(formatRupees(amountPaise), { ...type.heading, ...centered, size: 34 }),
      ...paperLanguages(language).map((each) =>
        text(amountInWords(amountPaise, each), { ...type.body, ...centered }),
      ),
      gap(4),
    ),
    { fill: colors.page, padding: [16, 12] },
  );

const voidNotice = (voidedAt: number, { language }: Receipt): Block =>
  panel(
    stack(
      text(onOneLine('void', language), {
        ...type.heading,
        ...centered,
        size: 22,
        color: colors.bad,
      }),
      text(`${onOneLine('refundedOn', language)} · ${formatDay(voidedAt)}`, {
        ...type.body,
        ...centered,
        color: colors.bad,
      }),
    ),
    { fill: colors.badTint, padding: [16, 12] },
  );

const taxPanel = ({ reg80GText, language }: Receipt): Block =>
  panel(
    stack(
      text(onOneLine('section80G', language), { ...type.strong, color: colors.good }),
      reg80GText !== null && text(reg80GText, { ...type.body, size: 10.5 }),
      gap(4),
      ...inBoth('deduction', language).map((note) => text(note, type.small)),
    ),
    { fill: colors.goodTint, padding: [16, 12] },
  );

const closing = ({ language }: Receipt): Block =>
  stack(
    gap(14),
    text(onOneLine('thanks', language), { ...type.heading, ...centered, size: 12 }),
    ...inBoth('unsigned', language).map((note) => text(note, { ...type.small, ...centered })),
  );

export function renderReceipt(receipt: Receipt): Promise<Buffer> {
  const title = onOneLine(receipt.pledge ? 'pledgeReceipt' : 'donationReceipt', receipt.language);
  const stands = receipt.status === 'issued';
  const page = stack(
    letterhead(receipt.placeName, receipt.placeAddress),
    panel(text(title, { ...type.heading, ...centered }), { padding: [0, 12] }),
    receipt.voidedAt !== null && stack(voidNotice(receipt.voidedAt, receipt), gap(10)),
    stack(amountPanel(receipt), gap(6)),
    ...particulars(receipt),
    stands && receipt.is80G && stack(gap(14), taxPanel(receipt)),
    stands && closing(receipt),
  );
  return renderPdf(`Receipt ${receipt.number}${stands ? '' : ' (void)'}`, [onOnePage(page)]);
}
