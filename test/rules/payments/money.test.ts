import fc from 'fast-check';
import {formatMoney, formatYuan, yuanToFen} from '../../../domain/money';

const OPTIONS = {seed: 1990, numRuns: 500};
const MAX_FEN = 10 ** 14 - 1;
const anyAmountFen = fc.oneof(
  fc.integer({min: -20_000, max: 20_000}),
  fc.integer({min: -MAX_FEN, max: MAX_FEN}),
);

test.each([
  ['19.90', 1990],
  ['19.9', 1990],
  ['0.29', 29],
  ['1.15', 115],
  ['7', 700],
  ['-0.05', -5],
  ['-0.00', 0],
])('parses %s yuan as %i fen', (yuan, expectedFen) => {
  expect(yuanToFen.parse(yuan)).toBe(expectedFen);
});

test.each([
  '',
  ' ',
  '-',
  '1.005',
  '1e3',
  '1,000.00',
  '¥5',
  'NaN',
  '9'.repeat(13),
  19.9,
  null,
])('rejects %p as yuan', yuan => {
  expect(yuanToFen.safeParse(yuan).success).toBe(false);
});

test('parsing a formatted amount returns the same fen', () => {
  fc.assert(
    fc.property(anyAmountFen, amountFen => {
      expect(yuanToFen.parse(formatYuan(amountFen))).toBe(amountFen);
    }),
    OPTIONS,
  );
});

test('formatMoney matches Intl.NumberFormat for CNY', () => {
  const reference = new Intl.NumberFormat('zh-CN', {
    style: 'currency',
    currency: 'CNY',
  });
  fc.assert(
    fc.property(anyAmountFen, amountFen => {
      expect(formatMoney(amountFen)).toBe(reference.format(amountFen / 100));
    }),
    OPTIONS,
  );
});
