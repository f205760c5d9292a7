import {
  sumDepositsForYear,
  sumSpendingByMonth,
  sumUnhandledViolations,
} from '../../../domain/records/totals';

test('spending is grouped by regional month', () => {
  const totals = sumSpendingByMonth([
    {date: '2026-11-30T15:59:00Z', amountFen: 100},
    {date: '2026-11-30T16:00:00Z', amountFen: 20},
    {date: '2026-12-31T23:00:00+08:00', amountFen: 3},
  ]);

  expect(Object.fromEntries(totals)).toEqual({'2026-11': 100, '2026-12': 23});
});

test('a monthly total excludes refunded entries', () => {
  const totals = sumSpendingByMonth([
    {date: '2026-12-01T02:00:00Z', amountFen: 1990, refunded: false},
    {date: '2026-12-02T02:00:00Z', amountFen: 5000, refunded: true},
  ]);

  expect(totals.get('2026-12')).toBe(1990);
});

test('a year has twelve net deposits, with zero for missing months', () => {
  const deposits = [
    {month: '2025-12', amountFen: 900},
    {month: '2026-02', amountFen: 500},
    {month: '2026-02', amountFen: -100},
    {month: '2026-12', amountFen: 700},
  ];

  expect(
    sumDepositsForYear(deposits, 2026).map(({amountFen}) => amountFen),
  ).toEqual([0, 400, 0, 0, 0, 0, 0, 0, 0, 0, 0, 700]);
});

test('violation totals cover the unhandled violations of every vehicle', () => {
  const totals = sumUnhandledViolations([
    {
      violations: [
        {fineFen: 20_000, points: 6, handled: false},
        {fineFen: 5000, points: 1, handled: true},
      ],
    },
    {violations: null},
    {violations: [{fineFen: 10_000, points: 3, handled: false}]},
  ]);

  expect(totals).toEqual({count: 2, fineFen: 30_000, points: 9});
});
