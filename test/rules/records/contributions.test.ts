import fc from 'fast-check';
import {
  havePaymentsStopped,
  summarizeContributions,
} from '../../../domain/records/contributions';
import {fromMonthIndex, toMonthIndex} from '../../../domain/records/months';

const createRows = (...months) =>
  months.map(month => ({month, amountFen: 500}));

test('a gap across a year boundary ends the consecutive run', () => {
  const rows = createRows(
    '2025-10',
    '2025-11',
    '2026-02',
    '2026-03',
    '2026-04',
  );

  expect(summarizeContributions(rows)).toEqual({
    paidMonthCount: 5,
    consecutiveMonthCount: 3,
    lastPaidMonth: '2026-04',
    gaps: [{firstMonth: '2025-12', lastMonth: '2026-01', monthCount: 2}],
  });
});

test.each([
  ['a top-up', [500, 80], 1],
  ['a partial refund', [500, -80], 1],
  ['a waiver', [0], 1],
  ['a full reversal', [500, -500], 0],
  ['only a refund', [-80], 0],
])(
  'a month with %s (%j fen) counts %i time(s)',
  (_, amounts, expectedCount) => {
    const rows = amounts.map(amountFen => ({month: '2026-02', amountFen}));

    expect(summarizeContributions(rows).paidMonthCount).toBe(expectedCount);
  },
);

test('the summary matches the runs of any paid and unpaid pattern', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^P[P-]{0,80}P$/, {size: 'max'}), pattern => {
      const paidMonths = [...pattern].flatMap((mark, offset) =>
        mark === 'P' ? fromMonthIndex(toMonthIndex('2015-06') + offset) : [],
      );

      const summary = summarizeContributions(createRows(...paidMonths));

      expect(summary.paidMonthCount).toBe(paidMonths.length);
      expect(summary.consecutiveMonthCount).toBe(/P+$/.exec(pattern)[0].length);
      expect(summary.gaps.map(({monthCount}) => monthCount).reverse()).toEqual(
        (pattern.match(/-+/g) ?? []).map(run => run.length),
      );
    }),
    {seed: 1},
  );
});

test('payments count as stopped only after the posting delay, in regional time', () => {
  expect(havePaymentsStopped('2026-10', '2026-12-31T15:59:00Z')).toBe(false);
  expect(havePaymentsStopped('2026-10', '2026-12-31T16:00:00Z')).toBe(true);
});
