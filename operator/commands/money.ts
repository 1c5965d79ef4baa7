import { idSchema } from '@domain/core/collections';
import { formatRupees } from '@domain/money/amount';
import { type Payment, payments } from '@domain/payments/payment';

import type { Context } from '../../functions/src/core/context';
import { getRow } from '../../functions/src/core/documents';
import type { Area, Outside } from '../area';
import { OperatorError } from '../operatorError';
import { formatTable } from '../table';

const numbersOf = ({ lines }: Payment): string =>
  lines.flatMap(({ receiptNumber }) => receiptNumber ?? []).join(', ');

async function connectFor({ connect }: Outside, paymentId: string): Promise<Context> {
  const context = await connect();
  const exists =
    idSchema.safeParse(paymentId).success && (await getRow(context.db, payments, paymentId));
  if (!exists) throw new OperatorError(`There is no payment ${paymentId}.`);
  return context;
}

async function audit({ connect, print }: Outside): Promise<void> {
  const { auditLedger } = await import('../../functions/src/features/giving/audit/audit');
  const report = await auditLedger(await connect());
  print(`Checked ${report.payments} payments and ${report.receipts} receipts.`);
  if (report.held.length > 0) {
    const rows = report.held.map(({ id, amountPaise, takenPaise, placeName }) => ({
      payment: id,
      ordered: formatRupees(amountPaise),
      taken: formatRupees(takenPaise ?? 0),
      trust: placeName,
    }));
    print(`Held until you resolve or reverse them:\n${formatTable(rows)}`);
  }
  for (const breach of report.breaches) print(breach);
  if (report.breaches.length > 0) throw new OperatorError(`Breaches: ${report.breaches.length}.`);
  print('No breach.');
}

async function resolve(outside: Outside, id: string): Promise<void> {
  const { resolvePayment } = await import('../../functions/src/features/giving/settlement/held');
  const payment = await resolvePayment(await connectFor(outside, id), id);
  if (payment.settlement === 'setAside') {
    throw new OperatorError(`Payment ${id} was set aside again. The error above says why.`);
  }
  if (payment.status !== 'paid') {
    throw new OperatorError(`Payment ${id} is ${payment.status}, with no money to receipt.`);
  }
  outside.print(`Receipted for ${formatRupees(payment.amountPaise)}: ${numbersOf(payment)}`);
}

async function reverse(outside: Outside, id: string): Promise<void> {
  const { reversePayment } =
    await import('../../functions/src/features/giving/settlement/reversal');
  const payment = await reversePayment(await connectFor(outside, id), id);
  if (payment.status !== 'refunded') {
    throw new OperatorError(`Payment ${id} is ${payment.status}, with no money to give back.`);
  }
  outside.print(`Reversed. Void receipts: ${numbersOf(payment) || 'none'}`);
}

export const moneyArea: Area = {
  addCommands(program, outside) {
    program
      .command('audit')
      .description("check the ledger's invariants, and list held payments; exits 1 on a breach")
      .action(() => audit(outside));

    const group = program.command('payments').description('put single payments right');
    group
      .command('resolve <paymentId>')
      .description('receipt a held payment for what was taken, or retry one that was set aside')
      .action((id: string) => resolve(outside, id));
    group
      .command('reverse <paymentId>')
      .description('after a refund or chargeback: void its receipts and restore its pledges')
      .action((id: string) => reverse(outside, id));
  },
};
