import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { languages } from '@domain/core/languages';
import { amountInWords } from '@domain/money/amountInWords';

import { splitByFont } from '../../../functions/src/features/giving/pdf/fonts';
import { renderReceipt } from '../../../functions/src/features/giving/pdf/receiptPdf';
import words from '../../../functions/src/features/giving/pdf/words.json';
import { textOfPdf } from '../../support/pdf';

const receipt = {
  number: '2026-27/000123',
  placeName: 'Shri Pariksha Jain Mandir',
  placeAddress: '1 Namuna Marg, Jaipur 302001',
  is80G: true,
  reg80GText: 'Registration DEMO80G1001',
  categoryName: 'Shanti Dhara',
  amountPaise: 10_000_000,
  pledge: { paidPaise: 10_000_000, outstandingPaise: 30_000, excessPaise: 0 },
  mode: 'upi',
  bankReference: '612345678901',
  donorName: 'Meena Shah',
  panMasked: '******234F',
  remark: '<b>bold</b> (a\\b) &amp;',
  language: 'en',
  paidAt: Date.parse('2027-03-31T23:59+05:30'),
  status: 'issued',
  voidedAt: null,
};
const printed = async (changes) => textOfPdf(await renderReceipt({ ...receipt, ...changes }));

const glyphsOf = (text, weight = 'regular') =>
  splitByFont(text, weight).flatMap((run) => run.font.layout(run.text).glyphs.map(({ id }) => id));

it('prints every particular, a lakh as 1,00,000, and a remark such as <b> as text', async () => {
  const text = await printed({});
  const asStored = [
    'number',
    'placeName',
    'placeAddress',
    'reg80GText',
    'categoryName',
    'bankReference',
    'donorName',
    'panMasked',
    'remark',
  ];
  const asWorded = ['₹1,00,000', 'One Lakh Rupees Only', '31 Mar 2027', 'UPI', '₹300'];
  for (const part of [...asStored.map((field) => receipt[field]), ...asWorded]) {
    expect(text).toContain(part);
  }
});

it('says nothing of 80G or a PAN for a trust without it', async () => {
  expect(await printed({ is80G: false, reg80GText: null, panMasked: null })).not.toMatch(/80G|PAN/);
});

it('claims neither 80G nor a pledge’s balance on a void receipt', async () => {
  const text = await printed({ status: 'void', voidedAt: receipt.paidAt });
  expect(text).toContain('VOID');
  expect(text).not.toMatch(/80G|₹300/);
});

it('draws the sathiya that no font has, each form in its own way', async () => {
  const pictures = new Set();
  for (const sign of ['卐', '卍', '\u0fd7']) {
    const input = await renderReceipt({ ...receipt, remark: `Jai${sign}Jinendra` });
    expect(textOfPdf(input)).toMatch(/Remark\s+Jai +Jinendra/);
    pictures.add(execFileSync('pdftoppm', ['-gray', '-r', '50'], { input, encoding: 'base64' }));
  }
  expect(pictures.size).toBe(3);
});

it.each(['regular', 'strong', 'heading'])(
  'prints no ₹, danda or letter as a box in %s',
  (weight) => {
    const mixed = 'Ṛṣabha ₹1। दादीजी ₹१॥ આંગીpuja ₹૧। ಶ್ರೀ ಕ್ಷೇತ್ರ ₹೧॥ ஸ்ரீ கோயில் ₹௧। “ॐ” – 🙏🏽';
    const supplied = Object.values(words).flatMap(Object.values);
    for (const text of [
      mixed,
      ...supplied,
      ...languages.map((each) => amountInWords(99_999_900, each)),
    ]) {
      expect(
        splitByFont(text, weight)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
      expect(glyphsOf(text, weight)).not.toContain(0);
    }
  },
);

it('shapes each script by its own rules, also when they meet inside a word', () => {
  const conjuncts = ['क्ष', 'ક્ષ', 'ಕ್ಷ', 'க்ஷ'];
  for (const each of conjuncts) expect(glyphsOf(each).length).toBeLessThan(each.length);
  expect(glyphsOf(conjuncts.join(''))).toEqual(conjuncts.flatMap((each) => glyphsOf(each)));
  expect(glyphsOf('aकि').at(-1)).toBe(glyphsOf('क')[0]);
});

it.each(languages)('keeps the longest values on one page in %s', async (language) => {
  const text = await printed({
    language,
    amountPaise: 99_999_900,
    placeName: 'Shri Mandir '.repeat(10),
    placeAddress: 'Namuna Marg, '.repeat(25),
    reg80GText: 'Registered. '.repeat(40),
    donorName: 'W'.repeat(80),
    remark: 'ஔ'.repeat(120),
  });
  expect(text.match(/\f/g)).toHaveLength(1);
  expect(text.match(/W/g)).toHaveLength(80);
});

it('prints any jumble of letters, marks and joiners', async () => {
  const block = fc.constantFrom(0x20, 0x300, 0x900, 0xa80, 0xb80, 0xc00, 0xc80, 0x2000, 0x1f600);
  const word = fc
    .tuple(
      block,
      fc.array(fc.nat(0x7f), { maxLength: 8 }),
      fc.constantFrom('', ' ', '\u200c', '\u200d'),
    )
    .map(([first, offsets, end]) => String.fromCodePoint(...offsets.map((at) => first + at)) + end);
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 20, maxLength: 30 }), async (jumble) => {
      expect(await printed({ remark: jumble.join('') })).toContain(receipt.number);
    }),
    { seed: 1, numRuns: 10 },
  );
});
