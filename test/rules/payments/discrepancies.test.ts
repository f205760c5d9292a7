import {findDiscrepancy} from '../../../server/payments/discrepancies';

const DATE = '2027-01-08';
const START_OF_DAY = new Date('2027-01-08T00:00:00+08:00');
const END_OF_PREVIOUS_DAY = new Date('2027-01-07T23:59:59+08:00');

const compareEntry = (kind, columns, isRepeated = false) =>
  findDiscrepancy(
    {kind, orderNo: '1', amountFen: 5000, postedAt: START_OF_DAY.toISOString()},
    columns && {
      id: '1',
      amount_fen: 5000,
      refund_pending: false,
      paid_at: null,
      refunded_at: null,
      ...columns,
    },
    {date: DATE, isRepeated},
  );

test('a charge recorded on the same regional day matches', () => {
  expect(compareEntry('charge', {paid_at: START_OF_DAY})).toBeUndefined();
});

test('a refund of an earlier day’s charge matches', () => {
  expect(
    compareEntry('refund', {
      paid_at: END_OF_PREVIOUS_DAY,
      refunded_at: START_OF_DAY,
    }),
  ).toBeUndefined();
});

test.each([
  ['unknown_order', 'charge', undefined],
  ['amount_mismatch', 'charge', {amount_fen: 4999}],
  ['unrecorded_charge', 'charge', {}],
  ['duplicate_charge', 'charge', {paid_at: END_OF_PREVIOUS_DAY}],
  [
    'unrecorded_refund',
    'refund',
    {paid_at: START_OF_DAY, refund_pending: true},
  ],
  ['unrequested_refund', 'refund', {paid_at: START_OF_DAY}],
  ['duplicate_refund', 'refund', {refunded_at: END_OF_PREVIOUS_DAY}],
])('detects %s', (expectedKind, entryKind, columns) => {
  expect(compareEntry(entryKind, columns)).toBe(expectedKind);
});

test('a repeated unrecorded charge is a duplicate, so it is repaired only once', () => {
  expect(compareEntry('charge', {}, true)).toBe('duplicate_charge');
});
