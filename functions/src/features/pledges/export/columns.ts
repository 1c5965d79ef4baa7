import { formatRupees, RUPEE } from '@domain/money/amount';
import { indiaDateOf } from '@domain/money/financialYear';
import { modeNames } from '@domain/payments/payment';
import type { TrustPledge } from '@domain/pledges/books';
import { originalPaiseOf, outstandingOf, type PledgeStatus } from '@domain/pledges/pledge';

import type { Columns } from './csv';
import type { ExportedReceipt } from './pages';

const statuses: Record<PledgeStatus, string> = {
  open: 'Open',
  partly_paid: 'Partly paid',
  fulfilled: 'Fulfilled',
  cancelled: 'Cancelled',
};

const DELETED = 'Deleted account';
const yesOrNo = (isSo: boolean) => (isSo ? 'Yes' : 'No');

/** A void receipt keeps its row, so that no number is missing, but adds nothing to a sum. */
const keptRupees = ({ status }: ExportedReceipt, paise: number) =>
  status === 'void' ? 0 : paise / RUPEE;

/** In English, as the tax forms are. */
export const paymentColumns: Columns<ExportedReceipt> = {
  'Receipt number': (row) => row.number,
  Date: (row) => indiaDateOf(row.paidAt),
  Donor: (row) => row.donorName ?? DELETED,
  PAN: (row) => row.donor?.pan ?? null,
  Address: (row) => row.donor?.address ?? null,
  Category: (row) => row.categoryName,
  'Amount (INR)': (row) => keptRupees(row, row.amountPaise),
  'Towards pledges (INR)': (row) => keptRupees(row, row.pledge?.paidPaise ?? 0),
  Mode: (row) => modeNames[row.mode],
  'Bank reference': (row) => row.bankReference,
  '80G': (row) => yesOrNo(row.is80G),
  Status: (row) => (row.status === 'void' ? 'Void' : 'Issued'),
  'Refunded (INR)': (row) => (row.status === 'void' ? row.amountPaise / RUPEE : 0),
  Remark: (row) => row.remark,
};

const describe = ({ at, fromPaise, toPaise, reason }: TrustPledge['adjustments'][number]) =>
  `${indiaDateOf(at)}: ${formatRupees(fromPaise)} to ${formatRupees(toPaise)} (${reason ?? DELETED})`;

export const pledgeColumns: Columns<TrustPledge> = {
  Date: (row) => indiaDateOf(row.createdAt),
  Devotee: (row) => row.devoteeName ?? DELETED,
  'Mobile or code': (row) => row.contactHint,
  Category: (row) => row.categoryName,
  'First pledged (INR)': (row) => originalPaiseOf(row) / RUPEE,
  'Pledged (INR)': (row) => (row.paidPaise + outstandingOf(row)) / RUPEE,
  'Paid in the app (INR)': (row) => row.paidPaise / RUPEE,
  'Outstanding (INR)': (row) => outstandingOf(row) / RUPEE,
  Status: (row) => statuses[row.status],
  'Recorded by': (row) => (row.recordedBy === 'trust' ? 'Trust' : 'Devotee'),
  'Marked not mine': (row) => yesOrNo(row.disowned),
  Adjustments: (row) => row.adjustments.map(describe).join('; '),
};
